import { formatPeriod } from '../services/dates/dayFormat';
import type { ReportPeriod } from '../types';
import { useDependencies } from './useDependencies';
import { useToday } from './useToday';

export function usePeriodFormatter(): (period: ReportPeriod) => string {
  const { locale } = useDependencies();
  const today = useToday();
  return period => formatPeriod(period, locale, today);
}
