import {
  formatInspectedUrl,
  formatUrlInProperty,
} from '../../../../src/screens/Index/services/urlFormat';
import {
  findPropertyOfUrl,
  getSitemapPrefix,
  parseSitemapInput,
  parseUrlInput,
} from '../../../../src/screens/Index/services/urlInput';
import type { Property } from '../../../../src/types';
import { createSitemap } from '../../../support/testSitemaps';

const DOMAIN = 'sc-domain:example.com';

describe('a URL to inspect', () => {
  test.each([
    ' HTTPS://Example.com/a ',
    'example.com/a',
    '/a',
    'a',
    'https://example.com/a#top',
  ])('"%s" is completed', text => {
    expect(parseUrlInput(text, DOMAIN)).toEqual({
      url: 'https://example.com/a',
    });
  });

  test.each([
    'https://notexample.com/',
    'https://example.com.other.test/',
    'https://example.com@other.test/',
  ])('%s is outside the property', text => {
    expect(parseUrlInput(text, DOMAIN).error).toBe(
      'URL is not in this property',
    );
  });

  test.each(['', '  ', 'mailto:ana@example.com', 'https://'])(
    '"%s" is not a web address',
    text => {
      expect(parseUrlInput(text, DOMAIN)).toEqual({
        error: 'Enter a web address, or a path such as /about',
      });
    },
  );
});

describe('a sitemap address', () => {
  test.each([
    'sitemap.xml',
    '/blog/sitemap.xml',
    'https://example.com/blog/',
    'https://example.com/blog/ sitemap.xml ',
    'https://example.com/blog//sitemap.xml',
    'https://example.com/blog/https://example.com/blog/sitemap.xml',
    'https://example.com/blog/example.com/blog/sitemap.xml',
  ])('"%s" is completed', text => {
    expect(parseSitemapInput(text, 'https://example.com/blog/')).toEqual({
      url: 'https://example.com/blog/sitemap.xml',
    });
  });

  test('another site’s address is refused when pasted after the prefix', () => {
    const input = parseSitemapInput(
      'https://example.com/https://other.test/sitemap.xml',
      DOMAIN,
    );

    expect(input.error).toBe('URL is not in this property');
  });

  test('the prefix shows a Unicode host as users spell it', () => {
    expect(getSitemapPrefix('https://xn--bcher-kva.example/')).toBe(
      'https://bücher.example/',
    );
  });

  test.each([
    ['https://example.com/caf%C3%A9.xml', '/café.xml'],
    ['https://shop.example.com/sitemap.xml', 'shop.example.com/sitemap.xml'],
    ['http://example.com/sitemap.xml', 'http://example.com/sitemap.xml'],
  ])('%s is listed as %s', (url, expected) => {
    expect(formatUrlInProperty(url, DOMAIN)).toBe(expected);
  });
});

describe('the property that contains a URL', () => {
  const url = 'https://www.example.com/a';
  const property: Property = {
    accountId: 'ana',
    siteUrl: 'https://www.example.com/',
    name: 'www.example.com',
    permissionLevel: 'owner',
  };

  test('belongs to the active account if possible', () => {
    const properties = [{ ...property, accountId: 'ben' }, property];

    expect(findPropertyOfUrl(url, properties, 'ana')).toBe(property);
  });

  test('is never an unverified one', () => {
    const unverified: Property = { ...property, permissionLevel: 'unverified' };

    expect(findPropertyOfUrl(url, [unverified], 'ana')).toBeUndefined();
  });
});

test.each([
  [['www.example.com', 'blog.example.com'], 'https://www.example.com/a'],
  [['www.example.com', 'example.com'], 'https://example.com/a'],
])('with sitemaps on %j, the path /a of a domain is %s', (hosts, expected) => {
  const sitemaps = hosts.map(host =>
    createSitemap({ path: `https://${host}/sitemap.xml` }),
  );

  expect(parseUrlInput('/a', DOMAIN, sitemaps).url).toBe(expected);
});

test.each([
  ['https://example.com/a', 'example.com/a'],
  ['http://example.com/a', 'http://example.com/a'],
])('an inspection of %s names it as %s', (url, expected) => {
  expect(formatInspectedUrl(url)).toBe(expected);
});
