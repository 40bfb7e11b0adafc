import { useMemo } from 'react';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDependencies } from '../../../hooks/useDependencies';
import { useOpenProperty } from '../../../hooks/useOpenProperty';
import { useToast } from '../../../hooks/useToast';
import { describeFailure } from '../../../services/failure';
import { useAppDispatch } from '../../../store/hooks';
import { propertyPinToggled } from '../../../store/pinnedPropertiesSlice';
import type { PropertyOverview } from '../services/pickerItems';
import type { HistoryQueue } from './useHistoryQueue';

export type PropertyActions = Record<
  'selectProperty' | 'togglePin' | 'retryUpdate',
  (overview: PropertyOverview) => void
>;

export function usePropertyActions(
  updateHistory: HistoryQueue['updateHistory'],
): PropertyActions {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openProperty = useOpenProperty();
  const showToast = useToast();
  const { haptics } = useDependencies();

  return useMemo(
    () => ({
      selectProperty({ property }) {
        if (property.permissionLevel === 'unverified') {
          navigation.navigate('VerificationGuide', {
            propertyName: property.name,
          });
        } else {
          openProperty(property);
        }
      },
      togglePin({ property, isPinned }) {
        haptics.playSelectionTick();
        dispatch(propertyPinToggled(property));
        showToast(`${isPinned ? 'Unpinned' : 'Pinned'} ${property.name}`);
      },
      async retryUpdate({ property }) {
        const failure = await updateHistory(property);
        if (failure !== undefined) {
          showToast(describeFailure(failure));
        }
      },
    }),
    [dispatch, haptics, navigation, openProperty, showToast, updateHistory],
  );
}
