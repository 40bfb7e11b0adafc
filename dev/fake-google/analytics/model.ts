import type { Calendar } from '../calendar';
import { createRandom, pickItem, type Random } from '../random';
import type { Site } from '../sites/Site';
import { sampleAudiences } from './audience';
import { compareText } from './compareText';
import {
  estimateDailyClicks,
  getCtr,
  rankAnonymizedQueries,
  rankLostQueries,
  rankQueries,
  type Ranking,
} from './rankings';
import { isFeedType, type SearchType } from './request';
import { countImpressions, MAX_NOISE_OFFSET, type Series } from './series';
import { createCumulativeVolume, getFirstDataDay } from './volume';

interface Timeline {
  calendar: Calendar;
  firstDataDay: number;
  lastDataDay: number;
  cumulativeVolume: Float64Array;
  sharedNoiseOffset: number;
}

/** All traffic of one site and search type. Every report is a sum over it. */
export interface Model extends Timeline {
  series: Series[];
}

/** Each search type's clicks, and its queries and pages, relative to web. */
const SEARCH_TYPE_SHARES: Record<
  SearchType,
  { clicks: number; content: number }
> = {
  web: { clicks: 1, content: 1 },
  image: { clicks: 0.08, content: 0.3 },
  video: { clicks: 0.015, content: 0.05 },
  news: { clicks: 0.006, content: 0.02 },
  discover: { clicks: 0.22, content: 0.03 },
  googleNews: { clicks: 0.004, content: 0.01 },
};

const ANONYMIZED_CLICK_SHARE = 0.2;
/** Gives every active series an impression in any seven recent days. */
const MIN_RATE = 0.25;
const IMPRESSIONS_PER_AUDIENCE = 4;
/** Keeps the series count of a busy site close to that of a small one. */
const MAX_AUDIENCES_PER_DEMAND = 250;
/** These rankings fluctuate together, which shows in the site's totals. */
const CORRELATED_SHARE = 0.45;
const TRANSITION_RADIUS_DAYS = 7;
const APPEARANCES = [
  null,
  null,
  null,
  null,
  'REVIEW_SNIPPET',
  'PRODUCT_SNIPPETS',
  'VIDEO',
] as const;

function createSeries(
  random: Random,
  timeline: Timeline,
  baseUrl: string,
  ranking: Ranking,
  rate: number,
): Series[] {
  const { calendar, firstDataDay, lastDataDay, cumulativeVolume } = timeline;
  const { oldestDay, latestFinalDay } = calendar;
  const transitionIndex = latestFinalDay - ranking.transitionAge - oldestDay;
  const noiseOffset =
    random() < CORRELATED_SHARE
      ? timeline.sharedNoiseOffset
      : Math.floor(random(0, MAX_NOISE_OFFSET));
  const sampleCount = Math.ceil(
    Math.min(
      rate / IMPRESSIONS_PER_AUDIENCE,
      ranking.demand * MAX_AUDIENCES_PER_DEMAND,
    ),
  );

  return sampleAudiences(random, sampleCount).flatMap(
    ({ country, device, share }) => {
      // Competing pages share a results page, hence the same impressions.
      const phase = random();
      const audienceRate = rate * share * random(0.9, 1.1);
      return ranking.paths.map((path, pageIndex) => {
        const positionBefore = ranking.positionBefore + 5 * pageIndex;
        const positionAfter = ranking.positionAfter + 5 * pageIndex;
        const ctrFactor = ranking.ctrFactor * (pageIndex === 0 ? 1 : 0.1);
        const series: Series = {
          query: ranking.query,
          page: baseUrl + path,
          country,
          device,
          searchAppearance: pickItem(random, APPEARANCES),
          isTopResult: pageIndex === 0,
          rate: audienceRate,
          phase,
          noiseOffset,
          startIndex:
            Math.max(firstDataDay, latestFinalDay - ranking.firstAge) -
            oldestDay,
          endIndex:
            Math.min(lastDataDay, latestFinalDay - ranking.lastAge) -
            oldestDay +
            1,
          transitionStart: Infinity,
          transitionEnd: Infinity,
          positionBefore,
          positionAfter,
          ctrBefore: getCtr(positionBefore, ctrFactor),
          ctrAfter: getCtr(positionAfter, ctrFactor),
          firstPositionStart: Infinity,
          clickOverride: null,
        };
        series.transitionStart = countImpressions(
          series,
          cumulativeVolume,
          transitionIndex - TRANSITION_RADIUS_DAYS,
        );
        series.transitionEnd = countImpressions(
          series,
          cumulativeVolume,
          transitionIndex + TRANSITION_RADIUS_DAYS,
        );
        return series;
      });
    },
  );
}

function takeShare<Item>(items: Item[], share: number): Item[] {
  return items.slice(0, Math.round(items.length * share));
}

export function createModel(
  site: Site,
  searchType: SearchType,
  calendar: Calendar,
): Model {
  const { spec, seed, baseUrl } = site;
  const { queries, lostQueries, pages } = site.getContent();
  const random = createRandom(seed, spec.siteUrl, searchType);
  const shares = SEARCH_TYPE_SHARES[searchType];
  const timeline: Timeline = {
    calendar,
    firstDataDay: getFirstDataDay(spec, calendar),
    lastDataDay: calendar.today - (spec.silentDays ?? 0),
    cumulativeVolume: createCumulativeVolume(spec, seed, calendar),
    sharedNoiseOffset: Math.floor(random(0, MAX_NOISE_OFFSET)),
  };

  /** Scales demand so that `active` earns `clickShare` of the site's clicks. */
  function allocateClicks(
    clickShare: number,
    active: Ranking[],
    inactive: Ranking[] = [],
  ): Series[] {
    const scale =
      (spec.dailyClicks * shares.clicks * clickShare) /
      estimateDailyClicks(active);
    return [...active, ...inactive]
      .sort((first, second) =>
        compareText(first.query ?? '', second.query ?? ''),
      )
      .flatMap(ranking =>
        createSeries(
          random,
          timeline,
          baseUrl,
          ranking,
          Math.max(MIN_RATE * random(1, 2.5), ranking.demand * scale),
        ),
      );
  }

  const visiblePaths = [...pages]
    .filter(([, page]) => page.isVisible)
    .map(([path]) => path);
  const anonymized = rankAnonymizedQueries(
    random,
    takeShare(visiblePaths, shares.content),
  );
  if (isFeedType(searchType)) {
    return { ...timeline, series: allocateClicks(1, anonymized) };
  }
  const named = rankQueries(random, takeShare(queries, shares.content));
  const lost = rankLostQueries(random, takeShare(lostQueries, shares.content));
  return {
    ...timeline,
    series: [
      ...allocateClicks(1 - ANONYMIZED_CLICK_SHARE, named, lost),
      ...allocateClicks(ANONYMIZED_CLICK_SHARE, anonymized),
    ],
  };
}
