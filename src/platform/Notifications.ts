import type { PropertyRef } from '../types';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationRef {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  /** Omitted for a summary of several properties. */
  property?: PropertyRef;
}

export interface LocalNotification extends NotificationRef {
  /** Plain text, as is `body`. */
  title: string;
  body: string;
}

/** The system's notifications. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** `fireTime` is in epoch milliseconds and must be in the future. */
  scheduleNotification(
    notification: LocalNotification,
    fireTime: number,
  ): Promise<void>;
  cancelScheduledNotification(id: string): Promise<void>;
  /** Removes the matching notifications that the system is showing. */
  dismissNotifications(
    isMatch: (notification: NotificationRef) => boolean,
  ): Promise<void>;
  /** Reports presses in every app state, if it is called as the bundle loads. */
  onPress(handler: (notification: NotificationRef) => Promise<void>): void;
}
