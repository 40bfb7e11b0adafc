import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppLogo } from '../../../components/AppLogo';
import { AppText } from '../../../components/AppText';
import { ChangeBadge } from '../../../components/ChangeBadge';
import { TrendChart } from '../../../components/chart/TrendChart';
import { MetricLabel } from '../../../components/MetricLabel';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { SEARCH_TYPE_LABELS } from '../../../services/searchTypes';
import type { PerformanceReport, Resource } from '../../../types';
import type { Report } from '../services/report';
import { createStyles } from '../styles/ReportImage.styles';
import { ComparisonLegend } from './ComparisonLegend';
import { QueryTable } from './QueryTable';

const CHART_HEIGHT = 132;
/** In a narrower window, a change does not fit beside its value. */
const INLINE_CHANGE_MIN_WIDTH = 360;

interface ReportImageProps {
  report: Report;
  topQueries: Resource<PerformanceReport> | undefined;
}

export function ReportImage({
  report,
  topQueries,
}: ReportImageProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isChangeInline = useWindowDimensions().width >= INLINE_CHANGE_MIN_WIDTH;
  const { series, searchType } = report;
  const chartHeader = (
    <View style={styles.spreadRow}>
      <AppText size="label" weight="semibold">
        Clicks by {series.grouping}
      </AppText>
      {series.comparison && <ComparisonLegend />}
    </View>
  );
  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <AppText
          size="caption"
          weight="semibold"
          color="onPrimary"
          style={styles.overline}
        >
          Search report · {SEARCH_TYPE_LABELS[searchType]}
        </AppText>
        <AppText role="heading" size="heading" weight="bold" color="onPrimary">
          {report.propertyName}
        </AppText>
        <AppText size="label" weight="medium" color="onPrimary">
          {report.periodLabel}
        </AppText>
      </View>
      <View style={styles.metrics}>
        {report.summaries.map(({ metric, valueText, change }) => (
          <View key={metric} style={styles.metric}>
            <MetricLabel metric={metric} />
            <View style={isChangeInline && styles.row}>
              <AppText size="heading" weight="bold">
                {valueText}
              </AppText>
              {change && <ChangeBadge change={change} />}
            </View>
          </View>
        ))}
        {report.note && (
          <AppText size="caption" color="secondary" style={styles.note}>
            {report.note}
          </AppText>
        )}
      </View>
      <View style={styles.section}>
        <TrendChart
          series={series}
          header={chartHeader}
          height={CHART_HEIGHT}
          isInteractive={false}
        />
      </View>
      {topQueries && <QueryTable resource={topQueries} />}
      <View style={[styles.spreadRow, styles.footer]}>
        <View style={styles.row}>
          <AppLogo size={18} />
          <AppText size="caption" weight="semibold">
            Rankline
          </AppText>
        </View>
        <AppText size="caption" color="secondary">
          Data: Google Search Console
        </AppText>
      </View>
    </View>
  );
}
