import { useIsPro } from '../../../hooks/useIsPro';
import { selectAlertedPropertyCount } from '../../../store/alertSelectors';
import { useAppSelector } from '../../../store/hooks';

/** The value of the Alerts row: "Pro", "Off" or "3 properties". */
export function useAlertSummary(): string {
  const isPro = useIsPro();
  const propertyCount = useAppSelector(selectAlertedPropertyCount);
  if (!isPro) {
    return 'Pro';
  }
  if (propertyCount === 0) {
    return 'Off';
  }
  return propertyCount === 1 ? '1 property' : `${propertyCount} properties`;
}
