import { getPhrase, toSlug } from './phrases';
import type { Niche, SitemapSpec } from './types';

/** Returns the sitemaps and their children, each once. */
export function flattenSitemaps(sitemaps: SitemapSpec[]): SitemapSpec[] {
  return [
    ...new Set(
      sitemaps.flatMap(sitemap => [sitemap, ...(sitemap.children ?? [])]),
    ),
  ];
}

/** Returns the distinct page paths in `sitemap`, or in an index's children. */
export function listSitemapPaths(sitemap: SitemapSpec, niche: Niche): string[] {
  const {
    children = [],
    fixedPaths = [],
    pageCount = 0,
    directory = niche.directory,
  } = sitemap;
  const paths = new Set([
    ...fixedPaths,
    ...children.flatMap(child => listSitemapPaths(child, niche)),
  ]);
  for (let index = 0; paths.size < pageCount; index += 1) {
    const { text, topic } = getPhrase(niche, index);
    const topicPath = directory + toSlug(topic);
    paths.add(paths.has(topicPath) ? directory + toSlug(text) : topicPath);
  }
  return [...paths];
}

/** Describes a file at `path` that lists `pageCount` pages in `directory`. */
export function defineSitemap(
  path: string,
  directory: string,
  pageCount: number,
  overrides: Partial<SitemapSpec> = {},
): SitemapSpec {
  return { path, format: 'xml', directory, pageCount, ...overrides };
}
