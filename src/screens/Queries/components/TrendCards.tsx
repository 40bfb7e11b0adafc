import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MetricCard } from '../../../components/MetricCard';
import { ResourceView } from '../../../components/ResourceView';
import { SectionCard } from '../../../components/SectionCard';
import { Skeleton } from '../../../components/Skeleton';
import { StatusMessage } from '../../../components/StatusMessage';
import { useDependencies } from '../../../hooks/useDependencies';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { summarizeMetric } from '../../../services/metricSummary';
import type { MetricName, Resource } from '../../../types';
import type { Trend } from '../services/trendSummary';
import { createStyles } from '../styles/TrendCards.styles';
import { CHART_HEIGHT, TrendCard } from './TrendCard';

const CHART_COUNT = 2;

interface TrendCardsProps {
  resource: Resource<Trend | null>;
  /** The first two get a chart, and the others a small card. */
  metrics: MetricName[];
}

export function TrendCards({
  resource,
  metrics,
}: TrendCardsProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  const chartMetrics = metrics.slice(0, CHART_COUNT);
  const skeleton = chartMetrics.map(metric => (
    <SectionCard
      key={metric}
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.skeleton}
    >
      <Skeleton width="30%" />
      <Skeleton width="22%" height={18} />
      <Skeleton height={CHART_HEIGHT} />
    </SectionCard>
  ));
  return (
    <ResourceView resource={resource} skeleton={skeleton}>
      {trend =>
        trend === null ? (
          <StatusMessage
            icon="calendar-blank-outline"
            title="No details that far back"
            message="Google keeps these details for 16 months. Choose later dates."
          />
        ) : (
          <>
            {chartMetrics.map(metric => (
              <TrendCard key={metric} trend={trend} metric={metric} />
            ))}
            <View style={styles.metricCards}>
              {metrics.slice(CHART_COUNT).map(metric => (
                <MetricCard
                  key={metric}
                  summary={summarizeMetric(
                    trend.history,
                    metric,
                    trend,
                    locale,
                  )}
                />
              ))}
            </View>
          </>
        )
      }
    </ResourceView>
  );
}
