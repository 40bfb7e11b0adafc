import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../hooks/useAppTheme';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { METRIC_LABELS } from '../services/metricFormat';
import type { MetricSummary } from '../services/metricSummary';
import type { MetricName } from '../types';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { ChangeBadge } from './ChangeBadge';
import { Sparkline } from './chart/Sparkline';
import { MetricLabel } from './MetricLabel';
import { SectionCard } from './SectionCard';
import { createStyles } from './styles/MetricCard.styles';

interface MetricCardProps {
  summary: MetricSummary;
  /** Marks a value that includes days which Google is still counting. */
  isUnfinished?: boolean;
  isSelected?: boolean;
  /** When defined, the card has the role `radio`. */
  onPress?: (metric: MetricName) => void;
}

/** Grows to share a wrapping row with one other card. */
export const MetricCard = memo(function MetricCardView({
  summary: { metric, valueText, change, sparklineValues },
  isUnfinished = false,
  isSelected = false,
  onPress,
}: MetricCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const color = useAppTheme().metricColors[metric];
  const card = (
    <SectionCard
      tint={isSelected ? 'accent' : undefined}
      style={[styles.card, isSelected && styles.selected]}
    >
      <MetricLabel metric={metric} />
      <AppText
        size="display"
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {valueText}
      </AppText>
      <View style={styles.footer}>
        {change && <ChangeBadge change={change} />}
        {isUnfinished && <Badge label="so far" tone="warning" />}
        <Sparkline
          values={sparklineValues}
          color={color}
          height={20}
          isInverted={metric === 'position'}
          style={[
            styles.sparkline,
            (change !== null || isUnfinished) && styles.sparklineBesideBadge,
          ]}
        />
      </View>
    </SectionCard>
  );
  if (onPress === undefined) {
    return <View style={styles.cell}>{card}</View>;
  }
  const status = isUnfinished ? 'so far' : change?.spokenText;
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[METRIC_LABELS[metric], valueText, status]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(metric)}
      style={styles.cell}
    >
      {card}
    </AppPressable>
  );
});
