import {
  createPropertyLink,
  parsePropertyLink,
} from '../../src/services/deepLink';

test.each([
  'sc-domain:example.com',
  'https://bücher.example/',
  'https://example.com/a+b&c/caf%C3%A9/',
])('a link keeps the siteUrl %s exactly', siteUrl => {
  const property = { accountId: '1', siteUrl };

  expect(parsePropertyLink(createPropertyLink(property))).toEqual(property);
});

test.each([
  'app.rankline://oauth?code=1',
  'app.rankline://property?accountId=1',
  '',
])('"%s" names no property', url => {
  expect(parsePropertyLink(url)).toBeNull();
});
