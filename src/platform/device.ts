import type { Unsubscribe } from '../types';

export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  getTime(): number;
}

export interface NetworkStatus {
  /** Calls `listener` with the current status, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Haptics {
  playSelectionTick(): void;
}

export interface SplashScreen {
  hide(): void;
}
