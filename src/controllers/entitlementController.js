import pTimeout from 'p-timeout';
import {selectIsPremium} from '../store/entitlementSlice';

// Applies to queries only: a payment sheet waits for the learner.
const QUERY_TIMEOUT = {milliseconds: 8000};

const PURCHASE_REFUSAL_CODES = ['cancelled', 'pending'];

export const createEntitlementController = ({billing, store}) => {
  // Results are ordered by sequence number, so that a slow check cannot
  // overwrite a newer check or a purchase that finished after it started.
  let lastSequenceNumber = 0;
  let savedSequenceNumber = 0;
  let activeTransaction = null;

  const saveSubscription = (subscription, sequenceNumber) => {
    if (sequenceNumber > savedSequenceNumber) {
      savedSequenceNumber = sequenceNumber;
      store.getState().saveSubscription(subscription);
    }
  };

  const checkEntitlement = async () => {
    const sequenceNumber = ++lastSequenceNumber;
    try {
      saveSubscription(
        await pTimeout(billing.getEntitlement(), QUERY_TIMEOUT),
        sequenceNumber,
      );
    } catch {
      // The cached entitlement stays in force for the rest of its grace period.
    }
  };

  const completeTransaction = async requestSubscription => {
    try {
      const subscription = await requestSubscription();
      saveSubscription(subscription, ++lastSequenceNumber);
      return selectIsPremium(store.getState()) ? 'success' : 'noSubscription';
    } catch (error) {
      return PURCHASE_REFUSAL_CODES.includes(error.code)
        ? error.code
        : 'unavailable';
    }
  };

  /**
   * Resolves to 'success', 'noSubscription', 'cancelled', 'pending' or
   * 'unavailable'. A call made during a transaction shares its result.
   */
  const runTransaction = requestSubscription => {
    activeTransaction ??= completeTransaction(requestSubscription).finally(
      () => {
        activeTransaction = null;
      },
    );
    return activeTransaction;
  };

  return {
    checkEntitlement,
    getPlans: () => pTimeout(billing.getPlans(), QUERY_TIMEOUT),
    purchasePlan: productId =>
      runTransaction(() => billing.purchase(productId)),
    restorePurchases: () => runTransaction(() => billing.restore()),
  };
};
