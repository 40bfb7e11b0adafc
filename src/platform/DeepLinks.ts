import type { Unsubscribe } from '../types';

export interface DeepLinks {
  /** Calls `listener` with the URL that launched the app, if any, then with each later one. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}
