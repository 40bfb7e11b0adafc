import { createTextStorage } from '../../src/storage/textStorage';
import { createFakeKeyValueStorage } from '../fakes/fakeStorage';

function createStorage() {
  const rows = createFakeKeyValueStorage();
  return { rows, storage: createTextStorage(rows) };
}

it.each([
  ['ASCII text', 'a'.repeat(3_000_000)],
  ['three-byte characters', '山'.repeat(1_000_000)],
  ['a surrogate pair across a chunk boundary', `a${'🏔'.repeat(600_000)}`],
])('reads back %s above the row limit', async (_description, text) => {
  const { storage } = createStorage();

  await storage.writeText('report', text);

  expect((await storage.readText('report')) === text).toBe(true);
});

it('leaves no chunk behind when a value shrinks and is then removed', async () => {
  const { rows, storage } = createStorage();
  await storage.writeText('report', 'a'.repeat(1_000_000));

  await storage.writeText('report', 'b');
  await storage.removeText('report');

  expect([...rows.items.keys()]).toEqual([]);
});

it('rejects a value that lacks a chunk', async () => {
  const { rows, storage } = createStorage();
  await storage.writeText('report', 'a'.repeat(1_000_000));
  rows.items.delete('chunk/1/report');

  await expect(storage.readText('report')).rejects.toThrow('lacks a chunk');
});
