import {
  formatPageAddress,
  formatPagePath,
  parsePageUrl,
} from '../../../services/pageUrl';
import { getPropertyRootUrl } from '../../../services/property';
import type { ListDimension } from '../../../services/rowList';
import { getSupportedDimensions } from '../../../services/searchTypes';
import type { DimensionFilter, SearchType } from '../../../types';
import { getCountryName } from './countries';

export const DIMENSION_LABELS: Record<
  ListDimension,
  { singular: string; plural: string }
> = {
  query: { singular: 'Query', plural: 'Queries' },
  page: { singular: 'Page', plural: 'Pages' },
  country: { singular: 'Country', plural: 'Countries' },
  device: { singular: 'Device', plural: 'Devices' },
};

/** The plural for use inside a sentence, such as "queries". */
export function getPluralNoun(dimension: ListDimension): string {
  return DIMENSION_LABELS[dimension].plural.toLowerCase();
}

/** Names the host only for a subdomain other than `www`. */
function formatPageLabel(pageUrl: string, siteUrl: string): string {
  const rootHost = getPropertyRootUrl(siteUrl)?.hostname;
  const host = parsePageUrl(pageUrl)?.hostname;
  return host === rootHost || host === `www.${rootHost}`
    ? formatPagePath(pageUrl)
    : formatPageAddress(pageUrl);
}

/** Turns a row's key, as Google spells it, into the user's words. */
export function formatRowKey(
  dimension: ListDimension,
  key: string,
  siteUrl: string,
): string {
  switch (dimension) {
    case 'query':
      return key;
    case 'page':
      return formatPageLabel(key, siteUrl);
    case 'country':
      return getCountryName(key);
    case 'device':
      return key.charAt(0) + key.slice(1).toLowerCase();
  }
}

/** Returns the dimensions by which a report with `filters` can still be split. */
export function getRemainingDimensions(
  filters: DimensionFilter[],
  searchType: SearchType,
): ListDimension[] {
  return getSupportedDimensions(searchType).filter(dimension =>
    filters.every(filter => filter.dimension !== dimension),
  );
}

export function areDimensionsSupported(
  items: { dimension: ListDimension }[],
  searchType: SearchType,
): boolean {
  const supportedDimensions = getSupportedDimensions(searchType);
  return items.every(item => supportedDimensions.includes(item.dimension));
}

/** Returns the query if `filters` select one query and nothing else. */
export function getOnlyQuery([filter, ...otherFilters]: DimensionFilter[]):
  | string
  | undefined {
  return filter?.dimension === 'query' && otherFilters.length === 0
    ? filter.expression
    : undefined;
}
