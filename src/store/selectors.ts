import {
  FREE_INSPECTIONS_PER_DAY,
  getUsageAt,
  isProActive,
} from '../services/entitlement';
import type { Property } from '../types';
import { selectProperty } from './propertiesSlice';
import type { RootState } from './slices';

/** Undefined when none was chosen, or Google no longer lists the chosen one. */
export function selectActiveProperty(state: RootState): Property | undefined {
  return selectProperty(state, state.settings.activeProperty);
}

export function selectIsPro(state: RootState): boolean {
  return isProActive(state.billing.entitlement, state.device.currentTime);
}

/** The inspections that the user may still run today. Infinity for Pro. */
export function selectInspectionAllowance(state: RootState): number {
  const { billing, device } = state;
  return selectIsPro(state)
    ? Infinity
    : FREE_INSPECTIONS_PER_DAY -
        getUsageAt(billing.inspectionUsage, device.currentTime).count;
}
