import { findCountryCodes } from '../../../src/screens/Queries/services/countries';
import { formatRowKey } from '../../../src/screens/Queries/services/dimensions';
import { isLimitedByPlan } from '../../../src/screens/Queries/services/listNotes';
import { createListRequest } from '../../../src/screens/Queries/services/listRequest';
import {
  countCompetingPages,
  isNearPageOne,
} from '../../../src/screens/Queries/services/pageInsights';
import { summarizeRow } from '../../../src/screens/Queries/services/rowSummary';
import { createRowTable } from '../../../src/screens/Queries/services/rowTable';
import { joinPages } from '../../../src/services/rowList';
import { createPeriod } from '../../support/testHistory';
import {
  createListPage,
  createListRow,
  createMoversPage,
  createRequest,
} from './queriesRuntime';

const BY_CLICKS = { metric: 'clicks', direction: 'descending' } as const;
const SEVEN_DAYS = createPeriod('2026-12-01', '2026-12-07');

test.each([
  ['page', 'https://example.com/caf%C3%A9', '/café'],
  ['page', 'https://www.example.com/50%', '/50%'],
  ['page', 'https://blog.example.com/a', 'blog.example.com/a'],
  ['country', 'deu', 'Germany'],
  ['country', 'zzz', 'Unknown region'],
  ['device', 'MOBILE', 'Mobile'],
] as const)('the %s %s reads as %s', (dimension, key, expected) => {
  expect(formatRowKey(dimension, key, 'sc-domain:example.com')).toBe(expected);
});

test.each([
  [' GERMANY ', ['deu']],
  ['great brit', ['gbr']],
  ['atlantis', []],
])('the country filter %p finds %p', (text, expected) => {
  expect(findCountryCodes(text)).toEqual(expected);
});

test.each([
  [140, 70, '0%'],
  [5, 0, 'new'],
  [70, 70, '↓ 50.0%'],
])(
  '%d clicks in 14 days against %d in 7 days read as %s',
  (clicks, previousClicks, expected) => {
    const row = createListRow({
      clicks,
      comparison: createListRow({ clicks: previousClicks }),
    });
    const request = createRequest({
      sort: BY_CLICKS,
      compareRange: SEVEN_DAYS,
    });

    expect(summarizeRow(row, request, 'en-US').change?.text).toBe(expected);
  },
);

test('a row that a truncated comparison lacks has no change', () => {
  const request = createRequest({ sort: BY_CLICKS, compareRange: SEVEN_DAYS });

  expect(summarizeRow(createListRow(), request, 'en-US').change).toBeNull();
});

test('Discover falls back from a sort by position to clicks', () => {
  const request = createListRequest(
    { kind: 'all', dimension: 'page' },
    createRequest({ searchType: 'discover' }),
    {
      filters: [],
      isPro: true,
      sort: { metric: 'position', direction: 'ascending' },
    },
  );

  expect(request.sort).toEqual(BY_CLICKS);
});

test.each([
  [25, false],
  [26, true],
])('with %d queries, the free tier hides some: %p', (rowCount, expected) => {
  const list = createListPage(Array(rowCount).fill(createListRow()));

  expect(isLimitedByPlan(list, createRequest({ topRowCount: 25 }))).toBe(
    expected,
  );
});

test.each([
  [10, false],
  [10.1, true],
  [20, true],
  [20.1, false],
])('position %d is near page one: %p', (position, expected) => {
  expect(isNearPageOne(createListRow({ position }))).toBe(expected);
});

test.each([
  ['/b', 10, 2],
  ['/b', 9, 1],
  ['/a#sizes', 90, 1],
])(
  'beside 90 impressions of /a, %s with %d makes %d competing pages',
  (page, impressions, expected) => {
    const rows = [
      createListRow({ page: '/a', impressions: 90 }),
      createListRow({ page, impressions }),
    ];

    expect(countCompetingPages(rows)).toBe(expected);
  },
);

test('a row that repeats on the next page is listed once', () => {
  const pages = [
    ['a', 'b'],
    ['b', 'c'],
  ].map(queries =>
    createListPage(queries.map(query => createListRow({ query }))),
  );

  expect(joinPages(pages, 'query').rows.map(row => row.query)).toEqual([
    'a',
    'b',
    'c',
  ]);
});

test('the fallers are complete though the risers have another page', () => {
  const page = {
    ...createMoversPage([], [createListRow()]),
    riserCount: 150,
    hasMore: true,
  };

  expect(joinPages([page], 'query', 'falling').hasMore).toBe(false);
});

test("a mover's CSV row has its URL, both periods and its change as numbers", () => {
  const row = createListRow({
    page: 'https://example.com/caf%C3%A9',
    ctr: 1 / 3,
    comparison: createListRow({ clicks: 9, position: 2.256 }),
    change: -5,
  });
  const request = createRequest({
    kind: 'clickMovers',
    dimension: 'page',
    compareRange: SEVEN_DAYS,
  });

  expect(createRowTable([row], request).rows).toEqual([
    [
      'https://example.com/caf%C3%A9',
      4,
      80,
      33.33,
      4.1,
      9,
      80,
      5,
      2.26,
      -5,
      undefined,
    ],
  ]);
});
