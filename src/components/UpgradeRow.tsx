import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useTextWidth } from '../hooks/useTextWidth';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppButton } from './AppButton';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { SectionCard } from './SectionCard';
import { createStyles } from './styles/UpgradeRow.styles';

interface UpgradeRowProps {
  title: string;
  message: string;
}

export function UpgradeRow({ title, message }: UpgradeRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const { isNarrow } = useTextWidth();
  return (
    <SectionCard tint="accent" style={styles.card}>
      {!isNarrow && <AppIcon name="lock-outline" color="accent" />}
      <View style={styles.texts}>
        <AppText size="item" weight="semibold">
          {title}
        </AppText>
        <AppText size="caption" color="neutral">
          {message}
        </AppText>
      </View>
      <AppButton
        isCompact
        label="Upgrade"
        onPress={() => navigation.navigate('Paywall')}
      />
    </SectionCard>
  );
}
