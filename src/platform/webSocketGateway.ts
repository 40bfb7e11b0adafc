import ReconnectingWebSocket from 'partysocket/ws';
import { zLiveMessage } from '../api/generated/zod.gen';
import { parseJson } from '../services/json';
import type { LiveAuthentication, LiveMessage } from '../types';
import type { PushGateway } from './PushGateway';

const SOCKET_OPTIONS = {
  connectionTimeout: 15_000,
  minReconnectionDelay: 1_000,
  maxReconnectionDelay: 30_000,
  reconnectionDelayGrowFactor: 1.5,
};

/**
 * partysocket copies each message with the global MessageEvent. React Native
 * has Event and EventTarget, but not that class.
 */
function polyfillMessageEvent(): void {
  if ('MessageEvent' in globalThis) {
    return;
  }
  class MessageEvent extends Event {
    readonly data: unknown;

    constructor(type: string, { data }: { data: unknown }) {
      super(type);
      this.data = data;
    }
  }
  Object.assign(globalThis, { MessageEvent });
}

/** Returns null for an invalid message, such as a type of a newer server. */
function parseMessage(text: string): LiveMessage | null {
  return zLiveMessage.safeParse(parseJson(text)).data ?? null;
}

export function createWebSocketGateway(apiBaseUrl: string): PushGateway {
  polyfillMessageEvent();
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/live`;
  const handlers = new Set<(message: LiveMessage) => void>();
  let currentSocket: ReconnectingWebSocket | undefined;

  function openSocket(
    authentication: LiveAuthentication,
  ): ReconnectingWebSocket {
    const socket = new ReconnectingWebSocket(url, undefined, SOCKET_OPTIONS);
    socket.onopen = () => socket.send(JSON.stringify(authentication));
    socket.onmessage = ({ data }) => {
      const message = parseMessage(data);
      if (message !== null) {
        handlers.forEach(handler => handler(message));
      }
    };
    return socket;
  }

  return {
    register(deviceSecret) {
      currentSocket?.close();
      currentSocket = openSocket({ deviceSecret });
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister() {
      currentSocket?.close();
      currentSocket = undefined;
    },
  };
}
