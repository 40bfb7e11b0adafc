import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { PlanOffer } from '../services/planOffers';
import { createStyles } from '../styles/PlanCard.styles';

interface PlanCardProps {
  offer: PlanOffer;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanCard({
  offer,
  isSelected,
  isDisabled,
  onSelect,
}: PlanCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <AppIcon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isSelected ? 'accent' : 'secondary'}
      />
      <View style={styles.texts}>
        <AppText size="item" weight="semibold">
          {offer.name}
        </AppText>
        <AppText size="caption" color="neutral">
          {offer.description}
        </AppText>
      </View>
      <AppText weight="semibold" isTabular>
        {offer.price}
      </AppText>
    </AppPressable>
  );
}
