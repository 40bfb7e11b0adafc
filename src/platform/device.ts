import type { Unsubscribe } from '../types';

export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  getTime(): number;
  /** Returns the IANA name of the phone's current time zone. */
  getTimeZone(): string;
}

export interface NetworkStatus {
  /** Calls `listener` with the current status, then on every change. */
  subscribeToStatus(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Haptics {
  playSelectionTick(): void;
}

export interface SplashScreen {
  hideSplash(): void;
}

export interface BackgroundTask {
  /**
   * Has the system run `handler` about every six hours, also while the app is
   * closed. Must be called as the bundle loads.
   */
  registerHandler(handler: () => Promise<void>): void;
}
