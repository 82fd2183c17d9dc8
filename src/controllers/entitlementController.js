import pTimeout from 'p-timeout';
import {selectIsPremium} from '../store/entitlementSlice';

// Applies to queries only: a payment sheet waits for the learner.
const QUERY_TIMEOUT = {milliseconds: 8000};

const PURCHASE_REFUSAL_CODES = ['cancelled', 'pending'];

/** Wraps `asyncFunction` so that a call made while one is pending shares its result. */
const deduplicateCalls = asyncFunction => {
  let pendingResult = null;
  return (...args) => {
    pendingResult ??= asyncFunction(...args).finally(() => {
      pendingResult = null;
    });
    return pendingResult;
  };
};

export const createEntitlementController = ({billing, store}) => {
  // Results are ordered by sequence number, so that a slow check cannot
  // overwrite a newer check or a purchase that finished after it started.
  let lastSequenceNumber = 0;
  let savedSequenceNumber = 0;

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

  /** Resolves to 'success', 'noSubscription', 'cancelled', 'pending' or 'unavailable'. */
  const runTransaction = async requestSubscription => {
    const initialSequenceNumber = ++lastSequenceNumber;
    try {
      const subscription = await requestSubscription();
      // An empty restore is ordered like a check, so it cannot revoke a later purchase.
      saveSubscription(
        subscription,
        subscription ? ++lastSequenceNumber : initialSequenceNumber,
      );
      return selectIsPremium(store.getState()) ? 'success' : 'noSubscription';
    } catch (error) {
      return PURCHASE_REFUSAL_CODES.includes(error.code)
        ? error.code
        : 'unavailable';
    }
  };

  return {
    checkEntitlement,
    getPlans: () => pTimeout(billing.getPlans(), QUERY_TIMEOUT),
    purchasePlan: deduplicateCalls(productId =>
      runTransaction(() => billing.purchase(productId)),
    ),
    restorePurchases: deduplicateCalls(() =>
      runTransaction(() => billing.restore()),
    ),
  };
};
