import { summarizeClicks } from '../../../src/screens/PropertyPicker/services/clickSummary';
import { DEFAULT_PERIOD_CHOICE } from '../../../src/services/dates/periodChoice';

function summarizeFourWeeks(knownSince: string) {
  const clicks = new Array(28).fill(10);
  const history = {
    firstDate: '2026-12-10',
    knownSince,
    latestFinalDate: '2027-01-06',
    clicks,
    impressions: clicks,
    positions: clicks,
  };
  return summarizeClicks(history, DEFAULT_PERIOD_CHOICE, 'en-US');
}

test('a property without previous clicks sorts as the largest rise', () => {
  expect(summarizeFourWeeks('2025-09-16').changeRatio).toBe(Infinity);
});

test('there is no change when the previous period is unknown', () => {
  expect(summarizeFourWeeks('2026-12-10')).toMatchObject({
    change: null,
    changeRatio: undefined,
  });
});
