import { useActivePropertyRef } from '../../../hooks/useActiveProperty';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../hooks/useAppNavigation';
import type { SitemapRef } from '../../../services/pageCheck';
import type {
  PageIndexState,
  Resource,
  Sitemap,
  SitemapCoverage,
} from '../../../types';
import { formatUrlInProperty } from '../services/urlFormat';
import { useCoverage } from './useCoverage';
import { type SitemapDeletion, useSitemapDeletion } from './useSitemapDeletion';
import { useSitemapList } from './useSitemapList';
import {
  type SitemapSubmission,
  useSitemapSubmission,
} from './useSitemapSubmission';

interface SitemapViewModel {
  sitemapRef: SitemapRef;
  fileUrl: string;
  title: string;
  /** Google's entry. A child of an index has none. */
  sitemap: Sitemap | undefined;
  coverage: Resource<SitemapCoverage>;
  submission: SitemapSubmission;
  deletion: SitemapDeletion;
  refreshScreen: () => Promise<unknown>;
  openPages: (state: PageIndexState, coverageState?: string) => void;
  openChild: (childPath: string) => void;
}

export function useSitemapViewModel(): SitemapViewModel {
  const navigation = useAppNavigation();
  const property = useActivePropertyRef();
  const { path, childPath } = useRouteParams<'Sitemap'>();
  const sitemapRef = { ...property, path, childPath };
  const fileUrl = childPath ?? path;
  const { list, refreshSitemaps } = useSitemapList();
  const sitemaps = list.data?.sitemaps ?? [];

  return {
    sitemapRef,
    fileUrl,
    title: formatUrlInProperty(fileUrl, property.siteUrl),
    sitemap: childPath
      ? undefined
      : sitemaps.find(sitemap => sitemap.path === path),
    coverage: useCoverage(sitemapRef),
    submission: useSitemapSubmission(sitemaps),
    deletion: useSitemapDeletion(sitemaps, navigation.goBack),
    refreshScreen: () => refreshSitemaps([path]),
    openPages: (state, coverageState) =>
      navigation.navigate('SitemapPages', {
        path,
        childPath,
        state,
        coverageState,
      }),
    openChild: child => navigation.push('Sitemap', { path, childPath: child }),
  };
}
