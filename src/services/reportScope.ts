import type { PropertyRef, ReportPeriod, SearchType } from '../types';
import { getRetentionStart } from './dailyHistory';
import type { Day } from './dates/days';
import type { ResolvedPeriods } from './dates/periodChoice';

/** The arguments that every request for a list has in common. */
export interface ReportScope extends PropertyRef {
  searchType: SearchType;
  range: ReportPeriod;
  compareRange?: ReportPeriod;
  /** From `createPeriodKey`. It replaces the dates in the key of the cached copy. */
  periodKey?: string;
}

/**
 * Omits a `compareRange` that only the phone's history still covers, because
 * Google would answer it with too few rows and make them all look new.
 */
export function createReportScope(
  { accountId, siteUrl }: PropertyRef,
  searchType: SearchType,
  { range, compareRange }: ResolvedPeriods,
  today: Day,
): ReportScope {
  const scope = { accountId, siteUrl, searchType, range };
  return compareRange && compareRange.startDate >= getRetentionStart(today)
    ? { ...scope, compareRange }
    : scope;
}
