import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { zSpeedRun } from '../api/generated/zod.gen';
import { toFailure } from '../services/failure';
import { accountConnected } from '../store/accountsSlice';
import type { AppThunk, StartListening } from '../store/appStore';
import { appOpened, connectionRestored } from '../store/deviceSlice';
import {
  selectSpeedRuns,
  speedRunAdded,
  speedRunFinished,
} from '../store/speedRunsSlice';
import type { SpeedRunRef, SpeedRunRequest } from '../types';
import { liveMessageReceived } from './liveRepository';
import { runQueryThunk } from './queryThunk';

/** Adds the running run to the history, and resolves to its id. */
export function startSpeedRun(
  accountId: string,
  { url, strategy }: SpeedRunRequest,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { apiClient, dependencies }) => {
    const startedAt = dependencies.clock.getTime();
    const run = await apiClient.sendRequest(
      { accountId, method: 'POST', path: '/speed', body: { url, strategy } },
      zSpeedRun,
    );
    dispatch(speedRunAdded({ ...run, accountId, startedAt }));
    return run.id;
  };
}

function fetchOutcome({ accountId, id }: SpeedRunRef): AppThunk<Promise<null>> {
  return async (dispatch, _getState, { apiClient }) => {
    try {
      const run = await apiClient.sendRequest(
        { accountId, path: `/speed/${encodeURIComponent(id)}` },
        zSpeedRun,
      );
      if (run.status !== 'running') {
        dispatch(speedRunFinished({ ...run, accountId }));
      }
    } catch (error) {
      if (toFailure(error).code !== 'not_found') {
        throw error;
      }
      dispatch(speedRunFinished({ accountId, id, status: 'failed' }));
    }
    return null;
  };
}

export const { useUpdateSpeedRunQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Updates the speedRuns slice. */
    updateSpeedRun: build.query<null, SpeedRunRef>({
      queryFn: (ref, { dispatch }) =>
        runQueryThunk(dispatch, fetchOutcome(ref)),
    }),
  }),
});

// A run's live message can arrive before the reply that adds the run.
const isCatchUpAction = isAnyOf(
  speedRunAdded,
  appOpened,
  connectionRestored,
  accountConnected,
);

function mayHaveNewOutcome(action: UnknownAction): boolean {
  return liveMessageReceived.match(action)
    ? ['speedRun', 'ready'].includes(action.payload.type)
    : isCatchUpAction(action);
}

/** Collects the outcomes of running runs, whichever screen is open. */
export function registerSpeedEffects(startListening: StartListening): void {
  startListening({
    predicate: mayHaveNewOutcome,
    async effect(_action, { dispatch, getState }) {
      await Promise.allSettled(
        selectSpeedRuns(getState())
          .filter(run => run.status === 'running')
          .map(run => dispatch(fetchOutcome(run))),
      );
    },
  });
}
