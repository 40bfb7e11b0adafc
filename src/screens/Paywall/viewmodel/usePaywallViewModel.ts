import { useState } from 'react';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import {
  type AsyncAction,
  useAsyncAction,
} from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useProSummary } from '../../../hooks/useProSummary';
import { useToast } from '../../../hooks/useToast';
import {
  purchasePlan,
  restorePurchases,
  useGetProductsQuery,
} from '../../../repositories/billingRepository';
import type { Plan } from '../../../services/entitlement';
import {
  describePurchaseOutcome,
  type PurchaseOutcome,
} from '../../../services/purchaseOutcome';
import { useAppDispatch } from '../../../store/hooks';
import { createPlanOffers, type PlanOffer } from '../services/planOffers';

export interface PaywallViewModel {
  /** Defined while the user has Pro. */
  proSummary: string | undefined;
  isLoadingOffers: boolean;
  /** Empty when the store is unavailable. */
  offers: PlanOffer[];
  reloadOffers: () => void;
  selectedOffer: PlanOffer | undefined;
  selectPlan: (plan: Plan) => void;
  purchase: AsyncAction<[plan: Plan]>;
  restore: AsyncAction<[]>;
  isBusy: boolean;
  /** Why the last purchase or restore granted nothing. */
  unsuccessfulOutcome: PurchaseOutcome | undefined;
}

export function usePaywallViewModel(): PaywallViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { locale } = useDependencies();
  const { data: products = [], isFetching, refetch } = useGetProductsQuery();
  const [selectedPlan, selectPlan] = useState<Plan>();
  const [unsuccessfulOutcome, setUnsuccessfulOutcome] =
    useState<PurchaseOutcome>();
  const offers = createPlanOffers(products, locale);

  async function showOutcome(request: Promise<PurchaseOutcome>): Promise<void> {
    setUnsuccessfulOutcome(undefined);
    const outcome = await request;
    if (outcome !== 'purchased' && outcome !== 'restored') {
      setUnsuccessfulOutcome(outcome);
      return;
    }
    showToast(describePurchaseOutcome(outcome));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const purchase = useAsyncAction((plan: Plan) =>
    showOutcome(dispatch(purchasePlan(plan))),
  );
  const restore = useAsyncAction(() =>
    showOutcome(dispatch(restorePurchases())),
  );

  return {
    proSummary: useProSummary(),
    isLoadingOffers: isFetching && offers.length === 0,
    offers,
    reloadOffers: refetch,
    selectedOffer:
      offers.find(offer => offer.plan === selectedPlan) ?? offers[0],
    selectPlan,
    purchase,
    restore,
    isBusy: purchase.isPending || restore.isPending,
    unsuccessfulOutcome,
  };
}
