import { addMonths } from 'date-fns/addMonths';
import type { Billing, Product } from '../../src/platform/Billing';
import type { Clock } from '../../src/platform/device';
import type { Entitlement, Plan } from '../../src/services/entitlement';

const PRODUCTS: Product[] = [
  { plan: 'monthly', displayPrice: '$4.99', price: 4.99, currency: 'USD' },
  { plan: 'yearly', displayPrice: '$29.99', price: 29.99, currency: 'USD' },
  { plan: 'lifetime', displayPrice: '$79.99', price: 79.99, currency: 'USD' },
];

const MONTH_COUNTS = { monthly: 1, yearly: 12 };

export type StoreBehavior = 'grant' | 'cancel' | 'fail' | 'unavailable';

export interface FakeBilling extends Billing {
  /** Changes the store account's plan, as a purchase elsewhere or a refund would. */
  setPlan(plan: Plan | null): void;
  setBehavior(behavior: StoreBehavior): void;
}

export function createFakeBilling(clock: Clock): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement | null) => void>();
  let entitlement: Entitlement | null = null;
  let behavior: StoreBehavior = 'grant';

  function createEntitlement(plan: Plan): Entitlement {
    return {
      plan,
      expiresAt:
        plan === 'lifetime'
          ? null
          : addMonths(clock.getTime(), MONTH_COUNTS[plan]).getTime(),
    };
  }

  function requireStore(): void {
    if (behavior === 'fail' || behavior === 'unavailable') {
      throw new Error(`the store's behavior is ${behavior}`);
    }
  }

  return {
    getProducts: async () => (behavior === 'unavailable' ? [] : PRODUCTS),
    async purchase(plan) {
      requireStore();
      if (behavior === 'cancel') {
        return null;
      }
      entitlement = createEntitlement(plan);
      return entitlement;
    },
    async restore() {
      requireStore();
      return entitlement;
    },
    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setPlan(plan) {
      entitlement = plan === null ? null : createEntitlement(plan);
      listeners.forEach(listener => listener(entitlement));
    },
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
  };
}
