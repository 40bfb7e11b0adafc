import { formatPageAddress, formatPagePath } from '../../src/services/pageUrl';

it.each([
  ['https://example.com/caf%C3%A9', '/café'],
  ['https://example.com/50%', '/50%'],
  ['https://example.com/a?page=2#top', '/a?page=2#top'],
  ['https://example.com', '/'],
])('formats the path of %s as %s', (url, expected) => {
  expect(formatPagePath(url)).toBe(expected);
});

it.each([
  ['https://xn--bcher-kva.example/caf%C3%A9', 'bücher.example/café'],
  ['http://example.com:8080/', 'example.com:8080'],
])('formats the address of %s as %s', (url, expected) => {
  expect(formatPageAddress(url)).toBe(expected);
});
