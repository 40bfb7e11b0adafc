import { useMemo } from 'react';
import type { DailyHistory } from '../services/dailyHistory';
import {
  type ResolvedPeriods,
  resolvePeriods,
} from '../services/dates/periodChoice';
import { createReportScope, type ReportScope } from '../services/reportScope';
import type { Resource, SearchType } from '../types';
import { useActivePropertyRef } from './useActiveProperty';
import { useHistory } from './useHistory';
import { useShownOptions } from './useReportOptions';
import { useToday } from './useToday';

interface ActiveReport {
  searchType: SearchType;
  history: Resource<DailyHistory>;
  /** Undefined until `history` has data, since presets end at its latest day. */
  periods: ResolvedPeriods | undefined;
  /** The arguments for a list request. Defined whenever `periods` is. */
  scope: ReportScope | undefined;
}

/** The chosen period, comparison and search type, for the active property. */
export function useActiveReport(): ActiveReport {
  const property = useActivePropertyRef();
  const { periodChoice: choice, searchType } = useShownOptions();
  const today = useToday();
  const history = useHistory(property, searchType);
  const periods = useMemo(
    () => history.data && resolvePeriods(choice, history.data),
    [choice, history.data],
  );
  const scope = useMemo(
    () => periods && createReportScope(property, searchType, periods, today),
    [periods, property, searchType, today],
  );
  return { searchType, history, periods, scope };
}
