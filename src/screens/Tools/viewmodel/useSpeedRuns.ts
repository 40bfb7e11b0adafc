import { useMemo } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectSpeedRuns } from '../../../store/speedRunsSlice';
import type { StoredSpeedRun } from '../../../types';
import { findPreviousRun } from '../services/runText';

/** Newest first. */
export function useSpeedRuns(): StoredSpeedRun[] {
  return useAppSelector(selectSpeedRuns);
}

export function usePreviousRun(
  run: StoredSpeedRun,
): StoredSpeedRun | undefined {
  const runs = useSpeedRuns();
  return useMemo(() => findPreviousRun(runs, run), [run, runs]);
}
