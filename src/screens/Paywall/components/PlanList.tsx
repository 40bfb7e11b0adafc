import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionCard } from '../../../components/SectionCard';
import { Skeleton } from '../../../components/Skeleton';
import { StatusMessage } from '../../../components/StatusMessage';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { PLAN_NAMES } from '../../../services/entitlement';
import { createStyles } from '../styles/PaywallScreen.styles';
import { PLAN_CARD_HEIGHT } from '../styles/PlanCard.styles';
import type { PaywallViewModel } from '../viewmodel/usePaywallViewModel';
import { PlanCard } from './PlanCard';

interface PlanListProps {
  viewModel: PaywallViewModel;
}

export function PlanList({ viewModel }: PlanListProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  if (viewModel.isLoadingOffers) {
    return (
      <View style={styles.plans}>
        {Object.keys(PLAN_NAMES).map(plan => (
          <Skeleton key={plan} height={PLAN_CARD_HEIGHT} />
        ))}
      </View>
    );
  }
  if (viewModel.offers.length === 0) {
    return (
      <SectionCard>
        <StatusMessage
          icon="store-off-outline"
          tone="neutral"
          title="Purchases aren’t available"
          message="The store isn’t offering Pro right now. Everything in the free plan keeps working."
          action={{
            label: 'Retry',
            variant: 'tonal',
            onPress: viewModel.reloadOffers,
          }}
        />
      </SectionCard>
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {viewModel.offers.map(offer => (
        <PlanCard
          key={offer.plan}
          offer={offer}
          isSelected={offer.plan === viewModel.selectedOffer?.plan}
          isDisabled={viewModel.isBusy}
          onSelect={() => viewModel.selectPlan(offer.plan)}
        />
      ))}
    </View>
  );
}
