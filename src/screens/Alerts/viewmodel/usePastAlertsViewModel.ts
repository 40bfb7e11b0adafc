import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFailureToast } from '../../../hooks/useToast';
import { fetchAlertEvents } from '../../../repositories/alertEventRepository';
import { selectAlertedPropertyCount } from '../../../store/alertSelectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  allAlertsRead,
  selectPastAlerts,
} from '../../../store/pastAlertsSlice';
import { selectAllProperties } from '../../../store/propertiesSlice';
import {
  createPastAlertItems,
  type PastAlertItem,
} from '../services/pastAlertItems';

interface PastAlertsViewModel {
  items: PastAlertItem[];
  hasRules: boolean;
  refreshItems: () => Promise<unknown>;
}

export function usePastAlertsViewModel(): PastAlertsViewModel {
  const dispatch = useAppDispatch();
  const pastAlerts = useAppSelector(selectPastAlerts);
  const properties = useAppSelector(selectAllProperties);
  const refresh = useAsyncAction(() => dispatch(fetchAlertEvents()));
  useFailureToast(refresh.failure);

  // The unread marks stay until the user leaves the screen.
  useFocusEffect(
    useCallback(
      () => () => {
        dispatch(allAlertsRead());
      },
      [dispatch],
    ),
  );

  return {
    items: useMemo(
      () => createPastAlertItems(pastAlerts, properties),
      [pastAlerts, properties],
    ),
    hasRules: useAppSelector(selectAlertedPropertyCount) > 0,
    refreshItems: refresh.runAction,
  };
}
