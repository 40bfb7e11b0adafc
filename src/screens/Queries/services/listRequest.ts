import { FREE_QUERY_LIMIT } from '../../../services/entitlement';
import type { ReportScope } from '../../../services/reportScope';
import type {
  ListDimension,
  ListRequest,
  ListSubject,
} from '../../../services/rowList';
import { getSupportedMetrics } from '../../../services/searchTypes';
import type {
  DimensionFilter,
  RowSearch,
  RowSort,
  SearchType,
} from '../../../types';
import { findCountryCodes } from './countries';
import { areDimensionsSupported } from './dimensions';

const DEFAULT_SORT: RowSort = { metric: 'clicks', direction: 'descending' };

interface ListOptions {
  filters: DimensionFilter[];
  isPro: boolean;
  search?: RowSearch;
  sort?: RowSort;
}

export function isListSupported(
  subject: ListSubject,
  filters: DimensionFilter[],
  searchType: SearchType,
): boolean {
  const needsPosition =
    subject.kind === 'quickWins' || subject.kind === 'positionMovers';
  return (
    areDimensionsSupported([subject, ...filters], searchType) &&
    (!needsPosition || getSupportedMetrics(searchType).includes('position'))
  );
}

/** Countries and devices are searched only by a part of their name. */
export function hasSearchOperators(dimension: ListDimension): boolean {
  return dimension === 'query' || dimension === 'page';
}

/** The server matches Google's keys, which for countries are codes. */
function toKeySearch(search: RowSearch, dimension: ListDimension): RowSearch {
  if (dimension === 'country') {
    const codes = findCountryCodes(search.expression);
    return { operator: 'includingRegex', expression: `^(${codes.join('|')})$` };
  }
  return hasSearchOperators(dimension)
    ? search
    : { ...search, operator: 'contains' };
}

/** Movers and quick wins have a fixed order, so they ignore `sort`. */
export function createListRequest(
  subject: ListSubject,
  scope: ReportScope,
  { filters, isPro, search, sort = DEFAULT_SORT }: ListOptions,
): ListRequest {
  const request = {
    ...subject,
    ...scope,
    filters,
    search: search && toKeySearch(search, subject.dimension),
  };
  if (subject.kind !== 'all') {
    return request;
  }
  const canSort = getSupportedMetrics(scope.searchType).includes(sort.metric);
  return {
    ...request,
    sort: canSort ? sort : DEFAULT_SORT,
    topRowCount: isPro ? undefined : FREE_QUERY_LIMIT,
  };
}
