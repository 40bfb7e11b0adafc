import { useMemo } from 'react';
import { useActiveProperty } from '../../../hooks/useActiveProperty';
import { useActiveReport } from '../../../hooks/useActiveReport';
import { useDependencies } from '../../../hooks/useDependencies';
import { useTopQueries } from '../../../hooks/useTopQueries';
import type { DailyHistory } from '../../../services/dailyHistory';
import type { PerformanceReport, Resource } from '../../../types';
import { createReport, type Report } from '../services/report';
import { useReportLinks } from './useReportLinks';

interface ShareReportViewModel {
  history: Resource<DailyHistory>;
  report: Report | undefined;
  topQueries: Resource<PerformanceReport> | undefined;
  activeLinkCount: number;
}

export function useShareReportViewModel(): ShareReportViewModel {
  const { locale } = useDependencies();
  const propertyName = useActiveProperty().name;
  const { history, periods, scope, searchType } = useActiveReport();
  const report = useMemo(
    () =>
      history.data &&
      periods &&
      createReport(
        { propertyName, searchType, history: history.data, periods },
        locale,
      ),
    [history.data, locale, periods, propertyName, searchType],
  );
  const topQueries = useTopQueries(report && scope);
  return {
    history,
    report,
    // The image names one period, so it cannot list the queries of another.
    topQueries: topQueries?.earlierPeriods
      ? { ...topQueries, data: undefined }
      : topQueries,
    activeLinkCount: useReportLinks().data?.length ?? 0,
  };
}
