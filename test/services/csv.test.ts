import { formatCsv } from '../../src/services/csv';
import { createFileName } from '../../src/services/fileName';

test('starts with a byte order mark and the headers', () => {
  const csv = formatCsv({ headers: ['Query', 'Clicks'], rows: [['地図', 3]] });

  expect(csv).toBe('\ufeffQuery,Clicks\r\n地図,3');
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['=1+1\n', `"'=1+1\n"`],
  ['+44 code', `"'+44 code"`],
  ['-10 sleeping bag', `"'-10 sleeping bag"`],
  ['@ana', `"'@ana"`],
  ['tents, "cheap"', '"tents, ""cheap"""'],
  [-3.5, '-3.5'],
  [null, ''],
])('writes the cell %p as %p', (cell, expected) => {
  const csv = formatCsv({ headers: ['A', 'B'], rows: [[1, cell]] });

  expect(csv.split('\r\n')[1]).toBe(`1,${expected}`);
});

test('a file name has no path separator or space', () => {
  expect(createFileName('https://example.com/blog', 'quick wins.csv')).toBe(
    'https-example.com-blog-quick-wins.csv',
  );
});
