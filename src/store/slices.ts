import { combineSlices } from '@reduxjs/toolkit';
import { z } from 'zod';
import { baseApi } from '../api/baseApi';
import { zAlertStatus } from '../api/generated/zod.gen';
import { zGoogleAccount } from '../services/account';
import { zAccountAlertRules } from '../services/alerts/alertRules';
import { zPageCheck } from '../services/pageCheck';
import { zWatchItem } from '../services/watchlist';
import { accountsSlice } from './accountsSlice';
import {
  alertPreferencesSlice,
  zAlertPreferences,
} from './alertPreferencesSlice';
import { alertRulesSlice } from './alertRulesSlice';
import { alertStatusSlice } from './alertStatusSlice';
import { alertSyncSlice } from './alertSyncSlice';
import { billingSlice, zBillingState } from './billingSlice';
import { deviceSlice } from './deviceSlice';
import { historySlice, zStoredHistory } from './historySlice';
import { inspectionsSlice, zRecentInspections } from './inspectionsSlice';
import { navigationSlice } from './navigationSlice';
import { pageChecksSlice } from './pageChecksSlice';
import { pastAlertsSlice, zPastAlert } from './pastAlertsSlice';
import { pendingRemovalsSlice } from './pendingRemovalsSlice';
import { pinnedPropertiesSlice } from './pinnedPropertiesSlice';
import { propertiesSlice, zStoredPropertyList } from './propertiesSlice';
import { reportOptionsSlice, zReportOptions } from './reportOptionsSlice';
import { scheduledSummariesSlice } from './scheduledSummariesSlice';
import { settingsSlice, zSettings } from './settingsSlice';
import { speedRunsSlice, zStoredSpeedRun } from './speedRunsSlice';
import { storageSlice } from './storageSlice';
import { watchHistorySlice, zWatchHistory } from './watchHistorySlice';
import { watchlistSlice } from './watchlistSlice';

export const reduceSlices = combineSlices(
  baseApi,
  accountsSlice,
  alertPreferencesSlice,
  alertRulesSlice,
  alertStatusSlice,
  alertSyncSlice,
  billingSlice,
  deviceSlice,
  historySlice,
  inspectionsSlice,
  navigationSlice,
  pageChecksSlice,
  pastAlertsSlice,
  pendingRemovalsSlice,
  pinnedPropertiesSlice,
  propertiesSlice,
  reportOptionsSlice,
  scheduledSummariesSlice,
  settingsSlice,
  speedRunsSlice,
  storageSlice,
  watchHistorySlice,
  watchlistSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

/** Slices that are stored whole, one record each. */
export const zDeviceSlices = z.object({
  alertPreferences: zAlertPreferences,
  billing: zBillingState,
  pendingRemovals: z.array(z.string()),
  reportOptions: zReportOptions,
  scheduledSummaries: z.record(z.string(), z.number()),
  settings: zSettings,
});

/**
 * Slices that are stored as one record per entry. Each key is an account id or
 * comes from `createAccountKey`, so removing the account deletes the entry.
 */
export const zAccountSlices = z.object({
  accounts: z.record(z.string(), zGoogleAccount),
  alertRules: z.record(z.string(), zAccountAlertRules),
  alertStatus: z.record(z.string(), zAlertStatus),
  history: z.record(z.string(), zStoredHistory),
  inspections: z.record(z.string(), zRecentInspections),
  pageChecks: z.record(z.string(), zPageCheck),
  pastAlerts: z.record(z.string(), z.array(zPastAlert)),
  pinnedProperties: z.record(z.string(), z.literal(true)),
  properties: z.record(z.string(), zStoredPropertyList),
  speedRuns: z.record(z.string(), zStoredSpeedRun),
  watchHistory: z.record(z.string(), z.array(zWatchHistory)),
  watchlist: z.record(z.string(), z.array(zWatchItem)),
});

export const deviceSliceNames = zDeviceSlices.keyof().options;
export const accountSliceNames = zAccountSlices.keyof().options;
