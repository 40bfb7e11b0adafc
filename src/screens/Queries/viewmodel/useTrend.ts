import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useCachedResult } from '../../../hooks/useCachedResult';
import { useToday } from '../../../hooks/useToday';
import { zPerformanceReport } from '../../../repositories/performanceRepository';
import { useGetTrendQuery } from '../../../repositories/trendRepository';
import { mergeHistory } from '../../../services/dailyHistory';
import { useAppSelector } from '../../../store/hooks';
import { selectWatchHistory } from '../../../store/watchHistorySlice';
import type { DimensionFilter, Resource } from '../../../types';
import { getOnlyQuery } from '../services/dimensions';
import { summarizeTrend, type Trend } from '../services/trendSummary';
import type { ListReport } from './useListReport';

/**
 * Gives the figures by day under `filters`, or requests nothing without them.
 * A watched query starts from its stored history, which may be older than Google's.
 * The data is null for a period that ends before the first known day.
 */
export function useTrend(
  filters: DimensionFilter[] | undefined,
  { searchType, history: propertyHistory, periods }: ListReport,
): Resource<Trend | null> {
  const today = useToday();
  const ref = { ...useActivePropertyRef(), searchType };
  const latestFinalDate = propertyHistory.data?.latestFinalDate;
  const query = filters && getOnlyQuery(filters);
  const stored = useAppSelector(state =>
    query === undefined ? undefined : selectWatchHistory(state, ref, query),
  );
  const report = useCachedResult(
    useGetTrendQuery(
      filters && latestFinalDate
        ? { ...ref, filters, latestFinalDate, periodKey: 'allDays' }
        : skipToken,
    ),
    zPerformanceReport,
  );
  // A cached report may be older than the watchlist's last update.
  const isStoredNewer =
    stored !== undefined &&
    stored.history.latestFinalDate > (report.data?.latestFinalDate ?? '');
  const history = useMemo(
    () =>
      report.data && !isStoredNewer
        ? mergeHistory(stored?.history, report.data, today)
        : stored?.history,
    [isStoredNewer, report.data, stored, today],
  );
  const data = useMemo(() => {
    if (!history || !periods || !latestFinalDate) {
      return undefined;
    }
    const isOutdated = history.latestFinalDate < latestFinalDate;
    return (
      summarizeTrend(history, periods, latestFinalDate) ??
      (isOutdated ? undefined : null)
    );
  }, [history, latestFinalDate, periods]);
  const fetchedAt = isStoredNewer ? stored.fetchedAt : report.fetchedAt;
  return latestFinalDate === undefined
    ? { ...propertyHistory, data }
    : { ...report, data, fetchedAt };
}
