import { useState } from 'react';
import { useActiveProperty } from '../../../hooks/useActiveProperty';
import { useIsPro } from '../../../hooks/useIsPro';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import { syncAlerts } from '../../../repositories/alertRepository';
import type { PastAlert } from '../../../services/alerts/pastAlerts';
import { isReportExpected } from '../../../services/property';
import { selectAlertTypes } from '../../../store/alertRulesSlice';
import { selectPropertyAlertStatus } from '../../../store/alertStatusSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPastAlerts } from '../../../store/pastAlertsSlice';
import { selectProperty } from '../../../store/propertiesSlice';
import type {
  Failure,
  Property,
  PropertyAlertStatus,
  PropertyRef,
} from '../../../types';

const RECENT_ALERT_COUNT = 3;

export interface AlertsViewModel {
  isPro: boolean;
  property: Property;
  chooseProperty: (property: PropertyRef) => void;
  hasRules: boolean;
  /** Undefined until the server has a rule for `property`. */
  status: PropertyAlertStatus | undefined;
  statusText: string;
  syncFailure: Failure | undefined;
  hasSentSettings: boolean;
  checkAlerts: () => Promise<void>;
  recentAlerts: PastAlert[];
}

export function useAlertsViewModel(): AlertsViewModel {
  const dispatch = useAppDispatch();
  const { formatAge } = useTimeFormatter();
  const activeProperty = useActiveProperty();
  const [chosenRef, chooseProperty] = useState<PropertyRef | null>(null);
  const property =
    useAppSelector(state => selectProperty(state, chosenRef)) ?? activeProperty;
  const hasRules = useAppSelector(
    state =>
      isReportExpected(property) &&
      selectAlertTypes(state, property).length > 0,
  );
  const status = useAppSelector(state =>
    hasRules ? selectPropertyAlertStatus(state, property) : undefined,
  );
  const sync = useAppSelector(state => state.alertSync[property.accountId]);

  function describeStatus(): string {
    if (!hasRules) {
      return 'Alerts are off';
    }
    if (status?.lastCheckedAt !== undefined) {
      return `Last checked ${formatAge(Date.parse(status.lastCheckedAt))}`;
    }
    return 'Not checked yet';
  }

  return {
    isPro: useIsPro(),
    property,
    chooseProperty,
    hasRules,
    status,
    statusText: describeStatus(),
    syncFailure: sync?.failure,
    hasSentSettings: sync?.sentSettings !== undefined,
    checkAlerts: () => dispatch(syncAlerts(property.accountId, 'always')),
    recentAlerts: useAppSelector(selectPastAlerts)
      .filter(({ alert }) => alert.siteUrl === property.siteUrl)
      .slice(0, RECENT_ALERT_COUNT),
  };
}
