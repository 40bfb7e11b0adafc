const BASE_URL = 'https://search.google.com/search-console';

export function createOverviewLink(siteUrl: string): string {
  return `${BASE_URL}?resource_id=${encodeURIComponent(siteUrl)}`;
}

export function createSitemapsLink(siteUrl: string): string {
  return `${BASE_URL}/sitemaps?resource_id=${encodeURIComponent(siteUrl)}`;
}

export function createUsersLink(siteUrl: string): string {
  return `${BASE_URL}/users?resource_id=${encodeURIComponent(siteUrl)}`;
}
