import { z } from 'zod';
import type { ReportPeriod } from '../types';
import { countDays, isSamePeriod } from './dates/periods';

const MAX_WATCHED_QUERIES = 500;
/** The server's limit for a query whose history it reads. */
const MAX_QUERY_LENGTH = 1000;
const MAX_BATCH_ROW_COUNT = 25_000;

/** Zero-width spaces and bidirectional marks, which copied text carries. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export const zWatchItem = z.object({
  /** Spelled as Google reports it. */
  query: z.string(),
  createdAt: z.number(),
});

export type WatchItem = z.infer<typeof zWatchItem>;

export interface QueryBatch {
  queries: string[];
  range: ReportPeriod;
}

/**
 * Spells `text` as Google reports queries: in lower case, with single spaces,
 * and without the curly quotes that phone keyboards type.
 */
export function normalizeQuery(text: string): string {
  return text
    .normalize()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Reads one keyword a line, without blank lines and duplicates. */
export function parseKeywords(text: string): string[] {
  const keywords = text.split(/[\r\n\u2028]/).map(normalizeQuery);
  return [...new Set(keywords)].filter(keyword => keyword !== '');
}

/** Returns why `newQueries` cannot be watched, in the user's words. */
export function validateNewQueries(
  newQueries: string[],
  watchedCount: number,
): string | undefined {
  const remainingCount = MAX_WATCHED_QUERIES - watchedCount;
  if (newQueries.some(query => query.length > MAX_QUERY_LENGTH)) {
    return `A keyword can have at most ${MAX_QUERY_LENGTH} characters.`;
  }
  if (newQueries.length <= remainingCount) {
    return undefined;
  }
  return remainingCount > 0
    ? `A watchlist holds ${MAX_WATCHED_QUERIES} keywords. There is room for ${remainingCount} more.`
    : `A watchlist holds ${MAX_WATCHED_QUERIES} keywords. Remove one first.`;
}

/** Groups the queries that need the same days, up to 25,000 daily rows a batch. */
export function groupIntoBatches(
  requests: { query: string; range: ReportPeriod }[],
): QueryBatch[] {
  const batches: QueryBatch[] = [];
  for (const { query, range } of requests) {
    const maxQueryCount = Math.floor(MAX_BATCH_ROW_COUNT / countDays(range));
    const openBatch = batches.find(
      batch =>
        isSamePeriod(batch.range, range) &&
        batch.queries.length < maxQueryCount,
    );
    if (openBatch) {
      openBatch.queries.push(query);
    } else {
      batches.push({ queries: [query], range });
    }
  }
  return batches;
}
