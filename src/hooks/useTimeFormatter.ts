import { useMemo } from 'react';
import {
  createTimeFormatter,
  type TimeFormatter,
} from '../services/dates/timeFormat';
import { useCurrentTime } from './useCurrentTime';
import { useDependencies } from './useDependencies';

export function useTimeFormatter(): TimeFormatter {
  const { locale } = useDependencies();
  const currentTime = useCurrentTime();
  return useMemo(
    () => createTimeFormatter(locale, currentTime),
    [currentTime, locale],
  );
}
