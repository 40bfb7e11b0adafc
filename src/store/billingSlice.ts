import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { type Entitlement, zEntitlement } from '../services/entitlement';

export const zBillingState = z.object({ entitlement: zEntitlement.nullable() });

const initialState: z.infer<typeof zBillingState> = { entitlement: null };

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
  },
});

export const { entitlementChanged } = billingSlice.actions;
