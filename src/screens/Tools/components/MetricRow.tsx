import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { useDependencies } from '../../../hooks/useDependencies';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import {
  formatRatedValue,
  formatSpeedValue,
  rateValue,
  SPEED_METRIC_LABELS,
  type SpeedMetric,
  type Thresholds,
} from '../services/speedMetrics';
import { createStyles } from '../styles/MetricRow.styles';

interface MetricRowProps {
  metric: SpeedMetric;
  value: number;
  thresholds: Thresholds;
  /** Adds a second line: the good threshold, and then `note`. */
  isDetailed: boolean;
  note?: string;
  /** Shown below the texts. */
  children?: ReactNode;
}

export function MetricRow({
  metric,
  value,
  thresholds,
  isDetailed,
  note,
  children,
}: MetricRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  const label = SPEED_METRIC_LABELS[metric];
  const valueText = formatRatedValue(metric, value, thresholds, locale);
  const goal = `Good up to ${formatSpeedValue(
    metric,
    thresholds.goodUpTo,
    locale,
  )}`;
  const detail = note === undefined ? goal : `${goal} · ${note}`;
  const { title, shortTitle, tone } = rateValue(value, thresholds);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${valueText}, ${title}`}
      accessibilityHint={detail}
      style={styles.row}
    >
      <View style={styles.figures}>
        <AppText
          size="label"
          weight={isDetailed ? 'medium' : 'regular'}
          style={styles.label}
        >
          {label}
        </AppText>
        <AppText size="item" weight="semibold" isTabular>
          {valueText}
        </AppText>
        <Badge label={shortTitle} tone={tone} />
      </View>
      {children}
      {isDetailed && (
        <AppText size="caption" color="secondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}
