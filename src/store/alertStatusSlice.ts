import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlertStatus, PropertyRef } from '../types';
import { alertEmailsChosen } from './alertRulesSlice';

const initialState: Record<string, AlertStatus> = {};

/** Holds the server's latest status by account, each with only its own summaries. */
export const alertStatusSlice = createSlice({
  name: 'alertStatus',
  initialState,
  reducers: {
    alertStatusReceived(
      statuses,
      { payload }: PayloadAction<{ accountId: string; status: AlertStatus }>,
    ) {
      statuses[payload.accountId] = { ...payload.status };
      // Every reply lists the summaries of all accounts on this phone.
      for (const [accountId, status] of Object.entries(statuses)) {
        status.upcomingSummaries = payload.status.upcomingSummaries.filter(
          summary => summary.accountId === accountId,
        );
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(alertEmailsChosen, (statuses, { payload }) => {
      const status = statuses[payload.accountId];
      if (status !== undefined) {
        status.isEmailOn = payload.enabledAt !== undefined;
      }
    });
  },
  selectors: {
    selectPropertyAlertStatus: (
      statuses,
      { accountId, siteUrl }: PropertyRef,
    ) =>
      statuses[accountId]?.properties.find(
        status => status.siteUrl === siteUrl,
      ),
  },
});

export const { alertStatusReceived } = alertStatusSlice.actions;
export const { selectPropertyAlertStatus } = alertStatusSlice.selectors;
