import {requireOptionalNativeModule} from 'expo';

import {createBillingError} from './billingError';

const PURCHASE_ERROR_CODES = ['cancelled', 'pending'];

/**
 * The Billing interface over the optional StoreBilling native module, whose
 * contract is in docs/release.md. Without it, every call is 'unavailable'.
 */
export const createBilling = () => {
  const storeBilling = requireOptionalNativeModule('StoreBilling');

  const callStore = async (methodName, ...args) => {
    if (!storeBilling) {
      throw createBillingError('unavailable');
    }
    try {
      return (await storeBilling[methodName](...args)) ?? null;
    } catch (error) {
      const isKnownCode = PURCHASE_ERROR_CODES.includes(error.code);
      throw createBillingError(isKnownCode ? error.code : 'unavailable', error);
    }
  };

  return {
    getEntitlement: () => callStore('getEntitlement'),
    getPlans: () => callStore('getPlans'),
    purchase: productId => callStore('purchase', productId),
    restore: () => callStore('restore'),
  };
};
