import { DAY_MS, type Calendar } from '../calendar';
import { createRandom } from '../random';
import type { SiteSpec } from '../sites/types';

export const REFERENCE_PERIOD_DAYS = 28;

const YEAR_DAYS = 365.25;
const SEASON_AMPLITUDE = 0.12;
const YEARLY_GROWTH = 0.25;
const DAILY_NOISE = 0.04;
const DRIFT_AMPLITUDE = 0.06;
const DRIFT_STEP_DAYS = 9;
/** The share that Google has counted of each day after the latest final one. */
const UNFINISHED_DAY_SHARES = [0.92, 0.7, 0.2];

export function getFirstDataDay(
  { ageDays }: SiteSpec,
  calendar: Calendar,
): number {
  return ageDays === undefined
    ? calendar.oldestDay
    : calendar.latestFinalDay - ageDays + 1;
}

/** Returns a factor near 1 that moves linearly between random values. */
function getDrift(seed: number, siteUrl: string, day: number): number {
  const step = Math.floor(day / DRIFT_STEP_DAYS);
  const start = createRandom(seed, siteUrl, 'drift', step)(-1, 1);
  const end = createRandom(seed, siteUrl, 'drift', step + 1)(-1, 1);
  const progress = day / DRIFT_STEP_DAYS - step;
  return 1 + DRIFT_AMPLITUDE * (start + (end - start) * progress);
}

function getDailyVolume(
  spec: SiteSpec,
  seed: number,
  calendar: Calendar,
  day: number,
): number {
  const { niche, ageDays, recentChange, siteUrl } = spec;
  const daysAgo = calendar.latestFinalDay - day;
  const weekday = niche.weekdayFactors[new Date(day * DAY_MS).getUTCDay()] ?? 1;
  const yearsFromPeak = day / YEAR_DAYS - (niche.peakMonth - 0.5) / 12;
  const season = 1 + SEASON_AMPLITUDE * Math.cos(2 * Math.PI * yearsFromPeak);
  const growth = Math.exp((-YEARLY_GROWTH * daysAgo) / YEAR_DAYS);
  const change =
    1 +
    recentChange / (1 + Math.exp((daysAgo - REFERENCE_PERIOD_DAYS + 4) / 4));
  const launch =
    ageDays === undefined ? 1 : Math.max(0.1, 1 - daysAgo / ageDays);
  const countedShare = UNFINISHED_DAY_SHARES[-daysAgo - 1] ?? 1;
  const noise = 1 + createRandom(seed, siteUrl, day)(-DAILY_NOISE, DAILY_NOISE);
  const trend =
    season * growth * change * launch * getDrift(seed, siteUrl, day);
  return weekday * trend * countedShare * noise;
}

/**
 * Returns the site's search volume before each day index, where index 0 is
 * `calendar.oldestDay`. A mean day of the latest 28 final days has volume 1.
 */
export function createCumulativeVolume(
  spec: SiteSpec,
  seed: number,
  calendar: Calendar,
): Float64Array {
  const totals = [0];
  let total = 0;
  let referenceTotal = 0;
  for (let day = calendar.oldestDay; day <= calendar.today; day += 1) {
    const volume = getDailyVolume(spec, seed, calendar, day);
    const daysAgo = calendar.latestFinalDay - day;
    if (daysAgo >= 0 && daysAgo < REFERENCE_PERIOD_DAYS) {
      referenceTotal += volume;
    }
    total += volume;
    totals.push(total);
  }
  // The repeated total keeps interpolation past the last day within bounds.
  return Float64Array.from(
    [...totals, total],
    value => (value * REFERENCE_PERIOD_DAYS) / referenceTotal,
  );
}
