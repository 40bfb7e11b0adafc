import { formatDay, getCalendar } from '../../../dev/fake-google/calendar';
import { FakeGoogleControl } from '../../../dev/fake-google/controlClient';
import { startFakeGoogle } from '../../../dev/fake-google/startFakeGoogle';

/** Runs one fake for the calling test file. */
export function setUpFakeGoogle() {
  let server;
  const fake = {
    url: '',
    control: new FakeGoogleControl(''),
    /** Creates an account and a Search Console client with its token. */
    async signIn(template, access = 'read') {
      const account = await fake.control.createAccount(template);
      const tokens = await account.issueTokens({ access });
      return {
        account,
        ...tokens,
        ...createClient(fake.url, tokens.accessToken),
      };
    },
    postForm: (path, fields) =>
      fetchJson(fake.url + path, {
        method: 'POST',
        body: new URLSearchParams(fields),
      }),
  };
  beforeAll(async () => {
    server = await startFakeGoogle();
    fake.url = server.url;
    fake.control = new FakeGoogleControl(server.url);
  });
  afterAll(() => server.close());
  return fake;
}

export async function fetchJson(url, options = {}) {
  const response = await fetch(url, options);
  const text = await response.text();
  return { status: response.status, body: text && JSON.parse(text) };
}

/** Returns `dayCount` days that end `endOffset` days before the latest final. */
export function getRange(dayCount, endOffset = 0) {
  const endDay = getCalendar(Date.now()).latestFinalDay - endOffset;
  return {
    startDate: formatDay(endDay - dayCount + 1),
    endDate: formatDay(endDay),
  };
}

export function createClient(baseUrl, accessToken) {
  const sendRequest = (method, path, body?) =>
    fetchJson(baseUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        'Content-Type': 'application/json',
        'User-Agent': 'test (gzip)',
      },
      body: JSON.stringify(body),
    });
  const getSitePath = siteUrl =>
    `/webmasters/v3/sites/${encodeURIComponent(siteUrl)}`;
  const queryReport = (siteUrl, fields = {}, search = '') =>
    sendRequest(
      'POST',
      `${getSitePath(siteUrl)}/searchAnalytics/query${search}`,
      {
        ...getRange(28),
        rowLimit: 25000,
        ...fields,
      },
    );
  return {
    queryReport,
    queryRows: async (siteUrl, fields = {}) =>
      (await queryReport(siteUrl, fields)).body.rows,
    listSites: () => sendRequest('GET', '/webmasters/v3/sites'),
    listSitemaps: async (siteUrl, query = {}) =>
      (
        await sendRequest(
          'GET',
          `${getSitePath(siteUrl)}/sitemaps?${new URLSearchParams(query)}`,
        )
      ).body.sitemap,
    writeSitemap: (method, siteUrl, url) =>
      sendRequest(
        method,
        `${getSitePath(siteUrl)}/sitemaps/${encodeURIComponent(url)}`,
      ),
    inspectUrl: (siteUrl, inspectionUrl) =>
      sendRequest('POST', '/v1/urlInspection/index:inspect', {
        siteUrl,
        inspectionUrl,
      }),
  };
}

export function sumMetric(rows, metric) {
  return rows.reduce((sum, row) => sum + row[metric], 0);
}

export function createFilter(dimension, operator, expression) {
  return {
    dimensionFilterGroups: [{ filters: [{ dimension, operator, expression }] }],
  };
}
