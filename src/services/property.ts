import type { URL } from 'whatwg-url-minimum';
import type { Property } from '../types';
import { cleanUrlText, formatPageAddress, parsePageUrl } from './pageUrl';

export type PropertyKind = 'domain' | 'urlPrefix' | 'profile';

const KIND_PREFIX = /^sc-[a-z-]+:/;

export function getPropertyKind(siteUrl: string): PropertyKind {
  if (siteUrl.startsWith('sc-domain:')) {
    return 'domain';
  }
  return /^https?:/.test(cleanUrlText(siteUrl)) ? 'urlPrefix' : 'profile';
}

/** Google refuses the reports of unverified properties and of creator profiles. */
export function isReportExpected({
  permissionLevel,
  siteUrl,
}: Property): boolean {
  return (
    permissionLevel !== 'unverified' && getPropertyKind(siteUrl) !== 'profile'
  );
}

/** Returns the home page, or null for a property that is not a website. */
export function getPropertyRootUrl(siteUrl: string): URL | null {
  return getPropertyKind(siteUrl) === 'profile'
    ? null
    : parsePageUrl(siteUrl.replace(KIND_PREFIX, ''));
}

function formatShortName(siteUrl: string): string {
  const rootUrl = getPropertyRootUrl(siteUrl);
  return rootUrl === null
    ? siteUrl.replace(KIND_PREFIX, '')
    : formatPageAddress(rootUrl.href).replace(/\/$/, '');
}

/**
 * Maps each siteUrl to the name that users see. A URL-prefix property whose
 * name is not unique keeps its scheme.
 */
export function createPropertyNames(siteUrls: string[]): Map<string, string> {
  const shortNames = new Map(
    siteUrls.map(siteUrl => [siteUrl, formatShortName(siteUrl)]),
  );
  const allNames = [...shortNames.values()];
  return new Map(
    [...shortNames].map(([siteUrl, name]) => {
      const isAmbiguous = allNames.indexOf(name) !== allNames.lastIndexOf(name);
      const scheme = /^https?:\/\//.exec(siteUrl)?.[0] ?? '';
      return [siteUrl, isAmbiguous ? scheme + name : name];
    }),
  );
}

/** Drops what people add or omit when they type or paste a site's address. */
export function normalizePropertyName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/^(https?:\/\/)?(www\.)?|\/$/g, '');
}

/** Every property matches an empty `searchText`. */
export function matchesSearchText(
  { name }: Property,
  searchText: string,
): boolean {
  return name.toLowerCase().includes(normalizePropertyName(searchText));
}
