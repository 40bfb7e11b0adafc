import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useRouteParams } from '../../../hooks/useAppNavigation';
import { useIsPro } from '../../../hooks/useIsPro';
import { refreshRowList } from '../../../repositories/rowListRepository';
import type { ListRequest } from '../../../services/rowList';
import { getSupportedMetrics } from '../../../services/searchTypes';
import { useAppDispatch } from '../../../store/hooks';
import type {
  DimensionFilter,
  MetricName,
  Resource,
  RowSort,
} from '../../../types';
import {
  areDimensionsSupported,
  formatRowKey,
  getOnlyQuery,
  getRemainingDimensions,
} from '../services/dimensions';
import { createListRequest } from '../services/listRequest';
import type { Trend } from '../services/trendSummary';
import { type ListReport, useListReport } from './useListReport';
import { useTrend } from './useTrend';

const QUERY_METRICS: MetricName[] = [
  'position',
  'clicks',
  'impressions',
  'ctr',
];
const OTHER_METRICS: MetricName[] = [
  'clicks',
  'position',
  'impressions',
  'ctr',
];
const IMPRESSIONS_SORT: RowSort = {
  metric: 'impressions',
  direction: 'descending',
};

interface DetailViewModel {
  title: string;
  subject: DimensionFilter;
  /** The route's filters. The last is `subject`. */
  filters: DimensionFilter[];
  report: ListReport;
  isPro: boolean;
  /** The free tier has only the detail of an unfiltered query. */
  isLocked: boolean;
  isSupported: boolean;
  trend: Resource<Trend | null>;
  /** In order of importance. */
  metrics: MetricName[];
  /** One list for each dimension that `filters` leave open. */
  sectionRequests: ListRequest[];
  /** The queries of a page that was opened as a quick win. */
  quickWinRequest: ListRequest | undefined;
  refreshDetail: () => Promise<unknown>;
}

export function useDetailViewModel(): DetailViewModel {
  const dispatch = useAppDispatch();
  const { siteUrl } = useActivePropertyRef();
  const { filters, fixedReport, isQuickWin } =
    useRouteParams<'DimensionDetail'>();
  const isPro = useIsPro();
  const report = useListReport({ fixedReport, isAlwaysCompared: true });
  const { searchType, scope } = report;
  const isLocked = !isPro && getOnlyQuery(filters) === undefined;
  const isSupported = areDimensionsSupported(filters, searchType);
  const trend = useTrend(
    isSupported && !isLocked ? filters : undefined,
    report,
  );
  const subject = filters[filters.length - 1];
  if (subject === undefined) {
    throw new Error('DimensionDetail requires at least one filter');
  }

  const requests =
    isPro && isSupported && scope
      ? getRemainingDimensions(filters, searchType).map(dimension =>
          createListRequest({ kind: 'all', dimension }, scope, {
            filters,
            isPro,
            sort:
              isQuickWin && dimension === 'query'
                ? IMPRESSIONS_SORT
                : undefined,
          }),
        )
      : [];
  const quickWinRequest = requests.find(
    request => isQuickWin && request.dimension === 'query',
  );
  const metrics = subject.dimension === 'query' ? QUERY_METRICS : OTHER_METRICS;

  return {
    title: formatRowKey(subject.dimension, subject.expression, siteUrl),
    subject,
    filters,
    report,
    isPro,
    isLocked,
    isSupported,
    trend,
    metrics: metrics.filter(metric =>
      getSupportedMetrics(searchType).includes(metric),
    ),
    sectionRequests: requests.filter(request => request !== quickWinRequest),
    quickWinRequest,
    refreshDetail: () =>
      Promise.all([
        report.history.refreshData(),
        trend.refreshData(),
        ...requests.map(request => dispatch(refreshRowList(request))),
      ]),
  };
}
