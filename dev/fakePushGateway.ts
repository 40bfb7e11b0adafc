import type { PushGateway } from '../src/platform/PushGateway';
import { getReportingDay, shiftByDays } from '../src/services/dates/days';
import { getTrailingPeriod } from '../src/services/dates/periods';
import type { Alert, AlertSummary, LiveMessage } from '../src/types';

const REPORTING_LAG_DAYS = 3;

type AlertPayload = Pick<Alert, 'accountId' | 'siteUrl' | 'type' | 'firedAt'> &
  Partial<Alert>;

export interface FakePushGateway extends PushGateway {
  /** Undefined while the gateway is unregistered. */
  deviceSecret: string | undefined;
  emitMessage(message: LiveMessage): void;
  /** Emits an alert with sample figures for the fields that `payload` omits. */
  emitAlert(payload: AlertPayload): void;
}

function createSampleSummary(date: string, dayCount: number): AlertSummary {
  const averages = { ctr: 0.04, position: 12.4 };
  return {
    period: getTrailingPeriod(date, dayCount),
    current: {
      ...averages,
      clicks: 336 * dayCount,
      impressions: 8400 * dayCount,
    },
    weekBefore: {
      ...averages,
      clicks: 300 * dayCount,
      impressions: 7500 * dayCount,
    },
  };
}

export function createSampleAlert(payload: AlertPayload): Alert {
  const { type, siteUrl, firedAt } = payload;
  const date =
    payload.date ??
    shiftByDays(getReportingDay(Date.parse(firedAt)), -REPORTING_LAG_DAYS);
  const figuresByType = {
    drop: { traffic: { clicks: 186, averageClicks: 310, isUsual: false } },
    spike: { traffic: { clicks: 527, averageClicks: 310, isUsual: false } },
    reachedOne: {
      ranking: { query: 'rye starter', position: 1.2, previousPosition: 2.8 },
    },
    daily: { summary: createSampleSummary(date, 1) },
    weekly: { summary: createSampleSummary(date, 7) },
    proofLapsed: {},
  };
  return {
    notificationId: [type, siteUrl, firedAt].join('-'),
    date,
    isMuted: false,
    ...figuresByType[type],
    ...payload,
  };
}

/** Emits messages on demand, in addition to those of `serverGateway`. */
export function createFakePushGateway(
  serverGateway?: PushGateway,
): FakePushGateway {
  const handlers = new Set<(message: LiveMessage) => void>();
  const gateway: FakePushGateway = {
    deviceSecret: undefined,
    register(deviceSecret) {
      gateway.deviceSecret = deviceSecret;
      serverGateway?.register(deviceSecret);
    },
    unregister() {
      gateway.deviceSecret = undefined;
      serverGateway?.unregister();
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitMessage: message => handlers.forEach(handler => handler(message)),
    emitAlert(payload) {
      const alert = createSampleAlert(payload);
      const event = { id: alert.notificationId, isAcknowledged: false, alert };
      gateway.emitMessage({ type: 'alert', events: [event] });
    },
  };
  serverGateway?.onMessage(gateway.emitMessage);
  return gateway;
}
