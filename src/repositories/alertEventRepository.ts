import { z } from 'zod';
import { zAlertEventList } from '../api/generated/zod.gen';
import type { NotificationRef } from '../platform/Notifications';
import { findUnlistedEvents } from '../services/alerts/pastAlerts';
import { selectPropertyToOpen } from '../store/alertSelectors';
import type { AppThunk } from '../store/appStore';
import { propertyListRequested } from '../store/navigationSlice';
import {
  alertEventsAdded,
  alertOpened,
  selectPastAlerts,
} from '../store/pastAlertsSlice';
import { propertyActivated } from '../store/settingsSlice';
import type { AlertAcknowledgement, AlertEvent } from '../types';
import { showAlerts } from './notificationRepository';

function acknowledgeEvents(events: AlertEvent[]): AppThunk {
  return async (_dispatch, _getState, { apiClient }) => {
    if (events.length > 0) {
      const body: AlertAcknowledgement = {
        eventIds: events.map(({ id }) => id),
      };
      await apiClient.sendRequest(
        { method: 'POST', path: '/alerts/acknowledgements', body },
        z.null(),
      );
    }
  };
}

function addPastAlerts(events: AlertEvent[]): AppThunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    const newEvents = findUnlistedEvents(events, selectPastAlerts(state));
    dispatch(alertEventsAdded(newEvents));

    // A scheduled summary that opens the app is pressed before its event arrives.
    const openedEvent = newEvents.find(
      ({ alert }) =>
        alert.notificationId === state.navigation.openedNotificationId,
    );
    if (openedEvent !== undefined) {
      dispatch(alertOpened(openedEvent.alert.notificationId));
    }
  };
}

/**
 * Shows, lists and acknowledges the events of connected accounts. Never
 * rejects: the server repeats an event whose acknowledgement failed.
 */
export function receiveAlertEvents(allEvents: AlertEvent[]): AppThunk {
  return async (dispatch, getState) => {
    const { accounts } = getState();
    const events = allEvents.filter(({ alert }) => alert.accountId in accounts);
    const pendingEvents = events.filter(event => !event.isAcknowledged);

    // No await separates these, because a check and the WebSocket deliver the same event.
    const showing = dispatch(
      showAlerts(pendingEvents.map(({ alert }) => alert)),
    );
    dispatch(addPastAlerts(events));

    await Promise.allSettled([
      showing,
      dispatch(acknowledgeEvents(pendingEvents)),
    ]);
  };
}

export function fetchAlertEvents(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const { events } = await apiClient.sendRequest(
      { path: '/alerts/events' },
      zAlertEventList,
    );
    await dispatch(receiveAlertEvents(events));
  };
}

/**
 * Opens the alert's Dashboard. A summary of several properties opens the
 * property list, as does an alert whose property no account has any more.
 */
export function openAlert(notification: NotificationRef): AppThunk {
  return async (dispatch, getState) => {
    const property =
      notification.property &&
      selectPropertyToOpen(getState(), notification.property);
    dispatch(property ? propertyActivated(property) : propertyListRequested());
    dispatch(alertOpened(notification.id));
  };
}
