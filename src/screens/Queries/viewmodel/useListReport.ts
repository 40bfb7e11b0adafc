import { useMemo } from 'react';
import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import { useHistory } from '../../../hooks/useHistory';
import { useShownOptions } from '../../../hooks/useReportOptions';
import { useToday } from '../../../hooks/useToday';
import type { FixedReport } from '../../../navigation/types';
import type { DailyHistory } from '../../../services/dailyHistory';
import {
  createPeriodKey,
  type PeriodChoice,
  resolvePeriods,
} from '../../../services/dates/periodChoice';
import { areSamePeriods } from '../../../services/dates/periods';
import {
  createReportScope,
  type ReportScope,
} from '../../../services/reportScope';
import type { ComparedPeriods, Resource, SearchType } from '../../../types';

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
  const { periodChoice: sharedChoice, searchType: sharedSearchType } =
    useShownOptions();
  const searchType = fixedReport?.searchType ?? sharedSearchType;
  const history = useHistory(property, searchType);
  const choice = useMemo(
    () => (isAlwaysCompared ? enableComparison(sharedChoice) : sharedChoice),
    [isAlwaysCompared, sharedChoice],
  );
  const chosenPeriods = useMemo(
    () => history.data && resolvePeriods(choice, history.data),
    [choice, history.data],
  );
  const scope = useMemo(() => {
    const chosenScope = chosenPeriods && {
      ...createReportScope(property, searchType, chosenPeriods, today),
      periodKey: createPeriodKey(choice),
    };
    if (fixedReport === undefined) {
      return chosenScope;
    }
    // A report that the Dashboard fixed shares the cached copies of its preset.
    return chosenScope && areSamePeriods(chosenScope, fixedReport)
      ? chosenScope
      : { ...property, ...fixedReport };
  }, [choice, chosenPeriods, fixedReport, property, searchType, today]);
  return {
    searchType,
    fixedReport,
    history,
    periods: fixedReport ?? chosenPeriods,
    scope,
  };
}
