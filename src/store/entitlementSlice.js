import {
  createEntitlement,
  getPremiumStatus,
  hasPremiumAccess,
} from '../domain/access';

export const createEntitlementSlice = set => ({
  entitlement: {
    isPremium: false,
    source: 'store',
    productId: null,
    expiresAt: null,
    lastCheckedAt: null,
  },

  /** `subscription` is the billing service's `{productId, expiresAt}`, or null. */
  saveSubscription: subscription => {
    const now = Date.now();
    set({entitlement: createEntitlement(subscription, now), now});
  },
});

export const selectIsPremium = state =>
  hasPremiumAccess(state.entitlement, state.now);

export const selectPremiumStatus = state =>
  getPremiumStatus(state.entitlement, state.now);
