import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  AccountAlertRules,
  RuleType,
} from '../services/alerts/alertRules';
import type { PropertyRef } from '../types';

const NO_TYPES: RuleType[] = [];

const initialState: Record<string, AccountAlertRules> = {};

/** Has an entry for each account that may have rules on the server. */
export const alertRulesSlice = createSlice({
  name: 'alertRules',
  initialState,
  reducers: {
    alertTypesChosen(
      rules,
      {
        payload,
      }: PayloadAction<{ properties: PropertyRef[]; types: RuleType[] }>,
    ) {
      for (const { accountId, siteUrl } of payload.properties) {
        if (payload.types.length === 0) {
          delete rules[accountId]?.types[siteUrl];
        } else {
          rules[accountId] ??= { types: {} };
          rules[accountId].types[siteUrl] = payload.types;
        }
      }
    },
    alertRulesCleared(rules, { payload: accountId }: PayloadAction<string>) {
      rules[accountId] = { types: {} };
    },
    /** Without `enabledAt`, turns the account's emails off. */
    alertEmailsChosen(
      rules,
      { payload }: PayloadAction<{ accountId: string; enabledAt?: number }>,
    ) {
      const accountRules = rules[payload.accountId];
      if (accountRules !== undefined) {
        accountRules.emailEnabledAt = payload.enabledAt;
      }
    },
  },
  selectors: {
    selectAlertTypes: (rules, { accountId, siteUrl }: PropertyRef) =>
      rules[accountId]?.types[siteUrl] ?? NO_TYPES,
  },
});

export const { alertTypesChosen, alertRulesCleared, alertEmailsChosen } =
  alertRulesSlice.actions;
export const { selectAlertTypes } = alertRulesSlice.selectors;
