import { createPropertyNames } from '../../src/services/property';

it.each([
  ['sc-domain:example.com', 'example.com'],
  ['sc-domain:xn--bcher-kva.example', 'bücher.example'],
  ['https://example.com/blog/', 'example.com/blog'],
  ['sc-creator-profile:instagram.com/ana', 'instagram.com/ana'],
])('names %s as %s', (siteUrl, expected) => {
  expect(createPropertyNames([siteUrl]).get(siteUrl)).toBe(expected);
});

it('adds the scheme where properties share a name', () => {
  const names = createPropertyNames([
    'sc-domain:example.com',
    'https://example.com/',
    'http://example.com/',
  ]);

  expect([...names.values()]).toEqual([
    'example.com',
    'https://example.com',
    'http://example.com',
  ]);
});

it('adds no scheme to a property that two accounts list', () => {
  const names = createPropertyNames([
    'https://example.com/',
    'https://example.com/',
  ]);

  expect([...names.values()]).toEqual(['example.com']);
});
