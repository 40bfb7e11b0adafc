import { toUnicode } from 'punycode/';
import { URL } from 'whatwg-url-minimum';

/** Zero-width and bidirectional control characters, which copied text carries. */
const INVISIBLE_CHARACTERS =
  /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const ENCLOSING_CHARACTERS = /^[\s<"“]+|[\s>"”]+$/g;
/** The lookahead keeps `example.com:8080` from reading as a scheme. */
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;

export function cleanUrlText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(ENCLOSING_CHARACTERS, '');
}

export function hasScheme(text: string): boolean {
  return SCHEME.test(text);
}

/**
 * Parses a URL as people paste it, and drops its fragment. Returns null unless
 * it is an http or https URL.
 */
export function parsePageUrl(
  text: string,
  defaultProtocol = 'https:',
): URL | null {
  const cleanText = cleanUrlText(text);
  const url = URL.parse(
    hasScheme(cleanText) ? cleanText : `${defaultProtocol}//${cleanText}`,
  );
  if (url === null || !['http:', 'https:'].includes(url.protocol)) {
    return null;
  }
  url.hash = '';
  return url;
}

/** Returns `text` unchanged if its percent-encoding is malformed. */
export function decodePath(text: string): string {
  try {
    return decodeURI(text);
  } catch {
    return text;
  }
}

function normalizeUrl(text: string): string {
  return decodePath(parsePageUrl(text)?.href ?? text);
}

/** Ignores the fragment, and the spelling of the host and of percent-encoding. */
export function isSameUrl(first: string, second: string): boolean {
  return normalizeUrl(first) === normalizeUrl(second);
}

/** `https://example.com/caf%C3%A9` becomes `/café`. */
export function formatPagePath(pageUrl: string): string {
  const url = URL.parse(pageUrl);
  return url === null
    ? pageUrl
    : decodePath(url.pathname + url.search + url.hash);
}

/** `https://xn--bcher-kva.example/caf%C3%A9` becomes `bücher.example/café`. */
export function formatPageAddress(pageUrl: string): string {
  const url = URL.parse(pageUrl);
  if (url === null) {
    return pageUrl;
  }
  const port = url.port === '' ? '' : `:${url.port}`;
  const path = formatPagePath(pageUrl);
  return toUnicode(url.hostname) + port + (path === '/' ? '' : path);
}
