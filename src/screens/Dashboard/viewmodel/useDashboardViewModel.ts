import { useState } from 'react';
import { useActiveReport } from '../../../hooks/useActiveReport';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePeriodChoice } from '../../../hooks/useReportOptions';
import { useTopQueries } from '../../../hooks/useTopQueries';
import { type DailyHistory, hasTraffic } from '../../../services/dailyHistory';
import type { ResolvedPeriods } from '../../../services/periodChoice';
import {
  type PeriodPreset,
  TRAILING_PRESETS,
} from '../../../services/periodPresets';
import type { PerformanceReport, Resource } from '../../../types';

export type PeriodSegment = PeriodPreset | 'custom';

interface DashboardViewModel {
  history: Resource<DailyHistory>;
  /** Undefined until the history has loaded, and if it has no traffic. */
  periods: ResolvedPeriods | undefined;
  topQueries: Resource<PerformanceReport> | undefined;
  /** Google has no performance data for this kind of property. */
  isUnsupported: boolean;
  segment: PeriodSegment;
  chooseSegment: (segment: PeriodSegment) => void;
  isPickerOpen: boolean;
  openPicker: () => void;
  closePicker: () => void;
  openProperties: () => void;
  refreshReport: () => Promise<unknown>;
}

export function useDashboardViewModel(): DashboardViewModel {
  const navigation = useAppNavigation();
  const { history, periods, scope } = useActiveReport();
  const hasReport = history.data !== undefined && hasTraffic(history.data);
  const topQueries = useTopQueries(hasReport ? scope : undefined);
  const [choice, choosePeriod] = usePeriodChoice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function chooseSegment(segment: PeriodSegment): void {
    if (segment === 'custom') {
      setIsPickerOpen(true);
    } else {
      choosePeriod({ ...choice, base: segment, stepCount: 0 });
    }
  }

  return {
    history,
    periods: hasReport ? periods : undefined,
    topQueries,
    isUnsupported:
      !hasReport && history.failure?.code === 'unsupported_property',
    segment:
      TRAILING_PRESETS.find(preset => preset === choice.base) ?? 'custom',
    chooseSegment,
    isPickerOpen,
    openPicker: () => setIsPickerOpen(true),
    closePicker: () => setIsPickerOpen(false),
    openProperties: () => navigation.navigate('PropertyPicker'),
    refreshReport: () =>
      Promise.all([history.refresh(), topQueries?.refresh()]),
  };
}
