import type { LiveMessage, Unsubscribe } from '../types';

/** Delivers the server's messages to a running app. */
export interface PushGateway {
  /**
   * Connects as the device that `deviceSecret` identifies, in place of any
   * earlier connection. Each new connection begins with a `ready` message.
   */
  register(deviceSecret: string): void;
  onMessage(handler: (message: LiveMessage) => void): Unsubscribe;
  unregister(): void;
}
