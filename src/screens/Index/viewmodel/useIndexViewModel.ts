import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import type { CsvSource } from '../../../hooks/useCsvSharing';
import { readCachedCoverage } from '../../../repositories/sitemapRepository';
import type { CsvTable } from '../../../services/csv';
import { useAppDispatch } from '../../../store/hooks';
import type {
  Inspection,
  Resource,
  Sitemap,
  SitemapList,
} from '../../../types';
import { createSitemapsTable } from '../services/csvTables';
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
  csvSource: CsvSource | undefined;
  refreshScreen: () => Promise<unknown>;
}

export function useIndexViewModel(): IndexViewModel {
  const dispatch = useAppDispatch();
  const property = useActivePropertyRef();
  const { list, refreshSitemaps } = useSitemapList();
  const allSitemaps = list.data?.sitemaps ?? [];
  const sitemaps = useExpandableList(allSitemaps, INITIAL_SITEMAP_COUNT);

  async function loadTable(): Promise<CsvTable> {
    const coverages = await Promise.all(
      allSitemaps.map(({ path }) =>
        dispatch(readCachedCoverage({ ...property, path })),
      ),
    );
    return createSitemapsTable(allSitemaps, coverages);
  }

  return {
    list,
    sitemaps,
    inspections: useExpandableList(
      useRecentInspections(),
      INITIAL_INSPECTION_COUNT,
    ),
    submission: useSitemapSubmission(allSitemaps),
    deletion: useSitemapDeletion(allSitemaps),
    csvSource:
      allSitemaps.length > 0 ? { title: 'sitemaps', loadTable } : undefined,
    refreshScreen: () =>
      refreshSitemaps(sitemaps.shownItems.map(({ path }) => path)),
  };
}
