import type { Model } from './model';
import { countClicks, countImpressions, type Series } from './series';

const TRAILING_DAYS = 7;

/** Returns the impressions before the day `dayOffset` after the latest final. */
function countImpressionsBefore(
  { calendar, cumulativeVolume }: Model,
  series: Series,
  dayOffset: number,
): number {
  return countImpressions(
    series,
    cumulativeVolume,
    calendar.latestFinalDay - calendar.oldestDay + dayOffset,
  );
}

function countClicksBetween(
  model: Model,
  series: Series,
  startOffset: number,
  endOffset: number,
): number {
  return (
    countClicks(series, countImpressionsBefore(model, series, endOffset)) -
    countClicks(series, countImpressionsBefore(model, series, startOffset))
  );
}

/** Returns the mean daily clicks of the seven days before the latest final. */
export function getTrailingAverage(model: Model): number {
  return (
    model.series.reduce(
      (sum, series) =>
        sum + countClicksBetween(model, series, -TRAILING_DAYS, 0),
      0,
    ) / TRAILING_DAYS
  );
}

/** Returns a copy of `model` whose latest final day has exactly `clicks`. */
export function setLatestDayClicks(model: Model, clicks: number): Model {
  const days = model.series.map(series => {
    const start = countImpressionsBefore(model, series, 0);
    const end = countImpressionsBefore(model, series, 1);
    return { series, start, end, weight: (end - start) * series.ctrAfter };
  });
  const totalWeight = days.reduce((sum, day) => sum + day.weight, 0);
  if (totalWeight === 0) {
    throw new Error('the site has no impressions on the latest final day');
  }

  // Rounding the running total, not each share, keeps the sum exact.
  let runningWeight = 0;
  let assignedClicks = 0;
  return {
    ...model,
    series: days.map(({ series, start, end, weight }) => {
      runningWeight += weight;
      const share =
        Math.round((clicks * runningWeight) / totalWeight) - assignedClicks;
      assignedClicks += share;
      return end > start
        ? { ...series, clickOverride: { start, end, clicks: share } }
        : series;
    }),
  };
}

/** Returns a copy of `model` where `query` ranks first from the latest final day. */
export function moveQueryToFirstPosition(model: Model, query: string): Model {
  const isMoved = (series: Series): boolean =>
    series.query === query && series.isTopResult;
  const hasImpressions = model.series
    .filter(isMoved)
    .some(
      series =>
        countImpressionsBefore(model, series, 1) >
        countImpressionsBefore(model, series, 0),
    );
  if (!hasImpressions) {
    throw new Error(
      `query "${query}" has no impressions on the latest final day`,
    );
  }
  return {
    ...model,
    series: model.series.map(series =>
      isMoved(series)
        ? {
            ...series,
            firstPositionStart: countImpressionsBefore(model, series, 0),
          }
        : series,
    ),
  };
}
