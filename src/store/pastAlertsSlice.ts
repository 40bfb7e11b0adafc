import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';
import { zAlert } from '../api/generated/zod.gen';
import {
  type PastAlert,
  prunePastAlerts,
  sortPastAlerts,
} from '../services/alerts/pastAlerts';
import type { AlertEvent } from '../types';

export const zPastAlert = z.object({
  id: z.string(),
  alert: zAlert,
  isRead: z.boolean(),
  isDismissed: z.boolean(),
});

type PastAlertsState = Record<string, PastAlert[]>;

const initialState: PastAlertsState = {};

function listPastAlerts(lists: PastAlertsState): PastAlert[] {
  return Object.values(lists).flat();
}

function listByNotification(lists: PastAlertsState, id: string): PastAlert[] {
  return listPastAlerts(lists).filter(
    ({ alert }) => alert.notificationId === id,
  );
}

function insertPastAlerts(lists: PastAlertsState, added: PastAlert[]): void {
  for (const accountId of new Set(added.map(({ alert }) => alert.accountId))) {
    lists[accountId] = prunePastAlerts([
      ...added.filter(({ alert }) => alert.accountId === accountId),
      ...(lists[accountId] ?? []),
    ]);
  }
}

/** Holds the received alerts by account. */
export const pastAlertsSlice = createSlice({
  name: 'pastAlerts',
  initialState,
  reducers: {
    alertEventsAdded(lists, { payload: events }: PayloadAction<AlertEvent[]>) {
      const added = events.map(({ id, alert, isAcknowledged }) => ({
        id,
        alert,
        isRead: isAcknowledged || alert.isMuted,
        isDismissed: false,
      }));
      insertPastAlerts(lists, added);
    },
    pastAlertsTransferred(lists, { payload }: PayloadAction<PastAlert[]>) {
      insertPastAlerts(lists, payload);
    },
    alertOpened(lists, { payload: notificationId }: PayloadAction<string>) {
      for (const pastAlert of listByNotification(lists, notificationId)) {
        pastAlert.isRead = true;
        pastAlert.isDismissed = false;
      }
    },
    alertDismissed(lists, { payload: notificationId }: PayloadAction<string>) {
      for (const pastAlert of listByNotification(lists, notificationId)) {
        pastAlert.isRead = true;
        pastAlert.isDismissed = true;
      }
    },
    allAlertsRead(lists) {
      for (const pastAlert of listPastAlerts(lists)) {
        pastAlert.isRead = true;
      }
    },
  },
  selectors: {
    /** Those of all accounts, newest first. */
    selectPastAlerts: createSelector(
      (lists: PastAlertsState) => lists,
      lists => sortPastAlerts(listPastAlerts(lists)),
    ),
  },
});

export const {
  alertEventsAdded,
  pastAlertsTransferred,
  alertOpened,
  alertDismissed,
  allAlertsRead,
} = pastAlertsSlice.actions;
export const { selectPastAlerts } = pastAlertsSlice.selectors;
