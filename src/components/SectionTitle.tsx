import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppText } from './AppText';
import { createStyles } from './styles/SectionTitle.styles';

interface SectionTitleProps {
  title: string;
  /** An IconButton or a compact text AppButton. */
  action?: ReactNode;
}

export function SectionTitle({
  title,
  action,
}: SectionTitleProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        size="caption"
        weight="semibold"
        color="secondary"
        style={styles.title}
      >
        {title}
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}
