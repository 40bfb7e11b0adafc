import type { Entitlement, Plan } from '../services/entitlement';
import type { Unsubscribe } from '../types';

export interface Product {
  plan: Plan;
  /** The price as the store formats it, such as "$29.99". */
  displayPrice: string;
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

/** The app store's billing. Every promise rejects when the store fails. */
export interface Billing {
  /** Resolves to an empty list when purchases are unavailable. */
  getProducts(): Promise<Product[]>;
  /** Resolves to null when the user cancels. */
  purchase(plan: Plan): Promise<Entitlement | null>;
  /** Resolves to null when the store account has no active purchase. */
  restore(): Promise<Entitlement | null>;
  /** Reports renewals and purchases made elsewhere; null after a refund. */
  onEntitlementChange(
    listener: (entitlement: Entitlement | null) => void,
  ): Unsubscribe;
}
