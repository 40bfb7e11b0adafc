import { isAnyOf, weakMapMemoize } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { baseApi } from '../api/baseApi';
import type { NotificationPermission } from '../platform/Notifications';
import {
  createAlertNotifications,
  isSupersededSummary,
} from '../services/alerts/alertNotifications';
import { accountRemoved } from '../store/accountsSlice';
import { alertTypesChosen } from '../store/alertRulesSlice';
import {
  selectReceivedNotificationIds,
  selectUpcomingSummaries,
} from '../store/alertSelectors';
import type { AppThunk, StartListening, ThunkContext } from '../store/appStore';
import { entitlementChanged } from '../store/billingSlice';
import { alertEventsAdded, selectPastAlerts } from '../store/pastAlertsSlice';
import { selectAllProperties } from '../store/propertiesSlice';
import { summaryScheduled } from '../store/scheduledSummariesSlice';
import type { Alert } from '../types';
import { runQueryThunk } from './queryThunk';

/** Updates run in order, so a cancellation cannot precede the scheduling that it undoes. */
const getScheduleQueue = weakMapMemoize((_context: ThunkContext) => pLimit(1));

/** Shows those of `alerts` that are not muted, superseded, cancelled or already shown. */
export function showAlerts(alerts: Alert[]): AppThunk {
  return async (_dispatch, getState, { dependencies }) => {
    const { clock, locale, notifications } = dependencies;
    const state = getState();
    const receivedIds = selectReceivedNotificationIds(state);
    const knownAlerts = [
      ...alerts,
      ...selectPastAlerts(state).map(({ alert }) => alert),
    ];

    function isHandled({ notificationId }: Alert): boolean {
      const fireTime = state.scheduledSummaries[notificationId] ?? Infinity;
      return receivedIds.has(notificationId) || fireTime <= clock.getTime();
    }

    const dueAlerts = alerts.filter(
      alert =>
        !alert.isMuted &&
        !isHandled(alert) &&
        !isSupersededSummary(alert, knownAlerts),
    );
    await Promise.all(
      createAlertNotifications(
        dueAlerts,
        selectAllProperties(state),
        locale,
      ).map(({ notification }) => notifications.showNotification(notification)),
    );
  };
}

function replaceScheduledSummaries(): AppThunk {
  return async (dispatch, getState, { dependencies }) => {
    const { clock, locale, notifications } = dependencies;
    const state = getState();
    const time = clock.getTime();
    const upcoming = createAlertNotifications(
      selectUpcomingSummaries(state, time),
      selectAllProperties(state),
      locale,
    );
    const upcomingIds = upcoming.map(({ notification }) => notification.id);
    const obsoleteIds = Object.entries(state.scheduledSummaries)
      .filter(([id, fireTime]) => fireTime > time && !upcomingIds.includes(id))
      .map(([id]) => id);

    await Promise.allSettled([
      ...obsoleteIds.map(id => notifications.cancelScheduledNotification(id)),
      ...upcoming.map(async ({ notification, fireTime }) => {
        await notifications.scheduleNotification(notification, fireTime);
        dispatch(summaryScheduled({ id: notification.id, fireTime }));
      }),
    ]);
  };
}

/** Never rejects: a summary that the system refuses is shown when its event arrives. */
export function updateScheduledSummaries(): AppThunk {
  return (dispatch, _getState, context) =>
    getScheduleQueue(context)(() => dispatch(replaceScheduledSummaries()));
}

function readPermission(): AppThunk<Promise<NotificationPermission>> {
  return (_dispatch, _getState, { dependencies }) =>
    dependencies.notifications.getPermission();
}

const notificationRepository = baseApi.injectEndpoints({
  endpoints: build => ({
    getNotificationPermission: build.query<NotificationPermission, void>({
      queryFn: (_args, { dispatch }) =>
        runQueryThunk(dispatch, readPermission()),
    }),
  }),
});

export const { useGetNotificationPermissionQuery } = notificationRepository;

/** Applies changes on this phone to the summaries without waiting for the server. */
export function registerNotificationEffects(
  startListening: StartListening,
): void {
  startListening({
    matcher: isAnyOf(
      accountRemoved,
      alertEventsAdded,
      alertTypesChosen,
      entitlementChanged,
      // iOS refuses to schedule until the permission is granted.
      notificationRepository.endpoints.getNotificationPermission.matchFulfilled,
    ),
    effect: (_action, { dispatch }) => dispatch(updateScheduledSummaries()),
  });
}
