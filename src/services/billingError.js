/** `code` is 'cancelled', 'pending' or 'unavailable'. */
export const createBillingError = (code, cause) =>
  Object.assign(new Error(`Billing request rejected with code "${code}".`), {
    cause,
    code,
  });
