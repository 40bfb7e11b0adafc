/** @jest-environment node */
import { TEST_SITES } from '../../../dev/testLogins';
import {
  createFilter,
  fetchJson,
  getRange,
  setUpFakeGoogle,
  sumMetric,
} from './support';

const { blog } = TEST_SITES;
const fake = setUpFakeGoogle();
let google;

beforeEach(async () => {
  google = await fake.signIn('blogger');
});

test('a fault skips skipCount calls and then fails count calls', async () => {
  await google.account.setFault('sites', 'unavailable', {
    skipCount: 1,
    count: 1,
  });
  const replies = [
    await google.listSites(),
    await google.listSites(),
    await google.listSites(),
  ];

  expect(replies.map(reply => reply.status)).toEqual([200, 503, 200]);
});

test('a fault of one account spares another', async () => {
  const other = await fake.signIn('blogger');
  await google.account.setFault('sites', 'internalError');

  expect((await other.listSites()).status).toBe(200);
});

test('a cut reply fails while its body is read', async () => {
  await google.account.setFault('sites', 'cutReply');

  await expect(google.listSites()).rejects.toMatchObject({
    message: 'terminated',
  });
});

test('claimUrl applies the faults of an account to a PageSpeed run', async () => {
  await google.account.claimUrl('https://claimed.example/');
  await google.account.setFault('pageSpeed', 'lighthouseCrash');
  const { status } = await fetchJson(
    `${fake.url}/pagespeedonline/v5/runPagespeed?key=k&url=https://claimed.example/a`,
  );

  expect(status).toBe(500);
});

test('the log holds the compressed size of a reply', async () => {
  const { body } = await google.queryReport(blog, { dimensions: ['query'] });
  const [entry] = await google.account.getRequests('searchAnalytics');

  expect(entry.bytesSent).toBeGreaterThan(0);
  expect(entry.bytesSent).toBeLessThan(JSON.stringify(body).length / 2);
});

test.each([0, 0.6, 1.8])(
  'scaleLatestClicks gives %d times the trailing average',
  async factor => {
    await google.account.scaleLatestClicks(blog, factor);
    const days = await google.queryRows(blog, {
      ...getRange(8),
      dimensions: ['date'],
    });
    const trailingAverage = sumMetric(days.slice(0, 7), 'clicks') / 7;

    expect(days[7].clicks).toBe(Math.round(trailingAverage * factor));
  },
);

test('reset restores changed data', async () => {
  const expected = await google.queryRows(blog);
  await google.account.scaleLatestClicks(blog, 0.6);
  await google.account.reset();

  expect(await google.queryRows(blog)).toEqual(expected);
});

test('moveQueryToFirstPosition starts on the latest final day', async () => {
  const query = 'winter hiking layers';
  await google.account.moveQueryToFirstPosition(blog, query);
  const [previous, latest] = await google.queryRows(blog, {
    ...getRange(2),
    ...createFilter('query', 'equals', query),
    dimensions: ['date'],
  });

  expect(previous.position).toBeGreaterThan(1.5);
  expect(latest.position).toBe(1);
});
