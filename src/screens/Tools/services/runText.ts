import { isSameDay } from 'date-fns/isSameDay';
import {
  type ChangeLabel,
  createArrowLabel,
} from '../../../services/changeFormat';
import type { TimeFormatter } from '../../../services/dates/timeFormat';
import { formatPageAddress, isSameUrl } from '../../../services/pageUrl';
import { formatSize } from '../../../services/sizeFormat';
import type { SpeedFix, SpeedStrategy, StoredSpeedRun } from '../../../types';
import { formatDuration, formatSpeedValue } from './speedMetrics';

export const STRATEGY_LABELS: Record<SpeedStrategy, string> = {
  mobile: 'Mobile',
  desktop: 'Desktop',
};

/** Omits the scheme only if it is https. */
export function formatRunUrl(url: string): string {
  return (url.startsWith('http:') ? 'http://' : '') + formatPageAddress(url);
}

/** Returns the last scored run of that URL and strategy. `runs` is newest first. */
export function findPreviousRun(
  runs: StoredSpeedRun[],
  { url, strategy, startedAt }: StoredSpeedRun,
): StoredSpeedRun | undefined {
  return runs.find(
    run =>
      run.status === 'done' &&
      run.startedAt < startedAt &&
      run.strategy === strategy &&
      isSameUrl(run.url, url),
  );
}

/** Such as "↑ 12 since Oct 20". Undefined unless both runs have a score. */
export function describeScoreChange(
  run: StoredSpeedRun,
  previousRun: StoredSpeedRun | undefined,
  { formatDate, formatTime }: TimeFormatter,
): ChangeLabel | undefined {
  if (run.score === undefined || previousRun?.score === undefined) {
    return undefined;
  }
  const since = isSameDay(run.startedAt, previousRun.startedAt)
    ? formatTime(previousRun.startedAt)
    : formatDate(previousRun.startedAt);
  const change = run.score - previousRun.score;
  if (change === 0) {
    const text = `Same as ${since}`;
    return { text, spokenText: text, tone: 'neutral' };
  }
  return createArrowLabel(change > 0, `${Math.abs(change)} since ${since}`);
}

/** Such as "Saves 1.4 s · 780 KB". */
export function describeSavings(
  { savedMs, savedBytes, savedCls }: SpeedFix,
  locale: string,
): string {
  const savings = [
    savedMs > 0 && formatDuration(savedMs, locale),
    savedCls > 0 && `${formatSpeedValue('cls', savedCls, locale)} layout shift`,
    savedBytes > 0 && formatSize(savedBytes, locale),
  ];
  return `Saves ${savings.filter(Boolean).join(' · ')}`;
}
