import { millisecondsInSecond } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';
import { useDependencies } from '../../../hooks/useDependencies';
import { useResource } from '../../../hooks/useResource';
import { useUpdateSpeedRunQuery } from '../../../repositories/speedRepository';
import type { Resource, StoredSpeedRun } from '../../../types';

const POLLING_INTERVAL_MS = 10_000;

/** Polls a running `run`, for networks that block the live connection. */
export function useRunPolling(run: StoredSpeedRun): Resource<StoredSpeedRun> {
  const query = useUpdateSpeedRunQuery(
    { accountId: run.accountId, id: run.id },
    { pollingInterval: POLLING_INTERVAL_MS, skip: run.status !== 'running' },
  );
  return useResource(query, run, run.startedAt);
}

export function useElapsedSeconds(startTime: number): number {
  const { clock } = useDependencies();
  const [currentTime, setCurrentTime] = useState(() => clock.getTime());
  useEffect(() => {
    const timer = setInterval(
      () => setCurrentTime(clock.getTime()),
      millisecondsInSecond,
    );
    return () => clearInterval(timer);
  }, [clock]);
  return Math.max(0, differenceInSeconds(currentTime, startTime));
}
