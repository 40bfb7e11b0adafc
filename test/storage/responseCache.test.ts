import { createRecordStorage } from '../../src/storage/recordStorage';
import { createResponseCache } from '../../src/storage/responseCache';
import { createFakeKeyValueStorage } from '../fakes/fakeStorage';

const ENTRY = { data: 'a'.repeat(1000), fetchedAt: 1 };
const ENTRY_SIZE = 1046;

it.each([
  ['size', { maxSize: 2 * ENTRY_SIZE, maxEntryCount: 100 }],
  ['entry count', { maxSize: 1_000_000, maxEntryCount: 2 }],
])(
  'evicts the least recently written entry above the maximum %s',
  async (_limit, limits) => {
    const records = createRecordStorage(createFakeKeyValueStorage());
    const cache = createResponseCache(records, limits);

    for (const key of ['first', 'second', 'first', 'third']) {
      await cache.writeEntry(key, ENTRY);
    }

    expect(await records.listKeys()).toEqual(['first', 'index', 'third']);
  },
);

it('knows its size after a restart', async () => {
  const records = createRecordStorage(createFakeKeyValueStorage());
  await createResponseCache(records).writeEntry('first', ENTRY);

  expect(await createResponseCache(records).getSize()).toBe(ENTRY_SIZE);
});

it('deletes an entry that the index does not list', async () => {
  const records = createRecordStorage(createFakeKeyValueStorage());
  await records.writeRecord('unlisted', ENTRY);

  await createResponseCache(records).writeEntry('first', ENTRY);

  expect(await records.listKeys()).toEqual(['first', 'index']);
});

it('treats a damaged entry as missing', async () => {
  const rows = createFakeKeyValueStorage();
  const cache = createResponseCache(createRecordStorage(rows));
  await cache.writeEntry('first', ENTRY);
  rows.items.set('chunk/0/first', '{"version":1,"da');

  expect(await cache.readEntry('first')).toBeNull();
});
