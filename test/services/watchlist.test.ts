import {
  groupIntoBatches,
  parseKeywords,
  validateNewQueries,
} from '../../src/services/watchlist';
import { createPeriod } from '../support/testHistory';

test.each([
  ['Tents\r\nSTOVES\r\n', ['tents', 'stoves']],
  ['\ufeff camp\u00a0 stoves\u200b\t', ['camp stoves']],
  ['cafe\u0301\nCAFÉ', ['café']],
  ['tents, cheap', ['tents, cheap']],
  [' \n ', []],
])('the text %j gives the keywords %j', (text, expected) => {
  expect(parseKeywords(text)).toEqual(expected);
});

test.each([
  [499, undefined],
  [500, 'A watchlist holds 500 keywords. Remove one first.'],
])('one more query beside %d gives the error %p', (watchedCount, expected) => {
  expect(validateNewQueries(['tents'], watchedCount)).toBe(expected);
});

test.each([
  [1000, undefined],
  [1001, 'A keyword can have at most 1000 characters.'],
])('a query of %d characters gives the error %p', (length, expected) => {
  expect(validateNewQueries(['a'.repeat(length)], 0)).toBe(expected);
});

test('queries that need different days go in different batches', () => {
  const week = createPeriod('2027-01-01', '2027-01-07');
  const year = createPeriod('2026-01-08', '2027-01-07');

  const batches = groupIntoBatches([
    { query: 'a', range: week },
    { query: 'b', range: year },
    { query: 'c', range: week },
  ]);

  expect(batches).toEqual([
    { queries: ['a', 'c'], range: week },
    { queries: ['b'], range: year },
  ]);
});

test('a batch stays within 25,000 daily rows', () => {
  const range = createPeriod('2026-01-01', '2026-12-31');
  const requests = Array.from({ length: 100 }, (_, index) => ({
    query: `query ${index}`,
    range,
  }));

  expect(groupIntoBatches(requests).map(batch => batch.queries.length)).toEqual(
    [68, 32],
  );
});

test('curly quotes in a keyword become straight ones', () => {
  expect(parseKeywords('Men’s “wide” boots')).toEqual([`men's "wide" boots`]);
});
