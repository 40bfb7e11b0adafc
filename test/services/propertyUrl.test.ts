import fc from 'fast-check';
import {
  isUrlInProperty,
  resolvePropertyUrl,
} from '../../src/services/propertyUrl';

describe('isUrlInProperty', () => {
  it.each([
    ['sc-domain:example.com', 'http://blog.example.com/a'],
    ['sc-domain:example.com', 'https://example.com/team/@ana'],
    ['sc-domain:example.com', ' HTTPS://Example.com/a '],
    ['sc-domain:xn--bcher-kva.example', 'https://bücher.example/a'],
    ['https://example.com/', 'https://example.com'],
    ['https://example.com/', 'https://example.com:443/a'],
    ['https://bücher.example/', 'https://xn--bcher-kva.example/a'],
    ['https://\u202bbücher.example\u202c/', 'https://bücher.example/a'],
    ['https://example.com/café/', 'https://example.com/caf%c3%a9/menu'],
  ])('finds that %s contains %s', (siteUrl, url) => {
    expect(isUrlInProperty(url, siteUrl)).toBe(true);
  });

  it.each([
    ['sc-domain:example.com', 'https://notexample.com/'],
    ['sc-domain:example.com', 'https://example.com.other.test/'],
    ['sc-domain:example.com', 'https://example.com@other.test/'],
    ['sc-domain:example.com', 'ftp://example.com/a'],
    ['https://example.com/blog/', 'https://example.com/blogger'],
    ['https://example.com/blog/', 'http://example.com/blog/a'],
    ['https://example.com/blog/', 'https://example.com/blog/../a'],
    ['https://example.com/', 'https://www.example.com/a'],
    ['sc-creator-profile:instagram.com/ana', 'https://instagram.com/ana'],
  ])('finds that %s does not contain %s', (siteUrl, url) => {
    expect(isUrlInProperty(url, siteUrl)).toBe(false);
  });

  it('ignores a property domain that appears in the path of another host', () => {
    const urls = fc
      .webPath()
      .map(path => `https://other.test${path}/@example.com/`);
    fc.assert(
      fc.property(urls, url => {
        expect(isUrlInProperty(url, 'sc-domain:example.com')).toBe(false);
      }),
      { seed: 1 },
    );
  });

  it('accepts every path on every subdomain of a domain property', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[a-z]{1,12}$/),
        fc.webPath(),
        (subdomain, path) => {
          expect(
            isUrlInProperty(
              `https://${subdomain}.example.com${path}`,
              'sc-domain:example.com',
            ),
          ).toBe(true);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('resolvePropertyUrl', () => {
  it.each([
    ['sitemap.xml', 'sc-domain:example.com', 'https://example.com/sitemap.xml'],
    [
      'sitemap.xml.gz',
      'https://example.com/blog/',
      'https://example.com/blog/sitemap.xml.gz',
    ],
    [
      'guides/tents',
      'sc-domain:example.com',
      'https://example.com/guides/tents',
    ],
    ['/blog/a', 'https://example.com/blog/', 'https://example.com/blog/a'],
    ['Example.com/a', 'http://example.com/', 'http://example.com/a'],
    [
      'example.com:8080/a',
      'sc-domain:example.com',
      'https://example.com:8080/a',
    ],
    ['//example.com/a', 'sc-domain:example.com', 'https://example.com/a'],
    ['other.test/a', 'sc-domain:example.com', 'https://other.test/a'],
    [
      ' <https://example.com/a b#top>\u200b\n',
      'sc-domain:example.com',
      'https://example.com/a%20b',
    ],
  ])('completes %j for %s to %s', (text, siteUrl, expected) => {
    expect(resolvePropertyUrl(text, siteUrl)?.href).toBe(expected);
  });

  it.each(['', '  ', 'https://', 'mailto:ana@example.com'])(
    'returns null for %j',
    text => {
      expect(resolvePropertyUrl(text, 'sc-domain:example.com')).toBeNull();
    },
  );
});
