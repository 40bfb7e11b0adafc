import { PLAN_NAMES } from '../services/entitlement';
import { useAppSelector } from '../store/hooks';
import { useIsPro } from './useIsPro';
import { useTimeFormatter } from './useTimeFormatter';

/** Describes the active plan, as in "Yearly · Paid until Mar 3". Undefined on the free tier. */
export function useProSummary(): string | undefined {
  const entitlement = useAppSelector(state => state.billing.entitlement);
  const isPro = useIsPro();
  const { formatDate } = useTimeFormatter();
  if (!isPro || entitlement === null) {
    return undefined;
  }
  const { plan, expiresAt } = entitlement;
  return `${PLAN_NAMES[plan]} · ${
    expiresAt === null ? 'Never expires' : `Paid until ${formatDate(expiresAt)}`
  }`;
}
