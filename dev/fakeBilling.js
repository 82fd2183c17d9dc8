import dayjs from 'dayjs';
import {delay} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';

import {createBillingError} from '../src/services/billingError';

export const FAKE_BILLING_STORAGE_KEY = 'boliye-dev/billing';

const FAKE_PLANS = [
  {
    productId: 'premium_yearly',
    title: 'Yearly',
    price: '$19.99',
    period: 'year',
  },
  {
    productId: 'premium_monthly',
    title: 'Monthly',
    price: '$3.99',
    period: 'month',
  },
];

const DEFAULT_STATE = {
  // 'active', 'expired' or 'none'.
  entitlement: 'none',
  // 'unavailable' rejects every call; 'cancelled' and 'pending' only purchase.
  outcome: 'success',
  delayMs: 0,
  hasPlans: true,
  // The plan that an active or expired entitlement refers to.
  productId: FAKE_PLANS[0].productId,
};

const findPlan = productId =>
  FAKE_PLANS.find(plan => plan.productId === productId);

const buildEntitlement = ({entitlement, productId}) => {
  if (entitlement === 'none') {
    return null;
  }
  const expiresAt =
    entitlement === 'active'
      ? dayjs().add(1, findPlan(productId).period)
      : dayjs().subtract(1, 'day');
  return {productId, expiresAt: expiresAt.toISOString()};
};

/**
 * The Billing interface with no store behind it, plus `getState`, `setState`
 * and `subscribe`. With the `storage` service, the state survives a reload.
 */
export const createFakeBilling = ({storage, ...initialState} = {}) => {
  const {getState, setState, subscribe} = createStore(() => ({
    ...DEFAULT_STATE,
    ...initialState,
  }));

  const connectStorage = async () => {
    setState(
      JSON.parse((await storage.readValue(FAKE_BILLING_STORAGE_KEY)) ?? '{}'),
    );
    subscribe(state =>
      storage.writeValue(FAKE_BILLING_STORAGE_KEY, JSON.stringify(state)),
    );
  };
  const loadPromise = storage ? connectStorage() : Promise.resolve();

  // Returns the state from before the delay, as a slow store response would.
  const simulateRequest = async () => {
    await loadPromise;
    const state = getState();
    if (state.delayMs > 0) {
      await delay(state.delayMs);
    }
    if (state.outcome === 'unavailable') {
      throw createBillingError('unavailable');
    }
    return state;
  };

  return {
    getState,
    setState,
    subscribe,

    getEntitlement: async () => buildEntitlement(await simulateRequest()),

    getPlans: async () =>
      (await simulateRequest()).hasPlans ? FAKE_PLANS : [],

    purchase: async productId => {
      const {outcome} = await simulateRequest();
      if (!findPlan(productId)) {
        throw createBillingError('unavailable');
      }
      if (outcome !== 'success') {
        throw createBillingError(outcome);
      }
      setState({entitlement: 'active', productId});
      return buildEntitlement(getState());
    },

    restore: async () => {
      const state = await simulateRequest();
      return state.entitlement === 'active' ? buildEntitlement(state) : null;
    },
  };
};
