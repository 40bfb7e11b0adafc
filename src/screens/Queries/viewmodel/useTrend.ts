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
 */
export function useTrend(
  filters: DimensionFilter[] | undefined,
  { searchType, history: propertyHistory, periods }: ListReport,
): Resource<Trend> {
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
        ? { ...ref, filters, latestFinalDate }
        : skipToken,
    ),
    zPerformanceReport,
  );
  const rows = report.data?.rows;
  const history = useMemo(
    () =>
      rows
        ? mergeHistory(stored?.history, { rows, latestFinalDate }, today)
        : stored?.history,
    [latestFinalDate, rows, stored, today],
  );
  const data = useMemo(
    () =>
      history && periods && latestFinalDate
        ? summarizeTrend(history, periods, latestFinalDate)
        : undefined,
    [history, latestFinalDate, periods],
  );
  return latestFinalDate === undefined
    ? { ...propertyHistory, data }
    : { ...report, data, fetchedAt: report.fetchedAt ?? stored?.fetchedAt };
}
