import {
  findDashboardAlert,
  type PastAlert,
} from '../services/alerts/pastAlerts';
import { isProActive } from '../services/entitlement';
import { isReportExpected } from '../services/property';
import type {
  Alert,
  AlertSettings,
  Property,
  PropertyAlertRules,
  PropertyRef,
} from '../types';
import { selectAlertTypes } from './alertRulesSlice';
import { selectPastAlerts } from './pastAlertsSlice';
import { selectAllProperties, selectProperty } from './propertiesSlice';
import { selectIsPro } from './selectors';
import type { RootState } from './slices';
import { selectWatchItems } from './watchlistSlice';

function formatInstant(time: number | null | undefined): string | undefined {
  return typeof time === 'number' ? new Date(time).toISOString() : undefined;
}

/** Omits a property that is no longer listed or readable, since it has no switches. */
function selectAlertedProperties(
  state: RootState,
  accountId: string,
): PropertyRef[] {
  const hasPropertyList = accountId in state.properties;
  return Object.keys(state.alertRules[accountId]?.types ?? {})
    .map(siteUrl => ({ accountId, siteUrl }))
    .filter(ref => {
      const property = selectProperty(state, ref);
      return property ? isReportExpected(property) : !hasPropertyList;
    });
}

export function selectAlertedPropertyCount(state: RootState): number {
  return Object.keys(state.alertRules).flatMap(accountId =>
    selectAlertedProperties(state, accountId),
  ).length;
}

function selectPropertyRules(
  state: RootState,
  property: PropertyRef,
): PropertyAlertRules {
  const types = selectAlertTypes(state, property);
  const watchedQueries = types.includes('reachedOne')
    ? selectWatchItems(state, property).map(item => item.query)
    : [];
  return { siteUrl: property.siteUrl, types, watchedQueries };
}

/** Undefined for an account that has never turned an alert on. */
export function selectAlertSettings(
  state: RootState,
  accountId: string,
  timeZone: string,
): AlertSettings | undefined {
  const rules = state.alertRules[accountId];
  if (rules === undefined) {
    return undefined;
  }
  return {
    ...state.alertPreferences,
    timeZone,
    isPro: selectIsPro(state),
    proExpiresAt: formatInstant(state.billing.entitlement?.expiresAt),
    emailEnabledAt: formatInstant(rules.emailEnabledAt),
    properties: selectAlertedProperties(state, accountId).map(property =>
      selectPropertyRules(state, property),
    ),
  };
}

export function selectReceivedNotificationIds(state: RootState): Set<string> {
  return new Set(
    selectPastAlerts(state).map(({ alert }) => alert.notificationId),
  );
}

/** The server's list, less those that a later change on this phone rules out. */
export function selectUpcomingSummaries(
  state: RootState,
  time: number,
): Alert[] {
  const receivedIds = selectReceivedNotificationIds(state);
  return Object.values(state.alertStatus)
    .flatMap(status => status.upcomingSummaries)
    .filter(summary => {
      const fireTime = Date.parse(summary.firedAt);
      return (
        fireTime > time &&
        isProActive(state.billing.entitlement, fireTime) &&
        selectAlertTypes(state, summary).some(type => type === summary.type) &&
        !receivedIds.has(summary.notificationId)
      );
    });
}

/** Prefers the alert's own account, unless only another can read the property. */
export function selectPropertyToOpen(
  state: RootState,
  { accountId, siteUrl }: PropertyRef,
): Property | undefined {
  const candidates = selectAllProperties(state).filter(
    property => property.siteUrl === siteUrl && isReportExpected(property),
  );
  return (
    candidates.find(property => property.accountId === accountId) ??
    candidates[0]
  );
}

/** An alert that names a query applies only where that query is watched. */
function isAlertOfProperty(
  state: RootState,
  { siteUrl, ranking }: Alert,
  property: Property,
): boolean {
  return (
    property.siteUrl === siteUrl &&
    (ranking === undefined ||
      selectWatchItems(state, property).some(
        ({ query }) => query === ranking.query,
      ))
  );
}

/** The account's past alerts that also apply to another account, with that one's id. */
export function selectTransferableAlerts(
  state: RootState,
  accountId: string,
): PastAlert[] {
  const otherProperties = selectAllProperties(state).filter(
    property => property.accountId !== accountId && isReportExpected(property),
  );
  return (state.pastAlerts[accountId] ?? []).flatMap(pastAlert => {
    const { alert } = pastAlert;
    const target = otherProperties.find(property =>
      isAlertOfProperty(state, alert, property),
    );
    return target
      ? { ...pastAlert, alert: { ...alert, accountId: target.accountId } }
      : [];
  });
}

export function selectDashboardAlert(
  state: RootState,
  siteUrl: string,
): PastAlert | undefined {
  return findDashboardAlert(selectPastAlerts(state), {
    siteUrl,
    currentTime: state.device.currentTime,
    openedNotificationId: state.navigation.openedNotificationId,
  });
}
