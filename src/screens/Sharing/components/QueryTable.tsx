import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Skeleton } from '../../../components/Skeleton';
import { useDependencies } from '../../../hooks/useDependencies';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { formatMetric } from '../../../services/metricFormat';
import type { MetricName, PerformanceReport, Resource } from '../../../types';
import { createStyles } from '../styles/ReportImage.styles';

const COLUMNS: { metric: MetricName; label: string }[] = [
  { metric: 'clicks', label: 'Clicks' },
  { metric: 'position', label: 'Pos.' },
];

interface QueryTableProps {
  resource: Resource<PerformanceReport>;
}

/** Renders nothing when the queries failed to load or Google reports none. */
export function QueryTable({
  resource: { data, isLoading },
}: QueryTableProps): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  if (!isLoading && !data?.rows.length) {
    return null;
  }
  return (
    <View style={styles.section}>
      <View style={[styles.tableRow, styles.tableHeader]}>
        <AppText size="label" weight="semibold" style={styles.queryCell}>
          Top queries
        </AppText>
        {COLUMNS.map(({ label }) => (
          <AppText
            key={label}
            size="caption"
            style={styles.numberCell}
            color="secondary"
          >
            {label}
          </AppText>
        ))}
      </View>
      {isLoading && (
        <View accessible role="progressbar" aria-label="Loading">
          <Skeleton height={120} />
        </View>
      )}
      {data?.rows.map(row => (
        <View key={row.query} style={styles.tableRow}>
          <AppText size="label" numberOfLines={2} style={styles.queryCell}>
            {row.query}
          </AppText>
          {COLUMNS.map(({ metric }) => (
            <AppText
              key={metric}
              size="caption"
              style={styles.numberCell}
              weight={metric === 'clicks' ? 'semibold' : 'regular'}
              isTabular
            >
              {formatMetric(metric, row[metric], locale)}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}
