import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { type Benefit, BenefitList } from '../../../components/BenefitList';
import { ModalSheet } from '../../../components/overlay/ModalSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { PlanOffer } from '../services/planOffers';
import { createStyles } from '../styles/PaywallScreen.styles';

const TERMS: Benefit[] = [
  {
    icon: 'credit-card-outline',
    title: 'Payment',
    description:
      'Your app store account is charged when you confirm the purchase.',
  },
  {
    icon: 'autorenew',
    title: 'Renewal',
    description:
      'A monthly or yearly plan renews unless you cancel at least 24 hours before it ends. Lifetime is one payment.',
  },
  {
    icon: 'calendar-remove-outline',
    title: 'Cancelling',
    description:
      'Cancel in your app store’s subscription settings. Pro lasts until the paid period ends, and your watchlist is kept.',
  },
];

interface PurchaseFooterProps {
  offer: PlanOffer;
  isPurchasing: boolean;
  isDisabled: boolean;
  onPurchase: () => void;
}

export function PurchaseFooter({
  offer,
  isPurchasing,
  isDisabled,
  onPurchase,
}: PurchaseFooterProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const [areTermsVisible, setAreTermsVisible] = useState(false);
  return (
    <View>
      <AppButton
        label="Continue"
        isLoading={isPurchasing}
        isDisabled={isDisabled}
        onPress={onPurchase}
      />
      <AppText size="caption" color="secondary" style={styles.renewalTerms}>
        {offer.renewalTerms}
      </AppText>
      <View style={styles.links}>
        <AppButton
          isCompact
          variant="text"
          label="Terms"
          onPress={() => setAreTermsVisible(true)}
        />
        <AppButton
          isCompact
          variant="text"
          label="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
      <ModalSheet
        isVisible={areTermsVisible}
        title="Terms of purchase"
        onClose={() => setAreTermsVisible(false)}
      >
        <BenefitList benefits={TERMS} />
      </ModalSheet>
    </View>
  );
}
