import { millisecondsInWeek } from 'date-fns/constants';
import { SEARCH_TYPES } from '../services/searchTypes';
import type { AppThunk, StartListening } from '../store/appStore';
import { appOpened } from '../store/deviceSlice';
import { type HistoryRef, selectStoredHistory } from '../store/historySlice';
import { selectAllProperties } from '../store/propertiesSlice';
import type { RootState } from '../store/slices';
import {
  selectWatchHistories,
  selectWatchHistory,
} from '../store/watchHistorySlice';
import { selectWatchItems } from '../store/watchlistSlice';
import { refreshHistory } from './historyRepository';
import { watchlistRepository } from './watchlistRepository';

const MAX_AGE_MS = millisecondsInWeek;

/** Lists Web for each property, and each other search type that has histories. */
function listArchivedRefs(state: RootState): HistoryRef[] {
  return selectAllProperties(state)
    .flatMap(({ accountId, siteUrl }) =>
      SEARCH_TYPES.map(searchType => ({ accountId, siteUrl, searchType })),
    )
    .filter(
      ref =>
        ref.searchType === 'web' || selectWatchHistories(state, ref).length > 0,
    );
}

function archiveDueQueries(ref: HistoryRef): AppThunk {
  return async (dispatch, getState, { dependencies: { clock } }) => {
    const queries = selectWatchItems(getState(), ref)
      .map(item => item.query)
      .filter(query => {
        const stored = selectWatchHistory(getState(), ref, query);
        return !stored || clock.getTime() - stored.fetchedAt >= MAX_AGE_MS;
      });
    if (queries.length === 0) {
      return;
    }
    const failure = await dispatch(refreshHistory(ref));
    const history = selectStoredHistory(getState(), ref)?.history;
    if (failure || history === undefined) {
      return;
    }
    await dispatch(
      watchlistRepository.endpoints.updateWatchHistories.initiate(
        { ...ref, queries, latestFinalDate: history.latestFinalDate },
        { subscribe: false, forceRefetch: true },
      ),
    );
  };
}

/**
 * Stores the days of every watched query before Google drops them, on any tier
 * and whether or not its watchlist is shown. Never rejects.
 */
export function archiveWatchHistories(): AppThunk {
  return async (dispatch, getState) => {
    for (const ref of listArchivedRefs(getState())) {
      await dispatch(archiveDueQueries(ref));
    }
  };
}

export function registerWatchArchiveEffects(
  startListening: StartListening,
): void {
  startListening({
    actionCreator: appOpened,
    effect: (_action, { dispatch }) => dispatch(archiveWatchHistories()),
  });
}
