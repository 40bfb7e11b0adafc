import { gzipSync } from 'node:zlib';
import type { Request, RequestHandler } from 'express';
import { createHtmlReply, type Reply } from '../http/reply';
import { serveEndpoint } from '../http/serveEndpoint';
import type { FakeState } from '../state/FakeState';
import type { Site } from './Site';
import type { SitemapSpec } from './types';

const SITEMAP_NAMESPACE = 'http://www.sitemaps.org/schemas/sitemap/0.9';
const NOT_FOUND = createHtmlReply('Not found', 404);

interface SitemapFile {
  site: Site;
  sitemap: SitemapSpec;
}

/** Generated URLs are percent-encoded, so they need no XML escaping. */
function renderXml(
  openingTags: string,
  entries: string[],
  closingTags: string,
): Reply {
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    openingTags,
    ...entries,
    closingTags,
  ];
  return {
    status: 200,
    contentType: 'application/xml',
    body: lines.join('\n'),
  };
}

function renderUrlSet(urls: string[]): Reply {
  return renderXml(
    `<urlset xmlns="${SITEMAP_NAMESPACE}">`,
    urls.map(
      url => `<url><loc>${url}</loc><changefreq>monthly</changefreq></url>`,
    ),
    '</urlset>',
  );
}

function renderFile({ site, sitemap }: SitemapFile): Reply {
  const { baseUrl } = site;
  if (sitemap.children) {
    return renderXml(
      `<sitemapindex xmlns="${SITEMAP_NAMESPACE}">`,
      sitemap.children.map(
        ({ path }) => `<sitemap><loc>${baseUrl}${path}</loc></sitemap>`,
      ),
      '</sitemapindex>',
    );
  }
  const urls = site.listSitemapUrls(sitemap);
  switch (sitemap.format) {
    case 'xml':
      return renderUrlSet(urls);
    case 'gzip':
      return {
        status: 200,
        contentType: 'application/gzip',
        body: gzipSync(renderUrlSet(urls).body),
      };
    case 'text':
      return {
        status: 200,
        contentType: 'text/plain',
        body: `${urls.join('\n')}\n`,
      };
    case 'rss':
      return renderXml(
        `<rss version="2.0"><channel><title>Journal</title><link>${baseUrl}</link>`,
        urls.map(url => `<item><link>${url}</link><guid>${url}</guid></item>`),
        '</channel></rss>',
      );
    case 'atom':
      return renderXml(
        `<feed xmlns="http://www.w3.org/2005/Atom"><title>Notes</title><link href="${baseUrl}"/>`,
        urls.map(
          url =>
            `<entry><id>${url}</id><link rel="alternate" href="${url}"/></entry>`,
        ),
        '</feed>',
      );
    case 'html':
      return createHtmlReply('Welcome to our site');
    default:
      return NOT_FOUND;
  }
}

/** The scheme is unknown: the dev server forwards every request over http. */
function getRequestUrl(request: Request, protocol: string): string {
  return `${protocol}//${request.get('Host')}${request.originalUrl}`;
}

/** If several sites have the file, the newest one serves it. */
function findFile(state: FakeState, request: Request): SitemapFile | undefined {
  for (const site of [...state.sites.values()].reverse()) {
    const sitemap = site.findSitemap(
      getRequestUrl(request, new URL(site.baseUrl).protocol),
    );
    if (sitemap) {
      return { site, sitemap };
    }
  }
  return undefined;
}

/** Acts as the web server of every site, selected by the Host header. */
export function serveSitemapFiles(state: FakeState): RequestHandler {
  return (request, response, next) => {
    const file = findFile(state, request);
    const targetUrl = file
      ? file.site.baseUrl + file.sitemap.path
      : getRequestUrl(request, 'https:');
    if (file?.sitemap.format === 'unreachable') {
      return response.destroy();
    }
    return serveEndpoint(state, {
      endpoint: 'sitemapFile',
      getSubject: () => ({ account: state.findClaimant(targetUrl), targetUrl }),
      createReply: () => (file ? renderFile(file) : NOT_FOUND),
    })(request, response, next);
  };
}
