import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  type Entitlement,
  getUsageAt,
  getUsageDay,
  zEntitlement,
  zInspectionUsage,
} from '../services/entitlement';

export const zBillingState = z.object({
  entitlement: zEntitlement.nullable(),
  inspectionUsage: zInspectionUsage.nullable().default(null),
});

const initialState: z.infer<typeof zBillingState> = {
  entitlement: null,
  inspectionUsage: null,
};

/** `time` is that of the reservation, in epoch milliseconds. */
type UsageAction = PayloadAction<{ count: number; time: number }>;

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    entitlementChanged(
      billing,
      { payload }: PayloadAction<Entitlement | null>,
    ) {
      billing.entitlement = payload;
    },
    freeInspectionsReserved(billing, { payload }: UsageAction) {
      billing.inspectionUsage = getUsageAt(
        billing.inspectionUsage,
        payload.time,
      );
      billing.inspectionUsage.count += payload.count;
    },
    /** Has no effect once a later day's usage has replaced that of `time`. */
    freeInspectionsReleased(billing, { payload }: UsageAction) {
      if (billing.inspectionUsage?.day === getUsageDay(payload.time)) {
        billing.inspectionUsage.count -= payload.count;
      }
    },
  },
});

export const {
  entitlementChanged,
  freeInspectionsReserved,
  freeInspectionsReleased,
} = billingSlice.actions;
