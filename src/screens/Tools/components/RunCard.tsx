import type { ReactElement } from 'react';
import type { StoredSpeedRun } from '../../../types';
import { FailureCard } from './FailureCard';
import { ProgressCard } from './ProgressCard';
import { ScoreCard } from './ScoreCard';

interface RunCardProps {
  run: StoredSpeedRun;
  /** A summary has fewer figures, and ends with the next action. */
  isSummary?: boolean;
}

export function RunCard({
  run,
  isSummary = false,
}: RunCardProps): ReactElement {
  if (run.score !== undefined) {
    return <ScoreCard run={run} score={run.score} isSummary={isSummary} />;
  }
  return run.status === 'running' ? (
    <ProgressCard run={run} />
  ) : (
    <FailureCard run={run} hasRerunButton={isSummary} />
  );
}
