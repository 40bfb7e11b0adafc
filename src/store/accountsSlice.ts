import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { GoogleAccount } from '../services/account';

type AccountsState = Record<string, GoogleAccount>;

const initialState: AccountsState = {};

export const accountsSlice = createSlice({
  name: 'accounts',
  initialState,
  reducers: {
    accountConnected(
      accounts,
      { payload: account }: PayloadAction<GoogleAccount>,
    ) {
      accounts[account.id] = {
        ...account,
        addedAt: accounts[account.id]?.addedAt ?? account.addedAt,
      };
    },
    accountRemoved(accounts, { payload: accountId }: PayloadAction<string>) {
      delete accounts[accountId];
    },
    reconnectRequired(accounts, { payload: accountId }: PayloadAction<string>) {
      const account = accounts[accountId];
      if (account !== undefined) {
        account.needsReconnect = true;
      }
    },
    scopesUpdated(
      accounts,
      { payload }: PayloadAction<Pick<GoogleAccount, 'id' | 'scopes'>>,
    ) {
      const account = accounts[payload.id];
      if (account !== undefined) {
        account.scopes = payload.scopes;
      }
    },
  },
  selectors: {
    selectAccount: (accounts, accountId: string) => accounts[accountId],
    selectAccounts: createSelector(
      (accounts: AccountsState) => accounts,
      accounts =>
        Object.values(accounts).sort(
          (first, second) => first.addedAt - second.addedAt,
        ),
    ),
  },
});

export const {
  accountConnected,
  accountRemoved,
  reconnectRequired,
  scopesUpdated,
} = accountsSlice.actions;
export const { selectAccount, selectAccounts } = accountsSlice.selectors;
