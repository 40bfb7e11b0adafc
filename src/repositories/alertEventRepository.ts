import { z } from 'zod';
import { zAlertEventList } from '../api/generated/zod.gen';
import type { NotificationRef } from '../platform/Notifications';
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
      await apiClient.send(
        { method: 'POST', path: '/alerts/acknowledgements', body },
        z.null(),
      );
    }
  };
}

/**
 * Shows, lists and acknowledges the events of connected accounts. Never
 * rejects: the server repeats an event whose acknowledgement failed.
 */
export function receiveAlertEvents(allEvents: AlertEvent[]): AppThunk {
  return async (dispatch, getState) => {
    const state = getState();
    const listedIds = new Set(selectPastAlerts(state).map(({ id }) => id));
    const events = allEvents.filter(
      ({ alert }) => alert.accountId in state.accounts,
    );
    const pendingEvents = events.filter(event => !event.isAcknowledged);

    // No await separates these, because a check and the WebSocket deliver the same event.
    const showing = dispatch(
      showAlerts(pendingEvents.map(({ alert }) => alert)),
    );
    dispatch(alertEventsAdded(events.filter(({ id }) => !listedIds.has(id))));

    await Promise.allSettled([
      showing,
      dispatch(acknowledgeEvents(pendingEvents)),
    ]);
  };
}

export function fetchAlertEvents(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const { events } = await apiClient.send(
      { path: '/alerts/events' },
      zAlertEventList,
    );
    await dispatch(receiveAlertEvents(events));
  };
}

/** Opens the alert's Dashboard, or the property list for a summary of several. */
export function openAlert({ id, property }: NotificationRef): AppThunk {
  return async (dispatch, getState) => {
    if (property === undefined) {
      dispatch(propertyListRequested());
    } else if (property.accountId in getState().accounts) {
      dispatch(propertyActivated(property));
    }
    dispatch(alertOpened(id));
  };
}
