import { useDependencies } from '../../../hooks/useDependencies';
import {
  selectWidgetProperty,
  selectWidgetSnapshot,
  WIDGET_SEARCH_TYPE,
} from '../../../repositories/widgetRepository';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { widgetPropertyChosen } from '../../../store/settingsSlice';
import type { Property, SearchType } from '../../../types';
import type { WidgetSnapshot } from '../../../widget/widgetSnapshot';

interface WidgetViewModel {
  property: Property | undefined;
  searchType: SearchType;
  snapshot: WidgetSnapshot | null;
  chooseProperty: (property: Property) => void;
}

export function useWidgetViewModel(): WidgetViewModel {
  const dispatch = useAppDispatch();
  const { locale } = useDependencies();
  return {
    property: useAppSelector(selectWidgetProperty),
    searchType: WIDGET_SEARCH_TYPE,
    snapshot: useAppSelector(state => selectWidgetSnapshot(state, locale)),
    chooseProperty: property => dispatch(widgetPropertyChosen(property)),
  };
}
