import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';
import { zSpeedRun } from '../api/generated/zod.gen';
import { createAccountKey } from '../services/account';
import type { SpeedRun, SpeedRunRef, StoredSpeedRun } from '../types';

export const zStoredSpeedRun = zSpeedRun.extend({
  accountId: z.string(),
  startedAt: z.number(),
});

type SpeedRuns = Record<string, StoredSpeedRun>;

const initialState: SpeedRuns = {};

function createRunKey({ accountId, id }: SpeedRunRef): string {
  return createAccountKey(accountId, id);
}

export const speedRunsSlice = createSlice({
  name: 'speedRuns',
  initialState,
  reducers: {
    /** Keeps a stored run, which the server returns again while it is running. */
    speedRunAdded(runs, { payload: run }: PayloadAction<StoredSpeedRun>) {
      runs[createRunKey(run)] ??= run;
    },
    /** Ignores a run that was deleted or has already finished. */
    speedRunFinished(
      runs,
      { payload }: PayloadAction<SpeedRunRef & Partial<SpeedRun>>,
    ) {
      const run = runs[createRunKey(payload)];
      if (run?.status === 'running') {
        Object.assign(run, payload);
      }
    },
    speedRunDeleted(runs, { payload }: PayloadAction<SpeedRunRef>) {
      delete runs[createRunKey(payload)];
    },
  },
  selectors: {
    /** The runs of all accounts, newest first. */
    selectSpeedRuns: createSelector([(runs: SpeedRuns) => runs], runs =>
      Object.values(runs).sort(
        (first, second) => second.startedAt - first.startedAt,
      ),
    ),
  },
});

export const { speedRunAdded, speedRunFinished, speedRunDeleted } =
  speedRunsSlice.actions;
export const { selectSpeedRuns } = speedRunsSlice.selectors;
