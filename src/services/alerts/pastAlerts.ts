import { millisecondsInDay } from 'date-fns/constants';
import type { Alert, AlertEvent } from '../../types';

/** Applies to summaries and other alerts separately, so neither displaces the other. */
const MAX_EVENT_COUNT = 250;
const RECENT_AGE_MS = 3 * millisecondsInDay;

export interface PastAlert {
  /** The id of the server's event. */
  id: string;
  alert: Alert;
  isRead: boolean;
  /** The user closed its card on the Dashboard. */
  isDismissed: boolean;
}

/** Sorts newest first. The days that one check catches up on share a firedAt. */
export function sortPastAlerts(pastAlerts: PastAlert[]): PastAlert[] {
  return [...pastAlerts].sort(
    ({ alert: first }, { alert: second }) =>
      Date.parse(second.firedAt) - Date.parse(first.firedAt) ||
      Date.parse(second.date) - Date.parse(first.date),
  );
}

export function prunePastAlerts(pastAlerts: PastAlert[]): PastAlert[] {
  const summaries = pastAlerts.filter(({ alert }) => alert.summary);
  const others = pastAlerts.filter(({ alert }) => !alert.summary);
  return [summaries, others].flatMap(group =>
    sortPastAlerts(group).slice(0, MAX_EVENT_COUNT),
  );
}

function getAlertKey({ notificationId, siteUrl }: Alert): string {
  return `${notificationId} ${siteUrl}`;
}

/** A server that has lost an event stores its alert again under a new id. */
export function findUnlistedEvents(
  events: AlertEvent[],
  pastAlerts: PastAlert[],
): AlertEvent[] {
  const listedIds = new Set(pastAlerts.map(({ id }) => id));
  const listedKeys = new Set(pastAlerts.map(({ alert }) => getAlertKey(alert)));
  return events.filter(
    ({ id, alert }) =>
      !listedIds.has(id) && !listedKeys.has(getAlertKey(alert)),
  );
}

interface DashboardContext {
  siteUrl: string;
  currentTime: number;
  openedNotificationId: string | undefined;
}

/**
 * Returns the drop or spike that opened the Dashboard, or else the latest
 * recent one that is not muted. `pastAlerts` must be sorted.
 */
export function findDashboardAlert(
  pastAlerts: PastAlert[],
  { siteUrl, currentTime, openedNotificationId }: DashboardContext,
): PastAlert | undefined {
  const candidates = pastAlerts.filter(
    ({ alert }) => alert.siteUrl === siteUrl && alert.traffic,
  );
  const result =
    candidates.find(
      ({ alert }) => alert.notificationId === openedNotificationId,
    ) ??
    candidates.find(
      ({ alert }) =>
        !alert.isMuted &&
        currentTime - Date.parse(alert.firedAt) < RECENT_AGE_MS,
    );
  return result?.isDismissed ? undefined : result;
}
