import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useDependencies } from '../../../hooks/useDependencies';
import { useShownOptions } from '../../../hooks/useReportOptions';
import { createPropertyKey } from '../../../services/account';
import type { DailyHistory } from '../../../services/dailyHistory';
import { selectStoredHistory } from '../../../store/historySlice';
import { useAppSelector } from '../../../store/hooks';
import { selectAllProperties } from '../../../store/propertiesSlice';
import { selectActiveProperty } from '../../../store/selectors';
import {
  findReferenceHistory,
  summarizeClicks,
} from '../services/clickSummary';
import type { PropertyOverview } from '../services/pickerItems';
import { type HistoryQueue, useHistoryQueue } from './useHistoryQueue';

interface PropertyOverviews {
  overviews: PropertyOverview[];
  referenceHistory: DailyHistory | undefined;
  queue: HistoryQueue;
}

/** Summarizes the stored history of every property for the chosen period. */
export function usePropertyOverviews(): PropertyOverviews {
  const { locale } = useDependencies();
  const { periodChoice: choice, searchType } = useShownOptions();
  const properties = useAppSelector(selectAllProperties);
  const activeProperty = useAppSelector(selectActiveProperty);
  const pins = useAppSelector(state => state.pinnedProperties);
  const histories = useAppSelector(
    state =>
      properties.map(property =>
        property.permissionLevel === 'unverified'
          ? undefined
          : selectStoredHistory(state, { ...property, searchType })?.history,
      ),
    shallowEqual,
  );
  const queue = useHistoryQueue(properties, searchType);

  const overviews = useMemo(
    () =>
      properties.map((property, index) => {
        const key = createPropertyKey(property);
        const history = histories[index];
        return {
          key,
          property,
          isActive: property === activeProperty,
          isPinned: key in pins,
          summary: history && summarizeClicks(history, choice, locale),
          failure: queue.failures[key],
        };
      }),
    [
      activeProperty,
      choice,
      histories,
      locale,
      pins,
      properties,
      queue.failures,
    ],
  );
  const referenceHistory = useMemo(
    () => findReferenceHistory(histories),
    [histories],
  );

  return { overviews, referenceHistory, queue };
}
