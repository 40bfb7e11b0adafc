import {
  describeSavings,
  describeScoreChange,
  findPreviousRun,
  formatRunUrl,
} from '../../../src/screens/Tools/services/runText';
import { parseSpeedInput } from '../../../src/screens/Tools/services/speedInput';
import {
  formatRatedValue,
  LAB_THRESHOLDS,
  rateScore,
  rateValue,
} from '../../../src/screens/Tools/services/speedMetrics';
import { createTimeFormatter } from '../../../src/services/dates/timeFormat';
import type { StoredSpeedRun } from '../../../src/types';
import { DONE_RUN, EARLIER_RUN } from '../../support/testSpeedRuns';

const SITE_URL = 'sc-domain:example.com';

test.each([
  ['other.example/gear', 'https://other.example/gear'],
  [' <HTTP://Example.com/a#top>\n', 'http://example.com/a'],
  ['bücher.example/café', 'https://xn--bcher-kva.example/caf%C3%A9'],
  ['/about', 'https://example.com/about'],
])('the input %j is tested as %s', (text, url) => {
  expect(parseSpeedInput(text, SITE_URL)).toEqual({ url });
});

test.each([
  ['empty', '', 'Enter a web address'],
  ['not http', 'ftp://example.com', 'Enter a web address'],
  ['an email address', 'ana@example.com', 'without a user name'],
  ['too long', `example.com/${'a'.repeat(2048)}`, 'longer than 2,048'],
])('an input that is %s is refused', (_kind, text, error) => {
  expect(parseSpeedInput(text, SITE_URL)).toEqual({
    error: expect.stringContaining(error),
  });
});

test.each([
  [90, 'Good'],
  [89, 'Needs improvement'],
  [50, 'Needs improvement'],
  [49, 'Poor'],
])('a score of %i is rated %s', (score, title) => {
  expect(rateScore(score).title).toBe(title);
});

test.each([
  [2500, 'mobile', 'Good'],
  [4000, 'mobile', 'Needs improvement'],
  [4001, 'mobile', 'Poor'],
  [2500, 'desktop', 'Poor'],
] as const)('an LCP of %i ms on %s is rated %s', (lcpMs, strategy, title) => {
  expect(rateValue(lcpMs, LAB_THRESHOLDS[strategy].lcpMs).title).toBe(title);
});

test.each([
  ['fcpMs', 1790, '1.8\u00a0s'],
  ['fcpMs', 1823, '1,823\u00a0ms'],
  ['fcpMs', 1900, '1.9\u00a0s'],
  ['cls', 0.104, '0.104'],
] as const)(
  '%s of %d reads "%s", which agrees with its rating',
  (metric, value, text) => {
    expect(
      formatRatedValue(metric, value, LAB_THRESHOLDS.mobile[metric], 'en-US'),
    ).toBe(text);
  },
);

test('the previous run is the last scored one of that URL and strategy', () => {
  const runs: StoredSpeedRun[] = [
    DONE_RUN,
    { ...EARLIER_RUN, strategy: 'desktop' },
    { ...EARLIER_RUN, url: 'https://example.com/' },
    { ...EARLIER_RUN, status: 'failed' },
    EARLIER_RUN,
  ];

  expect(findPreviousRun(runs, DONE_RUN)).toBe(EARLIER_RUN);
});

test.each([
  [84, '↑ 12 since Jan 2'],
  [72, 'Same as Jan 2'],
  [0, '↓ 72 since Jan 2'],
])('a score of %i after 72 reads "%s"', (score, text) => {
  const formatter = createTimeFormatter('en-US', DONE_RUN.startedAt);

  expect(
    describeScoreChange({ ...DONE_RUN, score }, EARLIER_RUN, formatter)?.text,
  ).toBe(text);
});

test('a fix names only the savings that it has', () => {
  const fix = {
    title: '',
    description: '',
    savedMs: 0,
    savedBytes: 1_210_000,
    savedCls: 0.21,
  };

  expect(describeSavings(fix, 'en-US')).toBe(
    'Saves 0.21 layout shift · 1.2 MB',
  );
});

test('an http address keeps its scheme', () => {
  expect(formatRunUrl('http://example.com/caf%C3%A9')).toBe(
    'http://example.com/café',
  );
});
