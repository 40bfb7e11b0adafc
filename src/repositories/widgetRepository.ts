import { createSelector, isAnyOf } from '@reduxjs/toolkit';
import type { DailyHistory } from '../services/dailyHistory';
import { parsePropertyLink } from '../services/deepLink';
import { isReportExpected } from '../services/property';
import type { AppThunk, StartListening } from '../store/appStore';
import { appOpened, connectionRestored } from '../store/deviceSlice';
import { selectStoredHistory } from '../store/historySlice';
import { selectProperty } from '../store/propertiesSlice';
import {
  propertyActivated,
  widgetPropertyChosen,
} from '../store/settingsSlice';
import type { RootState } from '../store/slices';
import type { Property, SearchType } from '../types';
import { createWidgetSnapshot } from '../widget/createWidgetSnapshot';
import { refreshHistory } from './historyRepository';

export const WIDGET_SEARCH_TYPE: SearchType = 'web';

/** Undefined when none was chosen, or Google no longer lists the chosen one. */
export function selectWidgetProperty(state: RootState): Property | undefined {
  return selectProperty(state, state.settings.widgetProperty);
}

function selectWidgetHistory(state: RootState): DailyHistory | undefined {
  const property = selectWidgetProperty(state);
  return (
    property &&
    selectStoredHistory(state, { ...property, searchType: WIDGET_SEARCH_TYPE })
      ?.history
  );
}

export const selectWidgetSnapshot = createSelector(
  [
    selectWidgetProperty,
    selectWidgetHistory,
    (_state: RootState, locale: string) => locale,
  ],
  (property, history, locale) =>
    property ? createWidgetSnapshot(property, history, locale) : null,
);

function publishSnapshot(): AppThunk {
  return (_dispatch, getState, { dependencies: { homeWidget, locale } }) =>
    homeWidget.publishSnapshot(selectWidgetSnapshot(getState(), locale));
}

/** Updates the history of the widget's property, and resolves when the widget shows it. */
export function refreshWidget(): AppThunk {
  return async (dispatch, getState) => {
    // Without the stored state, the snapshot would be null.
    if (getState().storage.status !== 'ready') {
      return;
    }
    const property = selectWidgetProperty(getState());
    if (property) {
      await dispatch(
        refreshHistory({ ...property, searchType: WIDGET_SEARCH_TYPE }),
      );
    }
    await dispatch(publishSnapshot());
  };
}

/** Ignores a `url` that does not name one of the user's properties. */
export function openPropertyLink(url: string): AppThunk<void> {
  return (dispatch, getState) => {
    const property = selectProperty(getState(), parsePropertyLink(url));
    if (property && isReportExpected(property)) {
      dispatch(propertyActivated(property));
    }
  };
}

export function registerWidgetEffects(startListening: StartListening): void {
  startListening({
    actionCreator: propertyActivated,
    effect({ payload }, { dispatch, getState }) {
      const property = selectProperty(getState(), payload);
      if (
        property &&
        isReportExpected(property) &&
        !selectWidgetProperty(getState())
      ) {
        dispatch(widgetPropertyChosen(property));
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectWidgetProperty(state) !== selectWidgetProperty(previousState) ||
      selectWidgetHistory(state) !== selectWidgetHistory(previousState),
    effect: (_action, { dispatch }) => dispatch(publishSnapshot()),
  });

  startListening({
    matcher: isAnyOf(appOpened, connectionRestored),
    effect: (_action, { dispatch }) => dispatch(refreshWidget()),
  });
}
