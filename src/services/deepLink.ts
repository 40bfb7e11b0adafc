import { URLSearchParams } from 'whatwg-url-minimum';
import type { PropertyRef } from '../types';

const PROPERTY_LINK_PREFIX = 'app.rankline://property?';

export function createPropertyLink({
  accountId,
  siteUrl,
}: PropertyRef): string {
  return `${PROPERTY_LINK_PREFIX}${new URLSearchParams({
    accountId,
    siteUrl,
  })}`;
}

/** Returns null for any other URL, such as a sign-in redirect. */
export function parsePropertyLink(url: string): PropertyRef | null {
  if (!url.startsWith(PROPERTY_LINK_PREFIX)) {
    return null;
  }
  const params = new URLSearchParams(url.slice(PROPERTY_LINK_PREFIX.length));
  const accountId = params.get('accountId');
  const siteUrl = params.get('siteUrl');
  return accountId && siteUrl ? { accountId, siteUrl } : null;
}
