import type { Clock } from '../../../src/platform/device';
import { type Plan, zEntitlement } from '../../../src/services/entitlement';
import {
  createFakeBilling,
  type FakeBilling,
} from '../../../test/fakes/fakeBilling';
import { createPersistentObservable, type Observable } from '../observable';

export interface PreviewBilling extends Omit<FakeBilling, 'setPlan'> {
  /** The plan of the store account. */
  plan: Observable<Plan | null>;
}

export function createPreviewBilling(clock: Clock): PreviewBilling {
  const { setPlan, ...billing } = createFakeBilling(clock);
  const plan = createPersistentObservable(
    'plan',
    zEntitlement.shape.plan.nullable(),
    null,
  );
  setPlan(plan.getValue());
  plan.subscribe(() => setPlan(plan.getValue()));

  return {
    ...billing,
    plan,
    async purchase(selectedPlan) {
      const entitlement = await billing.purchase(selectedPlan);
      if (entitlement) {
        plan.setValue(entitlement.plan);
      }
      return entitlement;
    },
  };
}
