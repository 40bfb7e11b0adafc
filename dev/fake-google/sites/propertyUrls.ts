const DOMAIN_PREFIX = 'sc-domain:';
const CREATOR_PROFILE_PREFIX = 'sc-creator-profile:';

export function isCreatorProfile(siteUrl: string): boolean {
  return siteUrl.startsWith(CREATOR_PROFILE_PREFIX);
}

/** Returns the home page's URL, with a punycode host and a trailing slash. */
export function getBaseUrl(siteUrl: string): string {
  return new URL(siteUrl.replace(/^sc-[a-z-]+:(.*)$/, 'https://$1/')).href;
}

export function isUrlInProperty(url: string, siteUrl: string): boolean {
  if (!URL.canParse(url) || isCreatorProfile(siteUrl)) {
    return false;
  }
  const { href, hostname, protocol } = new URL(url);
  const baseUrl = new URL(getBaseUrl(siteUrl));
  if (!siteUrl.startsWith(DOMAIN_PREFIX)) {
    return href.startsWith(baseUrl.href);
  }
  return (
    ['http:', 'https:'].includes(protocol) &&
    `.${hostname}`.endsWith(`.${baseUrl.hostname}`)
  );
}
