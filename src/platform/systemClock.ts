import type { Clock } from './device';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
