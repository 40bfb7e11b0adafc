/** @jest-environment node */
import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { TEST_SITES } from '../../../dev/testLogins';
import { setUpFakeGoogle } from './support';

const { blog, sitemapFormats } = TEST_SITES;
const INDEX_URL = 'https://trailnotes.example/sitemap_index.xml';
const NEW_URL = 'https://trailnotes.example/sitemap.xml';
const SMALL_URL = 'https://greenthumb.example/sitemap-small.xml';
const fake = setUpFakeGoogle();

/** Uses node:http, since fetch cannot set the Host header. */
async function downloadLocations(sitemapUrl) {
  const { host, pathname } = new URL(sitemapUrl);
  const [response] = await once(
    get(fake.url + pathname, { headers: { host } }),
    'response',
  );
  return (await text(response)).match(/(?<=<loc>)[^<]+/g);
}

test('children of an index have string counts and 0 indexed', async () => {
  const google = await fake.signIn('blogger');
  const children = await google.listSitemaps(blog, { sitemapIndex: INDEX_URL });

  expect(children.map(child => child.contents[0])).toEqual([
    { type: 'web', submitted: '1010', indexed: '0' },
    { type: 'web', submitted: '64', indexed: '0' },
    { type: 'web', submitted: '210', indexed: '0' },
  ]);
});

test('a submitted sitemap is listed as pending', async () => {
  const google = await fake.signIn('blogger', 'write');
  await google.writeSitemap('PUT', blog, NEW_URL);

  expect((await google.listSitemaps(blog)).at(-1)).toMatchObject({
    path: NEW_URL,
    isPending: true,
  });
});

test('a deletion affects only the account that made it', async () => {
  const first = await fake.signIn('blogger', 'write');
  const second = await fake.signIn('blogger');
  await first.writeSitemap('DELETE', blog, INDEX_URL);

  expect(await first.listSitemaps(blog)).toHaveLength(3);
  expect(await second.listSitemaps(blog)).toHaveLength(4);
});

test.each([
  ['blogger', 'read', 'insufficientPermissions'],
  ['agency', 'write', 'forbidden'],
])(
  'a submission by the %s with %s access gets %s',
  async (template, access, reason) => {
    const google = await fake.signIn(template, access);
    const { body } = await google.writeSitemap('PUT', blog, NEW_URL);

    expect(body.error).toMatchObject({ code: 403, errors: [{ reason }] });
  },
);

test('inspecting every URL of a file gives the ground truth', async () => {
  const { account, inspectUrl } = await fake.signIn('agency');
  const urls = await downloadLocations(SMALL_URL);
  const replies = await Promise.all(
    urls.map(url => inspectUrl(sitemapFormats, url)),
  );
  const passed = replies.filter(
    ({ body }) => body.inspectionResult.indexStatusResult.verdict === 'PASS',
  );

  expect(await account.getIndexTruth(sitemapFormats, SMALL_URL)).toMatchObject({
    urlCount: 12,
    indexedCount: passed.length,
  });
});

test('an inspection past the daily quota gets 429', async () => {
  const { account, inspectUrl } = await fake.signIn('blogger');
  await account.setRemainingInspections(blog, 1);
  const first = await inspectUrl(blog, 'https://trailnotes.example/');
  const second = await inspectUrl(blog, 'https://trailnotes.example/');

  expect([first.status, second.status]).toEqual([200, 429]);
});

test('an inspection outside the property gets 403', async () => {
  const { inspectUrl } = await fake.signIn('blogger');
  const { status } = await inspectUrl(blog, 'https://nottrailnotes.example/');

  expect(status).toBe(403);
});
