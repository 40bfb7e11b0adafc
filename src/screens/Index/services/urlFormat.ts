import {
  formatPageAddress,
  formatPagePath,
  parsePageUrl,
} from '../../../services/pageUrl';
import { getPropertyRootUrl } from '../../../services/property';

/** `https://xn--bcher-kva.example/caf%C3%A9` becomes `https://bücher.example/café`. */
export function formatFullUrl(pageUrl: string): string {
  const url = parsePageUrl(pageUrl);
  return url === null
    ? pageUrl
    : `${url.protocol}//${formatPageAddress(url.origin)}${formatPagePath(
        url.href,
      )}`;
}

/** Omits only `https://`, because an http URL has a verdict of its own. */
export function formatInspectedUrl(pageUrl: string): string {
  return parsePageUrl(pageUrl)?.protocol === 'http:'
    ? formatFullUrl(pageUrl)
    : formatPageAddress(pageUrl);
}

/** Omits the scheme and the host of `pageUrl` where `baseUrl` has the same. */
export function formatRelativeUrl(pageUrl: string, baseUrl: string): string {
  const url = parsePageUrl(pageUrl);
  const base = parsePageUrl(baseUrl);
  if (url?.origin === base?.origin) {
    return formatPagePath(pageUrl);
  }
  return url?.protocol === base?.protocol
    ? formatPageAddress(pageUrl)
    : formatFullUrl(pageUrl);
}

export function formatUrlInProperty(pageUrl: string, siteUrl: string): string {
  return formatRelativeUrl(pageUrl, getPropertyRootUrl(siteUrl)?.href ?? '');
}
