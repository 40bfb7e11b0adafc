import type { Clock, NetworkStatus } from '../../src/platform/device';

export interface FakeClock extends Clock {
  advance(milliseconds: number): void;
}

export interface FakeNetwork extends NetworkStatus {
  isOnline: boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeClock(startTime = '2027-01-09T17:00:00Z'): FakeClock {
  let time = Date.parse(startTime);
  return {
    getTime: () => time,
    getTimeZone: () => 'America/New_York',
    advance(milliseconds) {
      time += milliseconds;
    },
  };
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  const network: FakeNetwork = {
    isOnline: true,
    setOnline(isOnline) {
      network.isOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
    subscribeToStatus(listener) {
      listeners.add(listener);
      listener(network.isOnline);
      return () => listeners.delete(listener);
    },
  };
  return network;
}
