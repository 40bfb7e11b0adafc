import type { Benefit } from '../../components/BenefitList';

interface PrivacySection {
  title: string;
  facts: Benefit[];
}

/** docs/privacy.md states the same facts. Change both together. */
export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: 'Stays on this phone',
    facts: [
      {
        icon: 'key-outline',
        title: 'Your Google sign-in',
        description:
          'Locked in this phone’s keychain. Our server uses it for one request at a time and never stores it.',
      },
      {
        icon: 'chart-line',
        title: 'Your history and watchlist',
        description:
          'Kept with your alerts and test results until you remove the account. Your phone’s own backup includes them, and your settings.',
      },
      {
        icon: 'cloud-off-outline',
        title: 'Offline lists and copies of exports',
        description: 'Never backed up. Clear cache in Settings deletes them.',
      },
    ],
  },
  {
    title: 'Stored on our server',
    facts: [
      {
        icon: 'link-variant',
        title: 'Which phones use your account',
        description:
          'Google’s number for your account, a random code for this install and when it was last used. Nothing identifies your phone’s hardware.',
      },
      {
        icon: 'file-tree-outline',
        title: 'Sitemaps and inspections',
        description:
          'To count indexed pages, we download your sitemaps and keep their page addresses, which pages appear in search and whether an inspected page is indexed. An inspection’s full result is kept for a day.',
      },
      {
        icon: 'bell-outline',
        title: 'Alerts that you turn on',
        description:
          'Your rules and their properties, watched queries, latest totals, time zone and when Pro ends. Past alerts are kept for 90 days.',
      },
      {
        icon: 'email-outline',
        title: 'Your email address',
        description:
          'Only while email alerts are on. Our mail provider delivers them.',
      },
      {
        icon: 'speedometer',
        title: 'Speed tests and report links',
        description:
          'Kept for 7 days. Anyone with a report’s link can see it, unless you revoke it.',
      },
      {
        icon: 'delete-outline',
        title: 'Gone when you leave',
        description:
          'All of this is deleted once you remove the account from every phone, or after 90 days without Rankline.',
      },
    ],
  },
  {
    title: 'Passes through our server',
    facts: [
      {
        icon: 'timer-sand',
        title: 'Your search reports',
        description:
          'Held in memory for 15 minutes so that lists sort quickly. Only their number of rows stays longer, for 2 days.',
      },
      {
        icon: 'account-check-outline',
        title: 'Who is asking',
        description:
          'Your account’s email address stays in memory for up to an hour, your IP address for a few minutes. Our logs hold neither, nor your sites or queries.',
      },
    ],
  },
  {
    title: 'Goes to Google',
    facts: [
      {
        icon: 'eye-outline',
        title: 'Requests for your data',
        description:
          'The property, dates, filters and watched queries of each report. Access is read-only until you allow a sitemap change.',
      },
      {
        icon: 'cellphone-off',
        title: 'Checks while your phone is off',
        description:
          'Only for a property where you add Rankline as a user in Search Console. You can remove it there at any time.',
      },
      {
        icon: 'web',
        title: 'Addresses that you enter',
        description:
          'Pages that you inspect or speed test, and sitemaps that you submit.',
      },
    ],
  },
];
