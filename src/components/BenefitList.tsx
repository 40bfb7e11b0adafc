import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { createStyles } from './styles/BenefitList.styles';

export interface Benefit {
  icon: IconName;
  title: string;
  description: string;
}

interface BenefitListProps {
  benefits: readonly Benefit[];
}

export function BenefitList({ benefits }: BenefitListProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.list}>
      {benefits.map(({ icon, title, description }) => (
        <View key={title} accessible style={styles.row}>
          <IconTile icon={icon} size={36} />
          <View style={styles.texts}>
            <AppText size="item" weight="semibold">
              {title}
            </AppText>
            <AppText size="label" color="neutral">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
