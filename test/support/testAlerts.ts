import { createSampleAlert } from '../../dev/fakePushGateway';
import { syncAlerts } from '../../src/repositories/alertRepository';
import type { RuleType } from '../../src/services/alerts/alertRules';
import { alertTypesChosen } from '../../src/store/alertRulesSlice';
import type {
  Alert,
  AlertEvent,
  AlertSettings,
  AlertStatus,
  PropertyAlertStatus,
} from '../../src/types';
import {
  startSignedInRuntime,
  TEST_PROPERTY,
  type TestRuntime,
} from './testRuntime';

export const SECOND_PROPERTY = {
  ...TEST_PROPERTY,
  siteUrl: 'https://shop.example/',
};

/** By default, a 40% drop on Wednesday, January 6. */
export function createAlert(overrides: Partial<Alert> = {}): Alert {
  return createSampleAlert({
    ...TEST_PROPERTY,
    type: 'drop',
    firedAt: '2027-01-09T17:00:00Z',
    ...overrides,
  });
}

export function createEvent(overrides: Partial<Alert> = {}): AlertEvent {
  const alert = createAlert(overrides);
  return {
    id: `${alert.notificationId}/${alert.accountId}/${alert.siteUrl}`,
    isAcknowledged: false,
    alert,
  };
}

/** Answers the alert routes from the returned object, which a test may change. */
function setAlertHandlers({ dependencies: { server, clock } }: TestRuntime) {
  const replies = {
    events: [] as AlertEvent[],
    status: {} as Partial<AlertStatus>,
    propertyStatus: {} as Partial<PropertyAlertStatus>,
  };
  let settings: AlertSettings;
  let lastCheckedAt: string | undefined;

  function createStatus(): AlertStatus {
    return {
      properties: settings.properties.map(({ siteUrl }) => ({
        siteUrl,
        lastCheckedAt,
        isBelowFloor: false,
        hasLostAccess: false,
        serviceAccountState: 'notAdded',
        ...replies.propertyStatus,
      })),
      upcomingSummaries: [],
      isEmailAvailable: false,
      isEmailOn: settings.emailEnabledAt !== undefined,
      ...replies.status,
    };
  }

  server.setHandler('PUT /alerts/settings', ({ body }) => {
    settings = body;
    return createStatus();
  });
  server.setHandler('POST /alerts/check', () => {
    lastCheckedAt = new Date(clock.getTime()).toISOString();
    return { status: createStatus(), events: replies.events };
  });
  server.setHandler('POST /alerts/service-account/verification', createStatus);
  server.setHandler('POST /alerts/acknowledgements', () => null);
  return replies;
}

/** A Pro user with two properties, whose access token lasts a year. */
export async function startAlertRuntime() {
  const runtime = await startSignedInRuntime({
    expiresIn: 365 * 24 * 3600,
    properties: [TEST_PROPERTY, SECOND_PROPERTY].map(({ siteUrl }) => ({
      siteUrl,
      permissionLevel: 'owner',
    })),
  });
  runtime.dependencies.billing.setPlan('monthly');
  return {
    ...runtime.dependencies,
    runtime,
    store: runtime.store,
    replies: setAlertHandlers(runtime),
  };
}

/** Resolves when the account's queued requests have finished. */
export function waitForSync(runtime: TestRuntime): Promise<void> {
  return runtime.runTask(syncAlerts(TEST_PROPERTY.accountId));
}

export async function setAlertTypes(
  runtime: TestRuntime,
  types: RuleType[],
): Promise<void> {
  runtime.store.dispatch(
    alertTypesChosen({ properties: [TEST_PROPERTY], types }),
  );
  await waitForSync(runtime);
}
