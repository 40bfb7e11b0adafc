import type { URL } from 'whatwg-url-minimum';
import { cleanUrlText, decodePath, hasScheme, parsePageUrl } from './pageUrl';
import { getPropertyKind, getPropertyRootUrl } from './property';

const FILE_EXTENSION = /\.(aspx?|atom|gz|html?|jsp|pdf|php|rss|txt|xml)$/i;

export function isUrlInProperty(pageUrl: string, siteUrl: string): boolean {
  const url = parsePageUrl(pageUrl);
  const rootUrl = getPropertyRootUrl(siteUrl);
  if (url === null || rootUrl === null) {
    return false;
  }
  if (getPropertyKind(siteUrl) === 'domain') {
    return `.${url.hostname}`.endsWith(`.${rootUrl.hostname}`);
  }
  return (
    url.origin === rootUrl.origin &&
    decodePath(url.pathname).startsWith(decodePath(rootUrl.pathname))
  );
}

function startsWithHost(text: string): boolean {
  const [firstSegment = ''] = text.split(/[/?#]/);
  return (
    text.startsWith('//') ||
    (/[^.]\.[^.]/.test(firstSegment) && !FILE_EXTENSION.test(firstSegment))
  );
}

/**
 * Completes a URL that was typed without a scheme, or as a bare path, from the
 * property's address. The result may lie outside the property. Returns null
 * when `text` is not a web address.
 */
export function resolvePropertyUrl(text: string, siteUrl: string): URL | null {
  const cleanText = cleanUrlText(text);
  const rootUrl = getPropertyRootUrl(siteUrl);
  if (rootUrl === null || cleanText === '') {
    return null;
  }
  if (hasScheme(cleanText) || startsWithHost(cleanText)) {
    return parsePageUrl(cleanText, rootUrl.protocol);
  }
  return parsePageUrl(
    (cleanText.startsWith('/') ? rootUrl.origin : rootUrl.href) + cleanText,
  );
}
