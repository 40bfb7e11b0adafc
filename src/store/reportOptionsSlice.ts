import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { zSearchType } from '../api/generated/zod.gen';
import {
  DEFAULT_PERIOD_CHOICE,
  type PeriodChoice,
  zFixedPeriod,
  zPeriodChoice,
} from '../services/dates/periodChoice';
import { isSamePeriod } from '../services/dates/periods';
import type { SearchType } from '../types';

const MAX_RECENT_PERIODS = 5;

export const zReportOptions = z.object({
  periodChoice: zPeriodChoice,
  /** Custom ranges, newest first. */
  recentPeriods: z.array(zFixedPeriod),
  searchType: zSearchType,
});

export type ReportOptions = z.infer<typeof zReportOptions>;

const initialState: ReportOptions = {
  periodChoice: DEFAULT_PERIOD_CHOICE,
  recentPeriods: [],
  searchType: 'web',
};

/** The choices that all tabs and properties share. */
export const reportOptionsSlice = createSlice({
  name: 'reportOptions',
  initialState,
  reducers: {
    periodChosen(options, { payload: choice }: PayloadAction<PeriodChoice>) {
      const { base } = choice;
      options.periodChoice = choice;
      if (typeof base !== 'string') {
        options.recentPeriods = [
          base,
          ...options.recentPeriods.filter(
            period => !isSamePeriod(period, base),
          ),
        ].slice(0, MAX_RECENT_PERIODS);
      }
    },
    searchTypeChosen(options, { payload }: PayloadAction<SearchType>) {
      options.searchType = payload;
    },
  },
});

export const { periodChosen, searchTypeChosen } = reportOptionsSlice.actions;
