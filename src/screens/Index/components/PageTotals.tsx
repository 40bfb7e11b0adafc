import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SectionCard } from '../../../components/SectionCard';
import { SectionTitle } from '../../../components/SectionTitle';
import { Skeleton } from '../../../components/Skeleton';
import { useRecoveryAction } from '../../../components/viewmodel/useRecoveryAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { describeFailure } from '../../../services/failure';
import { formatMetric, METRIC_LABELS } from '../../../services/metricFormat';
import type { MetricName } from '../../../types';
import { createStyles } from '../styles/PageTotals.styles';
import { usePageTotals } from '../viewmodel/usePageTotals';

const METRIC_NAMES: MetricName[] = ['clicks', 'impressions', 'ctr', 'position'];
const SHORT_LABELS = { ...METRIC_LABELS, position: 'Position' };

interface PageTotalsProps {
  url: string;
}

export function PageTotals({ url }: PageTotalsProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  const totals = usePageTotals(url);
  const recoveryAction = useRecoveryAction(totals);
  const { data, failure } = totals;
  return (
    <>
      <SectionTitle title="Last 28 days" />
      {failure && !data ? (
        <NoticeBanner
          tone="neutral"
          message={describeFailure(failure)}
          action={recoveryAction}
        />
      ) : (
        <SectionCard style={styles.card}>
          {METRIC_NAMES.map(metric => (
            <View key={metric} accessible>
              <AppText size="caption" color="secondary">
                {SHORT_LABELS[metric]}
              </AppText>
              {data ? (
                <AppText size="title" weight="semibold">
                  {formatMetric(metric, data[metric], locale)}
                </AppText>
              ) : (
                <Skeleton width={44} height={16} style={styles.skeleton} />
              )}
            </View>
          ))}
        </SectionCard>
      )}
    </>
  );
}
