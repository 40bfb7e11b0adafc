import { getNextStep } from '../../../../src/screens/Index/services/coverageReasons';
import { listInspectionFacts } from '../../../../src/screens/Index/services/inspectionFacts';
import { createTimeFormatter } from '../../../../src/services/dates/timeFormat';
import type { Inspection } from '../../../../src/types';
import { createInspection, PAGE_URL } from '../../../support/testSitemaps';

function getFactValues(inspection: Inspection) {
  const facts = listInspectionFacts(
    inspection,
    createTimeFormatter('en-US', 0),
  );
  return Object.fromEntries(facts.map(({ label, value }) => [label, value]));
}

test('Google’s values appear in plain words', () => {
  const inspection = createInspection({
    coverageState: 'Crawled - currently not indexed',
    crawledAs: 'DESKTOP',
    robotsTxtState: 'DISALLOWED',
    indexingState: 'BLOCKED_BY_META_TAG',
  });

  expect(getFactValues(inspection)).toMatchObject({
    Coverage: 'Crawled, currently not indexed',
    'Crawled as': 'Desktop',
    'robots.txt': 'Blocked',
    Indexing: 'Blocked by a noindex tag',
  });
});

test('a page that Google never crawled has no invented states', () => {
  const inspection: Inspection = {
    url: PAGE_URL,
    verdict: 'NEUTRAL',
    coverageState: 'URL is unknown to Google',
    checkedAt: '2027-01-09T17:00:00Z',
  };

  expect(getFactValues(inspection)).toEqual({
    Coverage: 'URL is unknown to Google',
    'Last crawl': 'Never',
    'Crawled as': 'Not known yet',
    'robots.txt': 'Not known yet',
    Indexing: 'Not known yet',
    'Google’s canonical': 'Not known yet',
  });
});

test('both canonicals are listed when Google overrules the page', () => {
  const inspection = createInspection({
    googleCanonical: 'https://example.com/caf%C3%A9',
    userCanonical: PAGE_URL,
  });

  expect(getFactValues(inspection)).toMatchObject({
    'Google’s canonical': 'https://example.com/café',
    'Your canonical': 'Same as this URL',
  });
});

test.each([
  ['Crawled - currently not indexed', 'chose to leave it out'],
  ['Discovered - currently not indexed', 'hasn’t visited'],
  ['URL is unknown to Google', 'add it to a sitemap'],
  ['Excluded by ‘noindex’ tag', 'remove noindex'],
  ['Blocked by robots.txt', 'rule in robots.txt'],
  ['Redirect error', 'loops'],
  ['Page with redirect', 'leads to'],
  ['Alternate page with proper canonical tag', 'Nothing is wrong'],
  ['Duplicate without user-selected canonical', 'Add a canonical tag'],
  ['Duplicate, Google chose different canonical than user', 'prefers another'],
  ['Soft 404', 'looks empty'],
  ['Not found (404)', 'Restore it'],
  ['Blocked due to access forbidden (403)', 'firewall'],
  ['Server error (5xx)', 'logs'],
  ['A reason that Google adds later', 'Open this page in Search Console'],
])('the next step for "%s" contains "%s"', (coverageState, expected) => {
  expect(getNextStep(coverageState)).toContain(expected);
});
