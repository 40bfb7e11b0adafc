import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createAccountKey } from '../services/account';
import type { PageCheck, SitemapRef } from '../services/pageCheck';

const initialState: Record<string, PageCheck> = {};

/** An index and its children share a key, so no page is inspected twice at once. */
export function createPageCheckKey(sitemap: SitemapRef): string {
  return createAccountKey(sitemap.accountId, sitemap.siteUrl, sitemap.path);
}

function storeCheck(
  checks: typeof initialState,
  { payload: check }: PayloadAction<PageCheck>,
): void {
  checks[createPageCheckKey(check.sitemap)] = check;
}

export const pageChecksSlice = createSlice({
  name: 'pageChecks',
  initialState,
  reducers: {
    pageCheckStarted: storeCheck,
    pageCheckUpdated: storeCheck,
    pageCheckEnded(checks, { payload: sitemap }: PayloadAction<SitemapRef>) {
      delete checks[createPageCheckKey(sitemap)];
    },
  },
  selectors: {
    /** For an index or its child, this may be the check of another of its files. */
    selectPageCheck: (checks, sitemap: SitemapRef) =>
      checks[createPageCheckKey(sitemap)],
  },
});

export const { pageCheckStarted, pageCheckUpdated, pageCheckEnded } =
  pageChecksSlice.actions;
export const { selectPageCheck } = pageChecksSlice.selectors;
