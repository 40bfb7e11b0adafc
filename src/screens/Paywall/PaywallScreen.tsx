import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { type Benefit, BenefitList } from '../../components/BenefitList';
import { DetailHeader } from '../../components/DetailHeader';
import { ListRow } from '../../components/ListRow';
import { NoticeBanner } from '../../components/NoticeBanner';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SectionCard } from '../../components/SectionCard';
import { SectionTitle } from '../../components/SectionTitle';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { describePurchaseOutcome } from '../../services/purchaseOutcome';
import { PlanList } from './components/PlanList';
import { PurchaseFooter } from './components/PurchaseFooter';
import { createStyles } from './styles/PaywallScreen.styles';
import { usePaywallViewModel } from './viewmodel/usePaywallViewModel';

/** Below this height the benefits would push the plans out of view. */
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 780;

const BENEFITS: Benefit[] = [
  {
    icon: 'infinity',
    title: 'Every query and breakdown',
    description: 'By page, country and device.',
  },
  {
    icon: 'trending-up',
    title: 'Movers and Quick Wins',
    description: 'What changed, and what to fix.',
  },
  {
    icon: 'star-outline',
    title: 'Watchlist and alerts',
    description: 'Drops, spikes and top rankings.',
  },
  {
    icon: 'file-search-outline',
    title: 'Unlimited URL inspections',
    description: 'Up to Google’s own daily limit.',
  },
];

export function PaywallScreen(): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isShortScreen =
    useWindowDimensions().height < MIN_HEIGHT_FOR_BENEFITS_FIRST;
  const viewModel = usePaywallViewModel();
  const {
    proSummary,
    selectedOffer,
    purchase,
    restore,
    unsuccessfulOutcome: outcome,
  } = viewModel;

  const restoreButton = (
    <AppButton
      isCompact
      variant="text"
      label="Restore purchases"
      isLoading={restore.isPending}
      isDisabled={purchase.isPending}
      onPress={restore.runAction}
    />
  );
  const footer = (
    <>
      {outcome && (
        <NoticeBanner
          tone={
            outcome === 'cancelled' || outcome === 'nothingToRestore'
              ? 'neutral'
              : 'negative'
          }
          message={describePurchaseOutcome(outcome)}
        />
      )}
      {selectedOffer && (
        <PurchaseFooter
          offer={selectedOffer}
          isPurchasing={purchase.isPending}
          isDisabled={restore.isPending}
          onPurchase={() => purchase.runAction(selectedOffer.plan)}
        />
      )}
    </>
  );

  return (
    <ScreenLayout
      header={
        <DetailHeader
          navigationButton="close"
          actions={!proSummary && restoreButton}
        />
      }
      footer={!proSummary && (outcome || selectedOffer) && footer}
      hasFooterDivider={isShortScreen}
    >
      <AppText
        role="heading"
        size="display"
        weight="bold"
        style={styles.heading}
      >
        {proSummary
          ? 'You have\nRankline Pro'
          : 'See everything\nwith Rankline Pro'}
      </AppText>
      {proSummary ? (
        <>
          <SectionCard hasDividers tint="accent">
            <ListRow
              leading={<AppLogo />}
              title={proSummary}
              subtitle="Managed by your app store"
            />
          </SectionCard>
          <SectionTitle title="Included" />
          <SectionCard>
            <BenefitList benefits={BENEFITS} />
          </SectionCard>
        </>
      ) : (
        <View style={[styles.content, isShortScreen && styles.plansFirst]}>
          <BenefitList benefits={BENEFITS} />
          <PlanList viewModel={viewModel} />
        </View>
      )}
    </ScreenLayout>
  );
}
