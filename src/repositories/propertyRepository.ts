import { millisecondsInHour } from 'date-fns/constants';
import { baseApi } from '../api/baseApi';
import { zPropertyList } from '../api/generated/zod.gen';
import type { AppThunk, StartListening } from '../store/appStore';
import { appOpened } from '../store/deviceSlice';
import { propertiesFetched } from '../store/propertiesSlice';
import type { AccountArgs } from './cacheRepository';
import { runQueryThunk } from './queryThunk';

function fetchProperties(accountId: string): AppThunk<Promise<null>> {
  return async (dispatch, _getState, { apiClient, dependencies }) => {
    const list = await apiClient.sendRequest(
      { accountId, path: '/properties' },
      zPropertyList,
    );
    dispatch(
      propertiesFetched({
        ...list,
        accountId,
        fetchedAt: dependencies.clock.getTime(),
      }),
    );
    return null;
  };
}

export const propertyRepository = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Updates the properties slice. */
    refreshProperties: build.query<null, AccountArgs>({
      queryFn: ({ accountId }, { dispatch }) =>
        runQueryThunk(dispatch, fetchProperties(accountId)),
    }),
  }),
});

export const { useRefreshPropertiesQuery } = propertyRepository;

/** Keeps permission levels current for a user who never opens the property list. */
export function registerPropertyEffects(startListening: StartListening): void {
  startListening({
    actionCreator: appOpened,
    async effect(_action, { dispatch, getState }) {
      const { properties, device } = getState();
      const staleLists = Object.entries(properties).filter(
        ([, { fetchedAt }]) =>
          device.currentTime - fetchedAt >= millisecondsInHour,
      );
      await Promise.allSettled(
        staleLists.map(([accountId]) => dispatch(fetchProperties(accountId))),
      );
    },
  });
}
