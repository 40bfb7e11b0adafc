import type { Billing } from '../Billing';

/** The release has no store integration: it sells nothing and grants nothing. */
export const unavailableBilling: Billing = {
  getProducts: () => Promise.resolve([]),
  purchase: plan =>
    Promise.reject(new Error(`No store product exists for plan ${plan}`)),
  restore: () => Promise.resolve(null),
  onEntitlementChange: () => () => {},
};
