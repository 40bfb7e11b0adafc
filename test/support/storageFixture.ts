import fixture from '../fixtures/storageVersion1.json';
import {
  createTestDependencies,
  type TestDependencies,
} from './testDependencies';

/** For readability, the fixture shows a row that holds JSON text as that JSON. */
function insertRows(items: Map<string, string>, rows: object): void {
  for (const [key, value] of Object.entries(rows)) {
    items.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
}

/** A phone whose storage is at format version 1, with data in every slice. */
export function createFixtureDependencies(): TestDependencies {
  const dependencies = createTestDependencies();
  insertRows(dependencies.secureStorage.items, fixture.keychain);
  insertRows(dependencies.userStorage.items, fixture.userStorage);
  return dependencies;
}
