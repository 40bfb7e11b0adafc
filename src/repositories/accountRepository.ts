import { isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';
import { RENEW_LINK_REQUEST } from '../api/apiClient';
import { baseApi } from '../api/baseApi';
import { isKeyOfAccount } from '../services/account';
import { FailureError } from '../services/failure';
import {
  accountRemoved,
  reconnectRequired,
  selectAccounts,
} from '../store/accountsSlice';
import type { AppThunk, StartListening, ThunkContext } from '../store/appStore';
import { appOpened, connectionRestored } from '../store/deviceSlice';
import { removalCompleted } from '../store/pendingRemovalsSlice';
import { isRecordOfAccount } from '../store/recordKeys';

async function deleteLocalData(
  { credentials, dependencies, responseCache, userRecords }: ThunkContext,
  accountId: string,
): Promise<void> {
  const recordKeys = await userRecords.listKeys();
  await Promise.all([
    credentials.removeTokens(accountId),
    responseCache.removeEntries(key => isKeyOfAccount(key, accountId)),
    dependencies.sharing.deleteSharedFiles(),
    // A summary has no property, and may name those of any account.
    dependencies.notifications.dismissNotifications(
      ({ property }) =>
        property === undefined || property.accountId === accountId,
    ),
    // These include unreadable records, which the store does not hold.
    ...recordKeys
      .filter(key => isRecordOfAccount(key, accountId))
      .map(userRecords.removeRecord),
  ]);
}

async function deleteDeviceLink(
  { apiClient, credentials }: ThunkContext,
  accountId: string,
): Promise<void> {
  // A phone restored from a backup has no secret, and therefore no link.
  if ((await credentials.readDeviceSecret()) !== null) {
    await apiClient.sendRequest(
      {
        method: 'DELETE',
        path: `/device/links/${encodeURIComponent(accountId)}`,
      },
      z.null(),
    );
  }
}

/** Ends the account's grant at Google, which signs it out on every device. */
export function revokeAccess(accountId: string): AppThunk {
  return async (dispatch, _getState, { apiClient, credentials }) => {
    const tokens = await credentials.readTokens(accountId);
    if (tokens === null) {
      dispatch(reconnectRequired(accountId));
      throw new FailureError(
        'reconnect_required',
        `account ${accountId} has no token to revoke`,
      );
    }
    const body = { refreshToken: tokens.refreshToken };
    await apiClient.sendRequest(
      { method: 'POST', path: '/auth/revoke', body },
      z.null(),
    );
  };
}

/**
 * Disconnects the account at once, then deletes its data here and on the
 * server. Never rejects: a failed deletion stays pending and is retried.
 */
export function removeAccount(accountId: string): AppThunk {
  return async (dispatch, _getState, context) => {
    dispatch(accountRemoved(accountId));
    const results = await Promise.allSettled([
      deleteLocalData(context, accountId),
      deleteDeviceLink(context, accountId),
    ]);
    if (results.every(result => result.status === 'fulfilled')) {
      dispatch(removalCompleted(accountId));
    }
  };
}

export function retryPendingRemovals(): AppThunk {
  return async (dispatch, getState) => {
    await Promise.all(
      getState().pendingRemovals.map(id => dispatch(removeAccount(id))),
    );
  };
}

/** Never rejects: the next opening tries again. */
function renewDeviceLink(accountId: string): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    await apiClient
      .sendRequest({ ...RENEW_LINK_REQUEST, accountId }, z.null())
      .catch(() => undefined);
    // A renewal that the server handles after a removal creates the link again.
    if (!(accountId in getState().accounts)) {
      await dispatch(removeAccount(accountId));
    }
  };
}

export function registerAccountEffects(startListening: StartListening): void {
  startListening({
    actionCreator: accountRemoved,
    effect({ payload: accountId }, { dispatch, getOriginalState }) {
      if (accountId in getOriginalState().accounts) {
        dispatch(baseApi.util.resetApiState());
      }
    },
  });

  startListening({
    matcher: isAnyOf(appOpened, connectionRestored),
    effect: (_action, { dispatch }) => dispatch(retryPendingRemovals()),
  });

  startListening({
    actionCreator: appOpened,
    effect(_action, { dispatch, getState }) {
      selectAccounts(getState()).forEach(({ id }) =>
        dispatch(renewDeviceLink(id)),
      );
    },
  });
}
