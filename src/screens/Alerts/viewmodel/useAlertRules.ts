import { useToast } from '../../../hooks/useToast';
import {
  type RuleType,
  setRuleType,
} from '../../../services/alerts/alertRules';
import { isReportExpected } from '../../../services/property';
import {
  alertTypesChosen,
  selectAlertTypes,
} from '../../../store/alertRulesSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAllProperties } from '../../../store/propertiesSlice';
import type { PropertyRef } from '../../../types';

export interface AlertRules {
  types: RuleType[];
  setRule: (type: RuleType, isOn: boolean) => void;
  /** The properties of all accounts that can have alerts. */
  propertyCount: number;
  isUsedForAll: boolean;
  copyToAllProperties: () => void;
}

export function useAlertRules(property: PropertyRef): AlertRules {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const types = useAppSelector(state => selectAlertTypes(state, property));
  const properties =
    useAppSelector(selectAllProperties).filter(isReportExpected);
  return {
    types,
    setRule: (type, isOn) =>
      dispatch(
        alertTypesChosen({
          properties: [property],
          types: setRuleType(types, type, isOn),
        }),
      ),
    propertyCount: properties.length,
    isUsedForAll: useAppSelector(state =>
      properties.every(
        other => selectAlertTypes(state, other).join() === types.join(),
      ),
    ),
    copyToAllProperties() {
      dispatch(alertTypesChosen({ properties, types }));
      showToast(`Saved for all ${properties.length} properties.`);
    },
  };
}
