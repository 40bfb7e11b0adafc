import { z } from 'zod';

export const MAX_WATCHED_QUERIES = 500;
/** The server's limit for a query whose history it reads. */
export const MAX_QUERY_LENGTH = 1000;

/** Zero-width spaces and bidirectional marks, which copied text carries. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export const zWatchItem = z.object({
  /** Spelled as Google reports it. */
  query: z.string(),
  createdAt: z.number(),
});

export type WatchItem = z.infer<typeof zWatchItem>;

/** Spells `text` as Google reports queries: in lower case, with single spaces. */
export function normalizeQuery(text: string): string {
  return text
    .normalize()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Reads one keyword a line, without blank lines and duplicates. */
export function parseKeywords(text: string): string[] {
  const keywords = text.split(/[\r\n\u2028]/).map(normalizeQuery);
  return [...new Set(keywords)].filter(keyword => keyword !== '');
}
