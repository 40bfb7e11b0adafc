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
          'Kept in the phone’s keychain and never backed up. Our server uses it for one request at a time and doesn’t store it.',
      },
      {
        icon: 'chart-line',
        title: 'History, watchlist and settings',
        description:
          'Kept until you remove the account. Your phone’s own backup includes them.',
      },
      {
        icon: 'cloud-off-outline',
        title: 'Lists for reading offline',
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
          'Google’s number for your account and a random code for this install. Nothing identifies your phone’s hardware.',
      },
      {
        icon: 'timer-sand',
        title: 'Your search reports',
        description:
          'Held in memory for 15 minutes so that lists sort quickly.',
      },
      {
        icon: 'file-tree-outline',
        title: 'Sitemap pages',
        description:
          'Their addresses, and whether Google has indexed them, so that we can count them.',
      },
      {
        icon: 'bell-outline',
        title: 'Alerts that you turn on',
        description:
          'Your rules, watched queries, time zone and when Pro ends. Past alerts are kept for 90 days, your email address only while email alerts are on.',
      },
      {
        icon: 'speedometer',
        title: 'Speed tests and report links',
        description:
          'Kept for 7 days. Anyone with a report’s link can see it until you revoke it.',
      },
      {
        icon: 'delete-outline',
        title: 'Gone when you leave',
        description:
          'All of this is deleted when you remove the account from your last phone, or after 90 days without Rankline.',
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
          'The property, dates and filters of each report. Access is read-only until you allow a sitemap change.',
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
