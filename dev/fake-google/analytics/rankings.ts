import { getOrCreate } from '../getOrCreate';
import type { Random } from '../random';
import type { QuerySpec } from '../sites/types';
import { REFERENCE_PERIOD_DAYS } from './volume';

/** How a site ranks for one query. Ages count back from the latest final day. */
export interface Ranking {
  query: string | null;
  paths: string[];
  /** Search volume relative to the other rankings of the same list. */
  demand: number;
  positionBefore: number;
  positionAfter: number;
  /** The age of the midpoint of the change in position. */
  transitionAge: number;
  /** Scales the usual CTR of a position. */
  ctrFactor: number;
  /** The ages of the first and the last day with impressions. */
  firstAge: number;
  lastAge: number;
}

const MOVER_SHARE = 0.22;
const NEW_QUERY_INTERVAL = 37;
/** The top queries move little, so that a site's trend follows its spec. */
const STABLE_QUERY_COUNT = 8;

export function getCtr(position: number, ctrFactor: number): number {
  return (ctrFactor * (position > 10 ? 0.17 : 0.3)) / position;
}

/** A Zipf distribution with a flattened head. */
function getDemand(rank: number): number {
  return (rank + 4) ** -0.95;
}

function samplePosition(random: Random): number {
  return 2.2 * 11 ** random();
}

function createRanking(
  random: Random,
  query: string | null,
  paths: string[],
  rank: number,
  position: number,
): Ranking {
  const isMover = rank >= STABLE_QUERY_COUNT && random() < MOVER_SHARE;
  const positionRatio = isMover ? 2 ** random(-1.1, 1.3) : random(0.92, 1.1);
  return {
    query,
    paths,
    demand: getDemand(rank) * random(0.8, 1.2),
    positionBefore: Math.max(1.1, position * positionRatio),
    positionAfter: position,
    transitionAge: Math.round(random() < 0.7 ? random(5, 35) : random(35, 200)),
    ctrFactor: random(0.65, 1.15),
    firstAge: Infinity,
    lastAge: -Infinity,
  };
}

export function rankQueries(random: Random, queries: QuerySpec[]): Ranking[] {
  const pagePositions = new Map<string | undefined, number>();
  return queries.map(({ text, paths, positions }, rank) => {
    const pagePosition = getOrCreate(pagePositions, paths[0], () =>
      samplePosition(random),
    );
    const ranking = createRanking(
      random,
      text,
      paths,
      rank,
      pagePosition * random(0.8, 1.3),
    );
    if (positions) {
      const [positionBefore, positionAfter] = positions;
      return {
        ...ranking,
        positionBefore,
        positionAfter,
        transitionAge: REFERENCE_PERIOD_DAYS,
      };
    }
    const isNew = (rank + 1) % NEW_QUERY_INTERVAL === 0;
    return isNew
      ? { ...ranking, firstAge: Math.round(random(6, 24)) }
      : ranking;
  });
}

export function rankLostQueries(
  random: Random,
  queries: QuerySpec[],
): Ranking[] {
  return queries.map(({ text, paths }, index) => ({
    ...createRanking(
      random,
      text,
      paths,
      (index + 1) * NEW_QUERY_INTERVAL,
      samplePosition(random),
    ),
    lastAge: REFERENCE_PERIOD_DAYS + Math.round(random(0, 8)),
  }));
}

/** Returns one ranking per page for the sum of its anonymized queries. */
export function rankAnonymizedQueries(
  random: Random,
  paths: string[],
): Ranking[] {
  return paths.map((path, rank) =>
    createRanking(random, null, [path], rank, samplePosition(random)),
  );
}

/** Returns the mean daily clicks of the latest 28 days if demand were a rate. */
export function estimateDailyClicks(rankings: Ranking[]): number {
  let clicks = 0;
  for (const {
    demand,
    positionBefore,
    positionAfter,
    transitionAge,
    ctrFactor,
    firstAge,
  } of rankings) {
    const shareAfter = Math.min(1, transitionAge / REFERENCE_PERIOD_DAYS);
    const ctr =
      shareAfter * getCtr(positionAfter, ctrFactor) +
      (1 - shareAfter) * getCtr(positionBefore, ctrFactor);
    clicks += demand * ctr * Math.min(1, firstAge / REFERENCE_PERIOD_DAYS);
  }
  return clicks;
}
