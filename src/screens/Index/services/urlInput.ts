import { describeFailure } from '../../../services/failure';
import {
  cleanUrlText,
  hasScheme,
  parsePageUrl,
} from '../../../services/pageUrl';
import {
  getPropertyKind,
  getPropertyRootUrl,
} from '../../../services/property';
import {
  isUrlInProperty,
  resolvePropertyUrl,
} from '../../../services/propertyUrl';
import type { Property, Sitemap } from '../../../types';
import { formatFullUrl } from './urlFormat';

const DEFAULT_SITEMAP_NAME = 'sitemap.xml';

/** `url` accompanies an `error` when it is valid but outside the property. */
type UrlInput =
  | { url: string; error?: undefined }
  | { url?: string; error: string };

/**
 * Returns the address that completes a bare path. A domain property names no
 * host, so its sitemaps decide whether the site is on `www`.
 */
function getBaseUrl(siteUrl: string, sitemaps: Sitemap[]): string {
  const domain = getPropertyRootUrl(siteUrl)?.hostname;
  const hostnames = sitemaps.map(({ path }) => parsePageUrl(path)?.hostname);
  const isOnWww =
    getPropertyKind(siteUrl) === 'domain' &&
    hostnames.includes(`www.${domain}`) &&
    !hostnames.includes(domain);
  return isOnWww ? `https://www.${domain}/` : siteUrl;
}

export function parseUrlInput(
  text: string,
  siteUrl: string,
  sitemaps: Sitemap[] = [],
): UrlInput {
  const url = resolvePropertyUrl(text, getBaseUrl(siteUrl, sitemaps))?.href;
  if (url === undefined) {
    return { error: 'Enter a web address, or a path such as /about' };
  }
  return isUrlInProperty(url, siteUrl)
    ? { url }
    : { url, error: describeFailure({ code: 'url_outside_property' }) };
}

/** The text with which the sitemap field starts. */
export function getSitemapPrefix(siteUrl: string): string {
  return formatFullUrl(getPropertyRootUrl(siteUrl)?.href ?? '');
}

/** Drops `prefix` if a whole address or a leading slash was pasted after it. */
function removeRedundantPrefix(text: string, prefix: string): string {
  if (!text.startsWith(prefix)) {
    return text;
  }
  const addedText = cleanUrlText(text.slice(prefix.length));
  const [, address = ''] = prefix.split('//');
  const isWholeAddress =
    hasScheme(addedText) ||
    addedText.replace(/^www\./, '').startsWith(address.replace(/^www\./, ''));
  return isWholeAddress ? addedText : prefix + addedText.replace(/^\/+/, '');
}

/** The property's address alone stands for its `sitemap.xml`. */
export function parseSitemapInput(text: string, siteUrl: string): UrlInput {
  const prefix = getSitemapPrefix(siteUrl);
  const address = removeRedundantPrefix(cleanUrlText(text), prefix);
  return parseUrlInput(
    address === prefix || address === '' ? DEFAULT_SITEMAP_NAME : address,
    siteUrl,
  );
}

/** Prefers a property of `accountId`. An unverified one cannot inspect. */
export function findPropertyOfUrl(
  url: string,
  properties: Property[],
  accountId: string,
): Property | undefined {
  const matches = properties.filter(
    ({ siteUrl, permissionLevel }) =>
      permissionLevel !== 'unverified' && isUrlInProperty(url, siteUrl),
  );
  return matches.find(match => match.accountId === accountId) ?? matches[0];
}
