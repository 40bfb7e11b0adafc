import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../hooks/useAppTheme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { METRIC_LABELS } from '../services/metricFormat';
import type { MetricName } from '../types';
import { AppText } from './AppText';
import { createStyles } from './styles/MetricLabel.styles';

interface MetricLabelProps {
  metric: MetricName;
  /** Replaces the metric's name. */
  children?: ReactNode;
}

/** A dot in the metric's colour, followed by its name. */
export function MetricLabel({
  metric,
  children,
}: MetricLabelProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const backgroundColor = useAppTheme().metricColors[metric];
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor }]} />
      {children ?? (
        <AppText size="label" color="neutral" style={styles.name}>
          {METRIC_LABELS[metric]}
        </AppText>
      )}
    </View>
  );
}
