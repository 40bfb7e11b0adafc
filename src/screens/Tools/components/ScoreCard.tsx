import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ChangeBadge } from '../../../components/ChangeBadge';
import { ListRow } from '../../../components/ListRow';
import { SectionCard } from '../../../components/SectionCard';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useDependencies } from '../../../hooks/useDependencies';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import type { StoredSpeedRun } from '../../../types';
import { describeScoreChange } from '../services/runText';
import {
  formatRatedValue,
  LAB_METRICS,
  LAB_THRESHOLDS,
  type LabMetric,
  rateScore,
} from '../services/speedMetrics';
import { usePreviousRun } from '../viewmodel/useSpeedRuns';
import { Gauge } from './Gauge';
import { MetricRow } from './MetricRow';
import { RunHeading } from './RunHeading';

const SUMMARY_METRICS: LabMetric[] = ['lcpMs', 'tbtMs', 'cls'];

interface ScoreCardProps {
  run: StoredSpeedRun;
  score: number;
  isSummary: boolean;
}

export function ScoreCard({
  run,
  score,
  isSummary,
}: ScoreCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { statusColors } = useAppTheme();
  const { locale } = useDependencies();
  const previousRun = usePreviousRun(run);
  const change = describeScoreChange(run, previousRun, useTimeFormatter());
  const { title, tone } = rateScore(score);

  function renderMetric(metric: LabMetric): ReactElement | null {
    const value = run[metric];
    const previousValue = previousRun?.[metric];
    const thresholds = LAB_THRESHOLDS[run.strategy][metric];
    return value === undefined ? null : (
      <MetricRow
        key={metric}
        metric={metric}
        value={value}
        thresholds={thresholds}
        isDetailed={!isSummary}
        note={
          previousValue === undefined || previousValue === value
            ? undefined
            : `was ${formatRatedValue(
                metric,
                previousValue,
                thresholds,
                locale,
              )}`
        }
      />
    );
  }

  const gauge = (
    <Gauge
      role="img"
      aria-label={`Performance score ${score} of 100`}
      fraction={score / 100}
      color={statusColors[tone]}
    >
      <AppText size="display" weight="bold" allowFontScaling={false}>
        {score}
      </AppText>
    </Gauge>
  );
  return (
    <SectionCard hasDividers>
      <RunHeading run={run} title={title} leading={gauge}>
        {change && <ChangeBadge change={change} />}
      </RunHeading>
      {(isSummary ? SUMMARY_METRICS : LAB_METRICS).map(renderMetric)}
      {isSummary && (
        <ListRow
          title="Full report and fixes"
          titleColor="accent"
          onPress={() => navigation.navigate('SpeedReport', { runId: run.id })}
        />
      )}
    </SectionCard>
  );
}
