import { createModel, type Model } from '../analytics/model';
import type { SearchType } from '../analytics/request';
import type { Calendar } from '../calendar';
import { getOrCreate } from '../getOrCreate';
import { createSiteContent, type Page, type SiteContent } from './content';
import { getBaseUrl } from './propertyUrls';
import { flattenSitemaps, listSitemapPaths } from './sitemapSpecs';
import type { SitemapSpec, SiteSpec } from './types';

/** A site's read-only data, built on first use and shared by all accounts. */
export class Site {
  readonly baseUrl: string;
  readonly seed: number;
  private content?: SiteContent;
  private readonly models = new Map<SearchType, Model>();
  private readonly sitemapUrls = new Map<SitemapSpec, string[]>();

  constructor(readonly spec: SiteSpec, defaultSeed: number) {
    this.baseUrl = getBaseUrl(spec.siteUrl);
    this.seed = spec.seed ?? defaultSeed;
  }

  getContent(): SiteContent {
    this.content ??= createSiteContent(this.spec, this.seed);
    return this.content;
  }

  getModel(searchType: SearchType, calendar: Calendar): Model {
    let model = this.models.get(searchType);
    if (model?.calendar.today !== calendar.today) {
      model = createModel(this, searchType, calendar);
      this.models.set(searchType, model);
    }
    return model;
  }

  findPage(url: string): Page | undefined {
    const { href } = new URL(url);
    return href.startsWith(this.baseUrl)
      ? this.getContent().pages.get(href.slice(this.baseUrl.length))
      : undefined;
  }

  findSitemap(url: string): SitemapSpec | undefined {
    const { href } = new URL(url);
    return flattenSitemaps(this.spec.sitemaps).find(
      sitemap => this.baseUrl + sitemap.path === href,
    );
  }

  listSitemapUrls(sitemap: SitemapSpec): string[] {
    return getOrCreate(this.sitemapUrls, sitemap, () =>
      listSitemapPaths(sitemap, this.spec.niche).map(
        path => this.baseUrl + path,
      ),
    );
  }
}
