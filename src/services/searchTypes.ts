import type { DimensionFilter, MetricName, SearchType } from '../types';

export const SEARCH_TYPES: SearchType[] = [
  'web',
  'image',
  'video',
  'news',
  'discover',
];

export const SEARCH_TYPE_LABELS: Record<SearchType, string> = {
  web: 'Web',
  image: 'Image',
  video: 'Video',
  news: 'News',
  discover: 'Discover',
};

/** Discover is a feed, so Google reports no position for it. */
export function getSupportedMetrics(searchType: SearchType): MetricName[] {
  return searchType === 'discover'
    ? ['clicks', 'impressions', 'ctr']
    : ['clicks', 'impressions', 'ctr', 'position'];
}

/** Google groups Discover by neither query nor device. */
export function getSupportedDimensions(
  searchType: SearchType,
): DimensionFilter['dimension'][] {
  return searchType === 'discover'
    ? ['page', 'country']
    : ['query', 'page', 'country', 'device'];
}
