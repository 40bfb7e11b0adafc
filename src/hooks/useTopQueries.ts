import { skipToken } from '@reduxjs/toolkit/query';
import {
  useGetTopQueriesQuery,
  zPerformanceReport,
} from '../repositories/performanceRepository';
import { createPeriodKey } from '../services/dates/periodChoice';
import type { ReportScope } from '../services/reportScope';
import { getSupportedDimensions } from '../services/searchTypes';
import type { PerformanceReport, Resource } from '../types';
import { useCachedResult } from './useCachedResult';
import { useShownOptions } from './useReportOptions';

/** Undefined without a `scope`, and for a search type that has no queries. */
export function useTopQueries(
  scope: ReportScope | undefined,
): Resource<PerformanceReport> | undefined {
  const { periodChoice } = useShownOptions();
  const hasQueries =
    scope !== undefined &&
    getSupportedDimensions(scope.searchType).includes('query');
  const query = useGetTopQueriesQuery(
    hasQueries
      ? {
          accountId: scope.accountId,
          siteUrl: scope.siteUrl,
          searchType: scope.searchType,
          range: scope.range,
          periodKey: createPeriodKey({ ...periodChoice, isComparing: false }),
        }
      : skipToken,
  );
  const resource = useCachedResult(query, zPerformanceReport);
  return hasQueries ? resource : undefined;
}
