import { isAnyOf, weakMapMemoize } from '@reduxjs/toolkit';
import { millisecondsInMinute } from 'date-fns/constants';
import pLimit from 'p-limit';
import { zAlertCheckResult, zAlertStatus } from '../api/generated/zod.gen';
import { toFailure } from '../services/failure';
import { accountConnected } from '../store/accountsSlice';
import { alertPreferencesChanged } from '../store/alertPreferencesSlice';
import { alertEmailsChosen, alertTypesChosen } from '../store/alertRulesSlice';
import { selectAlertSettings } from '../store/alertSelectors';
import { alertStatusReceived } from '../store/alertStatusSlice';
import { type AlertSync, alertSyncUpdated } from '../store/alertSyncSlice';
import type { AppThunk, StartListening, ThunkContext } from '../store/appStore';
import { entitlementChanged } from '../store/billingSlice';
import {
  appOpened,
  clockTicked,
  connectionRestored,
} from '../store/deviceSlice';
import { propertiesFetched } from '../store/propertiesSlice';
import { queriesPinned, queryUnpinned } from '../store/watchlistSlice';
import type { AlertSettings, AlertStatus, PropertyRef } from '../types';
import { fetchAlertEvents, receiveAlertEvents } from './alertEventRepository';
import { liveMessageReceived } from './liveRepository';
import { updateScheduledSummaries } from './notificationRepository';

/** Switching between apps does not spend Google's quota again within this time. */
const MIN_CHECK_INTERVAL_MS = 15 * millisecondsInMinute;

/** An account's requests run in order, so older settings never replace newer ones. */
const getAccountQueue = weakMapMemoize(
  (_context: ThunkContext, _accountId: string) => pLimit(1),
);

/** When to check. A property that has never been checked is checked in any case. */
type CheckCondition = 'always' | 'ifStale' | 'ifNew';

function isLastCheckStale(sync: AlertSync, currentTime: number): boolean {
  const checkAge = Math.abs(currentTime - (sync.checkedAt ?? 0));
  return sync.failure !== undefined || checkAge >= MIN_CHECK_INTERVAL_MS;
}

function applyStatus(accountId: string, status: AlertStatus): AppThunk {
  return dispatch => {
    dispatch(alertStatusReceived({ accountId, status }));
    return dispatch(updateScheduledSummaries());
  };
}

function sendSettings(
  accountId: string,
  settings: AlertSettings,
): AppThunk<Promise<AlertStatus>> {
  return async (dispatch, _getState, { apiClient }) => {
    // A request that fails may still have changed the server's settings.
    dispatch(alertSyncUpdated({ accountId, sentSettings: undefined }));
    const status = await apiClient.sendRequest(
      { accountId, method: 'PUT', path: '/alerts/settings', body: settings },
      zAlertStatus,
    );
    await dispatch(applyStatus(accountId, status));
    dispatch(
      alertSyncUpdated({
        accountId,
        sentSettings: JSON.stringify(settings),
        failure: undefined,
      }),
    );
    return status;
  };
}

function checkProperties(accountId: string): AppThunk {
  return async (
    dispatch,
    _getState,
    { apiClient, dependencies: { clock } },
  ) => {
    const { status, events } = await apiClient.sendRequest(
      { accountId, method: 'POST', path: '/alerts/check' },
      zAlertCheckResult,
    );
    await dispatch(applyStatus(accountId, status));
    dispatch(alertSyncUpdated({ accountId, checkedAt: clock.getTime() }));
    await dispatch(receiveAlertEvents(events));
  };
}

function updateServer(
  accountId: string,
  checkCondition: CheckCondition,
): AppThunk {
  return async (dispatch, getState, { dependencies: { clock } }) => {
    const state = getState();
    const settings = selectAlertSettings(state, accountId, clock.getTimeZone());
    const sync = state.alertSync[accountId] ?? {};
    const isCheckDue =
      checkCondition === 'always' ||
      (checkCondition === 'ifStale' && isLastCheckStale(sync, clock.getTime()));
    const isSent = JSON.stringify(settings) === sync.sentSettings;
    // A check repeats unchanged settings, which a server that lost the link needs.
    if (settings === undefined || (isSent && !isCheckDue)) {
      return;
    }
    const { properties } = await dispatch(sendSettings(accountId, settings));
    const needsCheck = properties.some(
      ({ lastCheckedAt }) => isCheckDue || lastCheckedAt === undefined,
    );
    if (settings.isPro && needsCheck) {
      await dispatch(checkProperties(accountId));
    }
  };
}

/**
 * Sends the account's changed settings, and checks if `checkCondition` is met.
 * Never rejects: a failure is in the alertSync slice.
 */
export function syncAlerts(
  accountId: string,
  checkCondition: CheckCondition = 'ifNew',
): AppThunk {
  return async (dispatch, getState, context) => {
    const runInOrder = getAccountQueue(context, accountId);
    try {
      await runInOrder(() => dispatch(updateServer(accountId, checkCondition)));
    } catch (error) {
      if (accountId in getState().accounts) {
        dispatch(alertSyncUpdated({ accountId, failure: toFailure(error) }));
      }
    }
  };
}

/** Delivers the alerts of an app that has no WebSocket. */
export function checkAllAlerts(): AppThunk {
  return async (dispatch, getState) => {
    await Promise.all(
      Object.keys(getState().alertRules).map(accountId =>
        dispatch(syncAlerts(accountId, 'always')),
      ),
    );
    // A failed check returns no events, but the service account may have found some.
    if (Object.values(getState().alertSync).some(sync => sync.failure)) {
      await dispatch(fetchAlertEvents());
    }
  };
}

/** Updates the property's `serviceAccountState`. */
export function verifyServiceAccount({
  accountId,
  siteUrl,
}: PropertyRef): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(syncAlerts(accountId));
    const status = await apiClient.sendRequest(
      {
        accountId,
        method: 'POST',
        path: '/alerts/service-account/verification',
        params: { siteUrl },
      },
      zAlertStatus,
    );
    await dispatch(applyStatus(accountId, status));
  };
}

export function registerAlertEffects(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(
      alertTypesChosen,
      alertEmailsChosen,
      alertPreferencesChanged,
      entitlementChanged,
      propertiesFetched,
      queriesPinned,
      queryUnpinned,
    ),
    effect(_action, { dispatch, getState }) {
      Object.keys(getState().alertRules).forEach(id =>
        dispatch(syncAlerts(id)),
      );
    },
  });

  // Retries unsent settings, and sends a new time zone.
  startListening({
    actionCreator: clockTicked,
    effect(_action, { dispatch, getState }) {
      Object.keys(getState().alertSync).forEach(id => dispatch(syncAlerts(id)));
    },
  });

  startListening({
    matcher: isAnyOf(appOpened, connectionRestored, accountConnected),
    effect(_action, { dispatch, getState }) {
      Object.keys(getState().alertRules).forEach(id =>
        dispatch(syncAlerts(id, 'ifStale')),
      );
    },
  });

  startListening({
    actionCreator: liveMessageReceived,
    effect({ payload: { type, events, accountId } }, { dispatch }) {
      if (type === 'alert' && events !== undefined) {
        dispatch(receiveAlertEvents(events));
      } else if (type === 'checkRequested' && accountId !== undefined) {
        dispatch(syncAlerts(accountId, 'ifStale'));
      }
    },
  });
}
