import { skipToken } from '@reduxjs/toolkit/query';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useCachedResult } from '../../../hooks/useCachedResult';
import { useHistory } from '../../../hooks/useHistory';
import { useGetPageTotalsQuery } from '../../../repositories/inspectionRepository';
import { zPerformanceReport } from '../../../repositories/performanceRepository';
import { getPresetPeriod } from '../../../services/dates/periodPresets';
import type { Metrics, Resource } from '../../../types';

const NO_TRAFFIC: Metrics = {
  clicks: 0,
  impressions: 0,
  ctr: null,
  position: null,
};

/** The web search figures of one page over the latest 28 final days. */
export function usePageTotals(url: string): Resource<Metrics> {
  const property = useActivePropertyRef();
  const history = useHistory(property, 'web');
  const range = history.data && getPresetPeriod('last28Days', history.data);
  const report = useCachedResult(
    useGetPageTotalsQuery(range ? { ...property, url, range } : skipToken),
    zPerformanceReport,
  );
  if (range === undefined) {
    return { ...history, data: undefined };
  }
  return {
    ...report,
    data: report.data && (report.data.rows[0] ?? NO_TRAFFIC),
  };
}
