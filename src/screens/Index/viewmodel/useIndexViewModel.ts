import type {
  Inspection,
  Resource,
  Sitemap,
  SitemapList,
} from '../../../types';
import { type ExpandableList, useExpandableList } from './useExpandableList';
import { useRecentInspections } from './useInspections';
import { type SitemapDeletion, useSitemapDeletion } from './useSitemapDeletion';
import { useSitemapList } from './useSitemapList';
import {
  type SitemapSubmission,
  useSitemapSubmission,
} from './useSitemapSubmission';

/** Each shown sitemap is downloaded and counted, and a site may have hundreds. */
const INITIAL_SITEMAP_COUNT = 20;
const INITIAL_INSPECTION_COUNT = 5;

interface IndexViewModel {
  list: Resource<SitemapList>;
  sitemaps: ExpandableList<Sitemap>;
  inspections: ExpandableList<Inspection>;
  submission: SitemapSubmission;
  deletion: SitemapDeletion;
  refreshScreen: () => Promise<unknown>;
}

export function useIndexViewModel(): IndexViewModel {
  const { list, refreshSitemaps } = useSitemapList();
  const allSitemaps = list.data?.sitemaps ?? [];
  const sitemaps = useExpandableList(allSitemaps, INITIAL_SITEMAP_COUNT);
  return {
    list,
    sitemaps,
    inspections: useExpandableList(
      useRecentInspections(),
      INITIAL_INSPECTION_COUNT,
    ),
    submission: useSitemapSubmission(allSitemaps),
    deletion: useSitemapDeletion(allSitemaps),
    refreshScreen: () =>
      refreshSitemaps(sitemaps.shownItems.map(({ path }) => path)),
  };
}
