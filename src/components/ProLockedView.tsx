import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppTheme } from '../hooks/useAppTheme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppButton } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { type Benefit, BenefitList } from './BenefitList';
import { SectionCard } from './SectionCard';
import { createStyles } from './styles/ProLockedView.styles';
import { Tile } from './Tile';

interface ProLockedViewProps {
  icon: IconName;
  title: string;
  message: string;
  /** What this view gives a Pro user: two or three items. */
  benefits: readonly Benefit[];
}

/** Replaces a Pro view for a free user. */
export function ProLockedView({
  icon,
  title,
  message,
  benefits,
}: ProLockedViewProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  return (
    <SectionCard tint="accent" style={styles.card}>
      <View style={styles.header}>
        <Tile size={48} backgroundColor={colors.primary}>
          <AppIcon name={icon} size={26} color="onPrimary" />
        </Tile>
        <Badge label="Pro" tone="accent" />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" size="heading" weight="bold">
          {title}
        </AppText>
        <AppText size="item" color="neutral">
          {message}
        </AppText>
      </View>
      <BenefitList benefits={benefits} />
      <AppButton
        icon="lock-open-variant-outline"
        label="Unlock with Pro"
        onPress={() => navigation.navigate('Paywall')}
      />
    </SectionCard>
  );
}
