import type { LocalNotification } from '../../platform/Notifications';
import type { Alert, Property } from '../../types';
import { createPropertyNames } from '../property';
import {
  describeAlert,
  formatSummaryMetric,
  formatSummaryPeriod,
} from './alertText';

const MAX_SUMMARY_LINE_COUNT = 4;

export interface AlertNotification {
  notification: LocalNotification;
  /** Epoch milliseconds. */
  fireTime: number;
}

interface TextContext {
  locale: string;
  /** From `createAlertPropertyNames`. */
  names: Map<string, string>;
}

/** Maps each siteUrl to its name, also for a property that is no longer listed. */
export function createAlertPropertyNames(
  alerts: Alert[],
  properties: Property[],
): Map<string, string> {
  const siteUrls = [...properties, ...alerts].map(({ siteUrl }) => siteUrl);
  return createPropertyNames([...new Set(siteUrls)]);
}

/** Lists the properties with the most clicks. A line names its days if they differ from `titleDate`. */
function formatSummaryLines(
  alerts: Alert[],
  titleDate: string,
  { locale, names }: TextContext,
): string {
  const lines = alerts
    .flatMap(({ summary, ...alert }) => (summary ? { ...alert, summary } : []))
    .sort(
      (first, second) =>
        second.summary.current.clicks - first.summary.current.clicks,
    )
    .slice(0, MAX_SUMMARY_LINE_COUNT)
    .map(({ siteUrl, date, summary }) => {
      const clicks = formatSummaryMetric(summary, 'clicks', locale);
      const days =
        date === titleDate ? '' : ` · ${formatSummaryPeriod(summary, locale)}`;
      return `${names.get(siteUrl)}: ${clicks}${days}`;
    });
  const omittedCount = alerts.length - lines.length;
  return (
    lines.join('\n') + (omittedCount > 0 ? `\nand ${omittedCount} more` : '')
  );
}

function createNotification(
  latestAlert: Alert,
  group: Alert[],
  context: TextContext,
): LocalNotification {
  const { notificationId: id, accountId, siteUrl, date } = latestAlert;
  const { title, detail } = describeAlert(latestAlert, context.locale);
  const property = { accountId, siteUrl };
  if (latestAlert.type === 'proofLapsed') {
    // This alert covers all properties, so the body names none.
    return { id, title, body: detail, property };
  }
  if (group.length > 1) {
    return { id, title, body: formatSummaryLines(group, date, context) };
  }
  const body = `${context.names.get(siteUrl)}: ${detail}`;
  return { id, title, body, property };
}

/** Returns one notification for each notificationId, oldest day first. */
export function createAlertNotifications(
  alerts: Alert[],
  properties: Property[],
  locale: string,
): AlertNotification[] {
  const names = createAlertPropertyNames(alerts, properties);
  const latestAlerts = new Map(
    [...alerts]
      .sort((first, second) => Date.parse(first.date) - Date.parse(second.date))
      .map(alert => [alert.notificationId, alert]),
  );
  return [...latestAlerts].map(([id, latestAlert]) => ({
    notification: createNotification(
      latestAlert,
      alerts.filter(alert => alert.notificationId === id),
      { locale, names },
    ),
    fireTime: Date.parse(latestAlert.firedAt),
  }));
}

/** A phone that was off for days gets several summaries of one type at once. */
export function isSupersededSummary(alert: Alert, alerts: Alert[]): boolean {
  return (
    alert.summary !== undefined &&
    alerts.some(
      ({ type, firedAt }) =>
        type === alert.type && Date.parse(firedAt) > Date.parse(alert.firedAt),
    )
  );
}
