import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { useDependencies } from '../../../hooks/useDependencies';
import { useTextWidth } from '../../../hooks/useTextWidth';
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
  /** Adds a second line: the good threshold, and then `note`. A narrow row always has it. */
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
  const { isNarrow } = useTextWidth();
  const label = SPEED_METRIC_LABELS[metric];
  const valueText = formatRatedValue(metric, value, thresholds, locale);
  const goal = `Good up to ${formatSpeedValue(
    metric,
    thresholds.goodUpTo,
    locale,
  )}`;
  const detail = note === undefined ? goal : `${goal} · ${note}`;
  const { title, shortTitle, tone } = rateValue(value, thresholds);
  // A narrow row has the badge on its second line, so that `label` does not wrap.
  const badge = <Badge label={shortTitle} tone={tone} />;
  const detailText = (
    <AppText size="caption" color="secondary">
      {detail}
    </AppText>
  );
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
        {!isNarrow && badge}
      </View>
      {isNarrow ? (
        <>
          <View style={styles.figures}>
            <View style={styles.label}>{children ?? detailText}</View>
            {badge}
          </View>
          {children && detailText}
        </>
      ) : (
        <>
          {children}
          {isDetailed && detailText}
        </>
      )}
    </View>
  );
}
