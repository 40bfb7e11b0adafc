export interface TestLogin {
  /** Google's stable account id (`sub`). */
  id: string;
  email: string;
  name: string;
}

export const TEST_LOGIN_NAMES = ['blogger', 'agency', 'empty'] as const;

export type TestLoginName = (typeof TEST_LOGIN_NAMES)[number];

/** The accounts that the fake consent page offers by default. */
export const TEST_LOGINS: Record<TestLoginName, TestLogin> = {
  blogger: {
    id: '100000000000000000001',
    email: 'blogger@example.com',
    name: 'Maya Lindqvist',
  },
  agency: {
    id: '100000000000000000002',
    email: 'agency@example.com',
    name: 'Northlight Studio',
  },
  empty: {
    id: '100000000000000000003',
    email: 'empty@example.com',
    name: 'Sam Okafor',
  },
};

/** The `siteUrl` of each property with a trait that tests rely on. */
export const TEST_SITES = {
  /** The blogger owns it; the agency is a Restricted user. */
  blog: 'sc-domain:trailnotes.example',
  /** The blogger's second property. All below belong to the agency. */
  threeWeeksOld: 'https://slowpour.example/',
  large: 'sc-domain:loomandco.example',
  worstFalling: 'https://ovenfresh.example/',
  weekendDip: 'sc-domain:ledgerly.example',
  lowTraffic: 'https://balconybeds.example/',
  silent: 'sc-domain:summerfairs.example',
  noData: 'sc-domain:launchpad.example',
  unverified: 'sc-domain:newclient.example',
  restricted: 'sc-domain:citydental.example',
  pathPrefix: 'https://bikefix.example/blog/',
  httpTwin: 'http://fernway.example/',
  httpsTwin: 'https://fernway.example/',
  wwwTwin: 'https://www.fernway.example/',
  unicodeHost: 'https://bücher.example/',
  creatorProfile: 'sc-creator-profile:instagram.com/ana',
  extremeValues: 'sc-domain:worldatlas.example',
  sitemapFormats: 'sc-domain:greenthumb.example',
} as const;
