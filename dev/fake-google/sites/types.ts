import type { PermissionLevel } from '../control/protocol';

/** The vocabulary from which a site's queries and paths are generated. */
export interface Niche {
  subjects: string[];
  /** Query patterns in which `*` stands for a subject. */
  templates: string[];
  /** Lists of adjectives; at most one of each list precedes a subject. */
  modifierLists: string[][];
  /** The directory of the page that ranks for a subject. */
  directory: string;
  /** Relative search volume from Sunday to Saturday. */
  weekdayFactors: number[];
  /** The month, 1 to 12, with the highest search volume. */
  peakMonth: number;
}

export interface QuerySpec {
  text: string;
  /** Pages relative to the site's base URL; the first ranks best. */
  paths: string[];
  /** The position before and after a change about four weeks ago. */
  positions?: [number, number];
}

export type SitemapFormat =
  | 'xml'
  | 'gzip'
  | 'index'
  | 'text'
  | 'rss'
  | 'atom'
  | 'html'
  | 'missing'
  | 'unreachable';

export interface SitemapSpec {
  /** Relative to the site's base URL, like `directory` and `fixedPaths`. */
  path: string;
  format: SitemapFormat;
  /** The file lists `fixedPaths`, then pages in `directory` up to `pageCount`. */
  pageCount?: number;
  fixedPaths?: string[];
  directory?: string;
  /** The share of the listed pages that have impressions. */
  visibleShare?: number;
  children?: SitemapSpec[];
  mediaCounts?: Partial<Record<'image' | 'video' | 'news', number>>;
  warningCount?: number;
  errorCount?: number;
  submittedDaysAgo?: number;
  /** Absent for a sitemap that was submitted and that Google has read. */
  status?: 'pending' | 'unsubmitted';
}

export interface SiteSpec {
  siteUrl: string;
  niche: Niche;
  /** The number of query rows in the latest 28 final days. */
  queryCount: number;
  /** The approximate mean over the latest 28 final days. */
  dailyClicks: number;
  /** The relative change in search volume about four weeks ago. */
  recentChange: number;
  sitemaps: SitemapSpec[];
  /** The most searched queries; the remainder is generated from `niche`. */
  featuredQueries?: QuerySpec[];
  /** The number of final days with data; all of the history when absent. */
  ageDays?: number;
  /** The number of days without data, counted back from today. */
  silentDays?: number;
  /** Whether a by-date report has all-zero rows for empty days or omits them. */
  hasZeroRows?: boolean;
  /** Replaces the fake's seed for this site. */
  seed?: number;
}

export interface PropertySpec {
  site: SiteSpec;
  permissionLevel: PermissionLevel;
}
