import { useActiveReport } from '../../../hooks/useActiveReport';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTopQueries } from '../../../hooks/useTopQueries';
import {
  type DailyHistory,
  getAvailablePeriod,
  hasTraffic,
} from '../../../services/dailyHistory';
import type { ResolvedPeriods } from '../../../services/dates/periodChoice';
import { hasOverlap } from '../../../services/dates/periods';
import type { PerformanceReport, Resource } from '../../../types';

interface DashboardViewModel {
  history: Resource<DailyHistory>;
  /** Undefined until the history has loaded, and if it has no traffic. */
  periods: ResolvedPeriods | undefined;
  /** False when the chosen dates lie wholly outside the property's data. */
  hasPeriodData: boolean;
  topQueries: Resource<PerformanceReport> | undefined;
  /** Google has no performance data for this kind of property. */
  isUnsupported: boolean;
  openProperties: () => void;
  refreshReport: () => Promise<unknown>;
}

export function useDashboardViewModel(): DashboardViewModel {
  const navigation = useAppNavigation();
  const { history, periods, scope } = useActiveReport();
  const hasReport = history.data !== undefined && hasTraffic(history.data);
  const topQueries = useTopQueries(hasReport ? scope : undefined);

  return {
    history,
    periods: hasReport ? periods : undefined,
    hasPeriodData:
      history.data !== undefined &&
      periods !== undefined &&
      hasOverlap(periods.range, getAvailablePeriod(history.data)),
    topQueries,
    isUnsupported:
      !hasReport && history.failure?.code === 'unsupported_property',
    openProperties: () => navigation.navigate('PropertyPicker'),
    refreshReport: () =>
      Promise.all([history.refreshData(), topQueries?.refreshData()]),
  };
}
