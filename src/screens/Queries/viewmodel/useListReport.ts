import { useMemo } from 'react';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useHistory } from '../../../hooks/useHistory';
import {
  usePeriodChoice,
  useSearchType,
} from '../../../hooks/useReportOptions';
import { useToday } from '../../../hooks/useToday';
import type { FixedReport } from '../../../navigation/types';
import type { DailyHistory } from '../../../services/dailyHistory';
import {
  type PeriodChoice,
  resolvePeriods,
} from '../../../services/periodChoice';
import {
  createReportScope,
  type ReportScope,
} from '../../../services/reportScope';
import type { Resource, SearchType } from '../../../types';
import type { ComparedPeriods } from '../services/rowSummary';

interface ListReportOptions {
  /** Replaces the period and search type that all tabs share. */
  fixedReport?: FixedReport;
  /** Compares with the previous period while the comparison is switched off. */
  isAlwaysCompared?: boolean;
}

export interface ListReport {
  searchType: SearchType;
  fixedReport: FixedReport | undefined;
  /** The whole property's. */
  history: Resource<DailyHistory>;
  /** Undefined until `history` has data, unless the report is fixed. */
  periods: ComparedPeriods | undefined;
  /** `periods` as the arguments of a list request. */
  scope: ReportScope | undefined;
}

function enableComparison(choice: PeriodChoice): PeriodChoice {
  return choice.isComparing
    ? choice
    : { ...choice, isComparing: true, comparison: 'previous' };
}

export function useListReport({
  fixedReport,
  isAlwaysCompared = false,
}: ListReportOptions): ListReport {
  const property = useActivePropertyRef();
  const today = useToday();
  const [choice] = usePeriodChoice();
  const [chosenSearchType] = useSearchType();
  const searchType = fixedReport?.searchType ?? chosenSearchType;
  const history = useHistory(property, searchType);
  const chosenPeriods = useMemo(
    () =>
      history.data &&
      resolvePeriods(
        isAlwaysCompared ? enableComparison(choice) : choice,
        history.data,
      ),
    [choice, history.data, isAlwaysCompared],
  );
  const scope = useMemo(
    () =>
      fixedReport
        ? { ...property, ...fixedReport }
        : chosenPeriods &&
          createReportScope(property, searchType, chosenPeriods, today),
    [chosenPeriods, fixedReport, property, searchType, today],
  );
  return {
    searchType,
    fixedReport,
    history,
    periods: fixedReport ?? chosenPeriods,
    scope,
  };
}
