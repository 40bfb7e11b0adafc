import type { Property } from '../../src/types';
import { createWidgetSnapshot } from '../../src/widget/createWidgetSnapshot';
import {
  createRow,
  createRows,
  createTestHistory,
} from '../support/testHistory';

const PROPERTY: Property = {
  accountId: '1',
  siteUrl: 'sc-domain:example.com',
  name: 'example.com',
  permissionLevel: 'owner',
};

function createSnapshot(rows: ReturnType<typeof createRows>) {
  return createWidgetSnapshot(PROPERTY, createTestHistory(rows), 'en-US');
}

const ROWS = [
  ...createRows('2026-12-24', '2026-12-30', {
    clicks: 30,
    impressions: 20_000,
  }),
  ...createRows('2026-12-31', '2027-01-06', {
    clicks: 34,
    impressions: 15_000,
  }),
  ...createRows('2027-01-07', '2027-01-08', { clicks: 1 }),
];

test('compares the latest 7 final days with the 7 before, in whole percent', () => {
  expect(createSnapshot(ROWS)).toMatchObject({
    periodLabel: '7 days to Jan 6',
    clicks: { value: '238', change: { label: '↑ 13%', tone: 'positive' } },
    impressions: {
      value: '105K',
      change: { label: '↓ 25%', tone: 'negative' },
    },
  });
});

test('describes the figures without arrows for screen readers', () => {
  expect(createSnapshot(ROWS).accessibilityLabel).toBe(
    'example.com, 7 days to Jan 6. Clicks 238, up 13%. Impressions 105K, down 25%.',
  );
});

test('scales the daily clicks from 0 to 1', () => {
  const rows = [
    createRow('2027-01-04', { clicks: 5 }),
    createRow('2027-01-06', { clicks: 20 }),
  ];

  expect(createSnapshot(rows).chartPoints).toEqual([0, 0, 0, 0, 0.25, 0, 1]);
});

test('a property without a stored history shows dashes, not zeros', () => {
  expect(createWidgetSnapshot(PROPERTY, undefined, 'en-US')).toMatchObject({
    periodLabel: 'No data yet',
    clicks: { value: '—', change: null },
  });
});
