import { baseApi } from '../api/baseApi';
import type { Product } from '../platform/Billing';
import { isProActive, type Plan } from '../services/entitlement';
import type { PurchaseOutcome } from '../services/purchaseOutcome';
import type { AppThunk } from '../store/appStore';
import { entitlementChanged } from '../store/billingSlice';
import { runQueryThunk } from './queryThunk';

function fetchProducts(): AppThunk<Promise<Product[]>> {
  return (_dispatch, _getState, { dependencies }) =>
    dependencies.billing.getProducts();
}

export const { useGetProductsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getProducts: build.query<Product[], void>({
      queryFn: (_args, { dispatch }) =>
        runQueryThunk(dispatch, fetchProducts()),
      keepUnusedDataFor: 0,
    }),
  }),
});

export function purchasePlan(plan: Plan): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { dependencies: { billing } }) => {
    try {
      const entitlement = await billing.purchase(plan);
      if (entitlement === null) {
        return 'cancelled';
      }
      dispatch(entitlementChanged(entitlement));
      return 'purchased';
    } catch {
      return 'purchaseFailed';
    }
  };
}

export function restorePurchases(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { dependencies: { billing, clock } }) => {
    try {
      const entitlement = await billing.restore();
      if (!isProActive(entitlement, clock.getTime())) {
        return 'nothingToRestore';
      }
      dispatch(entitlementChanged(entitlement));
      return 'restored';
    } catch {
      return 'restoreFailed';
    }
  };
}
