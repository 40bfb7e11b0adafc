import { useMemo, useState } from 'react';
import { useCsvSharing } from '../../../hooks/useCsvSharing';
import { useShownOptions } from '../../../hooks/useReportOptions';
import type { DailyHistory } from '../../../services/dailyHistory';
import type { Day } from '../../../services/dates/days';
import { resolvePeriod } from '../../../services/dates/periodChoice';
import { selectAccounts } from '../../../store/accountsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { propertySortChosen } from '../../../store/settingsSlice';
import type { PropertySort } from '../../../types';
import {
  createPickerItems,
  type PickerItem,
  sortOverviews,
} from '../services/pickerItems';
import { createPropertyTable } from '../services/propertyTable';
import { type PropertyActions, usePropertyActions } from './usePropertyActions';
import { usePropertyListRefresh } from './usePropertyListRefresh';
import { usePropertyOverviews } from './usePropertyOverviews';

export interface PropertyPickerViewModel {
  items: PickerItem[];
  propertyCount: number;
  hasActiveProperty: boolean;
  /** The history that turns the chosen period into the dates on the screen. */
  referenceHistory: DailyHistory | undefined;
  periodEndDate: Day | undefined;
  searchText: string;
  setSearchText: (text: string) => void;
  sort: PropertySort;
  setSort: (sort: PropertySort) => void;
  isEditingPins: boolean;
  setIsEditingPins: (isEditingPins: boolean) => void;
  propertyActions: PropertyActions;
  setVisibleKeys: (keys: string[]) => void;
  /** Undefined while the list shows no property. */
  sharePropertyTable: (() => void) | undefined;
  refreshData: () => Promise<void>;
}

export function usePropertyPickerViewModel(): PropertyPickerViewModel {
  const dispatch = useAppDispatch();
  const accounts = useAppSelector(selectAccounts);
  const sort = useAppSelector(state => state.settings.propertySort);
  const { periodChoice: choice, searchType } = useShownOptions();
  const csvSharing = useCsvSharing();
  const [searchText, setSearchText] = useState('');
  const [isEditingPins, setIsEditingPins] = useState(false);
  const { overviews, referenceHistory, queue } = usePropertyOverviews();
  const refreshPropertyLists = usePropertyListRefresh(accounts);
  const propertyActions = usePropertyActions(queue.updateHistory);
  const items = useMemo(
    () =>
      createPickerItems(accounts, sortOverviews(overviews, sort), searchText),
    [accounts, overviews, searchText, sort],
  );

  function sharePropertyTable(): void {
    csvSharing.runAction({
      subject: 'properties',
      title: searchType,
      loadTable: () => createPropertyTable(items),
    });
  }

  return {
    items,
    propertyCount: overviews.length,
    hasActiveProperty: overviews.some(overview => overview.isActive),
    referenceHistory,
    periodEndDate:
      referenceHistory && resolvePeriod(choice, referenceHistory).endDate,
    searchText,
    setSearchText,
    sort,
    setSort: newSort => dispatch(propertySortChosen(newSort)),
    isEditingPins,
    setIsEditingPins,
    propertyActions,
    setVisibleKeys: queue.setVisibleKeys,
    sharePropertyTable: items.some(item => item.type === 'property')
      ? sharePropertyTable
      : undefined,
    async refreshData() {
      await refreshPropertyLists();
      queue.invalidateHistories();
    },
  };
}
