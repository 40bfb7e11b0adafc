/** @jest-environment node */
import { TEST_SITES } from '../../../dev/testLogins';
import { createFilter, getRange, setUpFakeGoogle, sumMetric } from './support';

const { blog } = TEST_SITES;
const fake = setUpFakeGoogle();
let google;

beforeAll(async () => {
  google = await fake.signIn('agency');
});

test('the blog has 300 queries in the latest 28 days', async () => {
  expect(await google.queryRows(blog, { dimensions: ['query'] })).toHaveLength(
    300,
  );
});

test.each(['date', 'page', 'country', 'device'])(
  'clicks by %s add up to the total',
  async dimension => {
    const [total] = await google.queryRows(blog);
    const rows = await google.queryRows(blog, { dimensions: [dimension] });

    expect(sumMetric(rows, 'clicks')).toBe(total.clicks);
  },
);

test('a filtered total equals the row of the same value', async () => {
  const [{ keys, ...expected }] = await google.queryRows(blog, {
    dimensions: ['query'],
  });

  expect(
    await google.queryRows(blog, createFilter('query', 'equals', keys[0])),
  ).toEqual([expected]);
});

test('any query filter removes the anonymized fifth of clicks', async () => {
  const [total] = await google.queryRows(blog);
  const [filtered] = await google.queryRows(
    blog,
    createFilter('query', 'excludingRegex', '^$'),
  );

  expect(filtered.clicks / total.clicks).toBeCloseTo(0.8, 1);
});

test('a query that shows three pages counts three times by page', async () => {
  const filter = createFilter('query', 'contains', 'MERINO vs');
  const [byProperty] = await google.queryRows(blog, filter);
  const [byPage] = await google.queryRows(blog, {
    ...filter,
    aggregationType: 'BY_PAGE',
  });

  expect(byPage.impressions).toBe(3 * byProperty.impressions);
});

test('startRow and rowLimit select a slice of the same order', async () => {
  const dimensions = ['page'];
  const rows = await google.queryRows(blog, { dimensions });

  expect(
    await google.queryRows(blog, { dimensions, startRow: 900, rowLimit: 50 }),
  ).toEqual(rows.slice(900, 950));
});

test('a startRow past the end gives a reply without a rows key', async () => {
  const { body } = await google.queryReport(blog, { startRow: 1 });

  expect(body).toEqual({ responseAggregationType: 'byProperty' });
});

test('dataState all adds unfinished days and names the first', async () => {
  const { body } = await google.queryReport(blog, {
    ...getRange(4, -3),
    dimensions: ['date'],
    dataState: 'ALL',
  });

  expect(body.rows).toHaveLength(4);
  expect(body.metadata).toEqual({ firstIncompleteDate: body.rows[1].keys[0] });
});

test('the hours of a day add up to the day', async () => {
  const [day] = await google.queryRows(blog, getRange(1));
  const hours = await google.queryRows(blog, {
    ...getRange(1),
    dimensions: ['hour'],
    dataState: 'hourly_all',
  });

  expect(sumMetric(hours, 'impressions')).toBe(day.impressions);
});

test('a Discover row has no position', async () => {
  const [row] = await google.queryRows(blog, { type: 'discover' });

  expect(Object.keys(row)).toEqual(['clicks', 'impressions', 'ctr']);
});

test('no day of a query has negative clicks or a position below 1', async () => {
  const rows = await google.queryRows(blog, {
    ...getRange(70),
    dimensions: ['date', 'query'],
  });

  expect(rows.filter(row => row.clicks < 0 || row.position < 1)).toEqual([]);
});

test.each([
  ['startDate field is required.', { startDate: undefined }],
  ["'25001' is not a valid row limit value", { rowLimit: 25001 }],
  ['Duplicate dimensions are not allowed.', { dimensions: ['page', 'PAGE'] }],
  [
    'Request for DISCOVER cannot be grouped by query',
    { type: 'discover', dimensions: ['query'] },
  ],
  [
    "'(?=a)' is not a valid RE2 regular expression.",
    createFilter('query', 'includingRegex', '(?=a)'),
  ],
])('an invalid request gets 400: %s', async (message, fields) => {
  const { body } = await google.queryReport(blog, fields);

  expect(body.error).toMatchObject({ code: 400, message });
});

test('an unverified property is forbidden', async () => {
  const { body } = await google.queryReport(TEST_SITES.unverified);

  expect(body.error).toMatchObject({
    code: 403,
    errors: [{ reason: 'forbidden' }],
  });
});

test('the fields parameter selects the members of each row', async () => {
  const { body } = await google.queryReport(blog, {}, '?fields=rows(clicks)');

  expect(Object.keys(body.rows[0])).toEqual(['clicks']);
});
