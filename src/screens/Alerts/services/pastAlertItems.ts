import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { createAlertPropertyNames } from '../../../services/alerts/alertNotifications';
import type { PastAlert } from '../../../services/alerts/pastAlerts';
import type { Property } from '../../../types';

export interface PastAlertItem extends PastAlert {
  /** Undefined for a lapsed proof, which concerns all properties. */
  propertyName: string | undefined;
  /** Epoch milliseconds. */
  fireTime: number;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** `pastAlerts` must be sorted. Days are those of the phone's time zone. */
export function createPastAlertItems(
  pastAlerts: PastAlert[],
  properties: Property[],
): PastAlertItem[] {
  const alerts = pastAlerts.map(({ alert }) => alert);
  const names = createAlertPropertyNames(alerts, properties);

  function isOnDay(index: number, time: number): boolean {
    const alert = alerts[index];
    return alert !== undefined && isSameDay(Date.parse(alert.firedAt), time);
  }

  return pastAlerts.map((pastAlert, index) => {
    const { type, siteUrl, firedAt } = pastAlert.alert;
    const fireTime = Date.parse(firedAt);
    return {
      ...pastAlert,
      propertyName: type === 'proofLapsed' ? undefined : names.get(siteUrl),
      fireTime,
      isFirstOfDay: !isOnDay(index - 1, fireTime),
      isLastOfDay: !isOnDay(index + 1, fireTime),
    };
  });
}

/** Returns undefined for any day but today and yesterday. */
export function getRelativeDayName(
  time: number,
  currentTime: number,
): string | undefined {
  return ['Today', 'Yesterday'][differenceInCalendarDays(currentTime, time)];
}
