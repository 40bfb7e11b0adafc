import { screen } from '@testing-library/react-native';
import { shiftByDays } from '../../../src/services/dates/days';
import type { PropertyEntry } from '../../../src/types';
import { startSignedInRuntime } from '../../support/testRuntime';

const LATEST_FINAL_DATE = '2027-01-06';

const PROPERTIES: PropertyEntry[] = [
  { siteUrl: 'sc-domain:cedar.test', permissionLevel: 'restricted' },
  { siteUrl: 'https://www.birch.test/', permissionLevel: 'full' },
  { siteUrl: 'sc-domain:aspen.test', permissionLevel: 'owner' },
  { siteUrl: 'sc-domain:alder.test', permissionLevel: 'unverified' },
];

/** Clicks per day in the previous 28 days and in the latest 28 days. */
const DAILY_CLICKS: Record<string, [number, number]> = {
  'sc-domain:aspen.test': [10, 12],
  'https://www.birch.test/': [100, 90],
  'sc-domain:cedar.test': [20, 10],
};

export function createDailyReport(
  siteUrl: string,
  latestFinalDate = LATEST_FINAL_DATE,
) {
  const [previousClicks, currentClicks] = DAILY_CLICKS[siteUrl] ?? [1, 1];
  const rows = Array.from({ length: 56 }, (_, index) => {
    const clicks = index < 28 ? previousClicks : currentClicks;
    return {
      date: shiftByDays(latestFinalDate, index - 55),
      clicks,
      impressions: clicks * 10,
      ctr: 0.1,
      position: 5,
    };
  });
  return { rows, hasMore: false, isTruncated: false, latestFinalDate };
}

export async function startPickerRuntime(properties = PROPERTIES) {
  const runtime = await startSignedInRuntime({ properties });
  const { server } = runtime.dependencies;
  server.setHandler('GET /properties', () => ({ properties }));
  server.setHandler('POST /performance', ({ body }) =>
    createDailyReport(body.siteUrl),
  );
  return runtime;
}

export function getPropertyNames() {
  return screen
    .queryAllByText(/^[\w.]+\.test$/)
    .map(text => text.props.children);
}
