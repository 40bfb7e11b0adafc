import type { Request } from 'express';
import {
  createInvalidParameterReply,
  createSitemapNotFoundReply,
} from '../http/apiErrors';
import { getParameter } from '../http/parameters';
import { createJsonReply, NO_CONTENT } from '../http/reply';
import type { EndpointHandler } from '../http/serveEndpoint';
import { isUrlInProperty } from '../sites/propertyUrls';
import type { Site } from '../sites/Site';
import type { SitemapFormat, SitemapSpec } from '../sites/types';
import type { FakeState } from '../state/FakeState';
import type { Property, Submission } from '../state/Property';
import {
  getSubject,
  requireProperty,
  requireResourceCaller,
  type Operation,
} from './access';

/** Counts are int64 values, which Google sends as strings. */
interface SitemapEntry {
  path: string;
  lastSubmitted: Date;
  isPending: boolean;
  isSitemapsIndex: boolean;
  type?: string;
  lastDownloaded?: Date;
  warnings: string;
  errors: string;
  contents?: { type: string; submitted: string; indexed: '0' }[];
}

const WIRE_TYPES: Partial<Record<SitemapFormat, string>> = {
  xml: 'sitemap',
  gzip: 'sitemap',
  text: 'urlList',
  rss: 'rssFeed',
  atom: 'atomFeed',
  html: 'notSitemap',
};

const MISSING_FILE: SitemapSpec = {
  path: '',
  format: 'missing',
  errorCount: 1,
};

function listContents(site: Site, file: SitemapSpec): SitemapEntry['contents'] {
  const pageCount = site.listSitemapUrls(file).length;
  if (pageCount === 0) {
    return undefined;
  }
  return Object.entries({ web: pageCount, ...file.mediaCounts }).map(
    ([type, count]) => ({ type, submitted: String(count), indexed: '0' }),
  );
}

function formatEntry(
  site: Site,
  url: string,
  { submittedAt, downloadedAt, isPending }: Submission,
): SitemapEntry {
  const file = downloadedAt && (site.findSitemap(url) ?? MISSING_FILE);
  return {
    path: url,
    lastSubmitted: submittedAt,
    isPending,
    isSitemapsIndex: file?.format === 'index',
    type: file && WIRE_TYPES[file.format],
    lastDownloaded: downloadedAt,
    warnings: String(file?.warningCount ?? 0),
    errors: String(file?.errorCount ?? 0),
    contents: file && listContents(site, file),
  };
}

function listSubmitted({ site, submissions }: Property): SitemapEntry[] {
  return [...submissions].map(([url, submission]) =>
    formatEntry(site, url, submission),
  );
}

function listChildren(
  { site, submissions }: Property,
  indexUrl: string,
): SitemapEntry[] {
  const submission = submissions.get(indexUrl);
  if (!submission?.downloadedAt) {
    return [];
  }
  const children = new Set(site.findSitemap(indexUrl)?.children);
  return [...children].map(child =>
    formatEntry(site, site.baseUrl + child.path, submission),
  );
}

function openProperty(
  state: FakeState,
  request: Request,
  operation: Operation,
): Property {
  const caller = requireResourceCaller(state, request, operation);
  return requireProperty(state, caller, request, operation);
}

export const listSitemapsHandler: EndpointHandler = {
  endpoint: 'sitemaps',
  getSubject,
  createReply(state, request) {
    const property = openProperty(state, request, 'read');
    const indexUrl = getParameter(request, 'sitemapIndex');
    const entries = indexUrl
      ? listChildren(property, indexUrl)
      : listSubmitted(property);
    return createJsonReply(entries.length > 0 ? { sitemap: entries } : {});
  },
};

export const getSitemapHandler: EndpointHandler = {
  endpoint: 'sitemaps',
  getSubject,
  createReply(state, request) {
    const property = openProperty(state, request, 'read');
    const url = getParameter(request, 'feedpath');
    const entry = listSubmitted(property)
      .flatMap(parent => [parent, ...listChildren(property, parent.path)])
      .find(({ path }) => path === url);
    return entry ? createJsonReply(entry) : createSitemapNotFoundReply(url);
  },
};

export const submitSitemapHandler: EndpointHandler = {
  endpoint: 'sitemapSubmit',
  getSubject,
  createReply(state, request) {
    const { site, submissions } = openProperty(state, request, 'write');
    const url = getParameter(request, 'feedpath');
    if (!isUrlInProperty(url, site.spec.siteUrl)) {
      return createInvalidParameterReply(
        `Could not process sitemap '${url}'`,
        'feedpath',
      );
    }
    submissions.set(url, {
      ...submissions.get(url),
      submittedAt: new Date(),
      isPending: true,
    });
    return NO_CONTENT;
  },
};

export const deleteSitemapHandler: EndpointHandler = {
  endpoint: 'sitemapDelete',
  getSubject,
  createReply(state, request) {
    const { submissions } = openProperty(state, request, 'write');
    const url = getParameter(request, 'feedpath');
    return submissions.delete(url)
      ? NO_CONTENT
      : createSitemapNotFoundReply(url);
  },
};
