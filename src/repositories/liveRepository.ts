import { createAction, isAnyOf } from '@reduxjs/toolkit';
import {
  accountConnected,
  accountRemoved,
  selectAccounts,
} from '../store/accountsSlice';
import type { StartListening } from '../store/appStore';
import {
  appOpened,
  connectionLost,
  connectionRestored,
} from '../store/deviceSlice';
import type { LiveMessage } from '../types';

/** One for each message of the PushGateway. */
export const liveMessageReceived = createAction<LiveMessage>(
  'live/messageReceived',
);

/** Keeps the PushGateway registered while the phone is online and has an account. */
export function registerLiveEffects(startListening: StartListening): void {
  startListening({
    // Opening reconnects too, because a suspended app loses its socket silently.
    matcher: isAnyOf(
      appOpened,
      connectionLost,
      connectionRestored,
      accountConnected,
      accountRemoved,
    ),
    async effect(_action, { getState, extra: { credentials, dependencies } }) {
      const deviceSecret = await credentials.readDeviceSecret();
      const state = getState();
      const hasAccount = selectAccounts(state).length > 0;
      if (state.device.isOnline && hasAccount && deviceSecret !== null) {
        dependencies.pushGateway.register(deviceSecret);
      } else {
        dependencies.pushGateway.unregister();
      }
    },
  });
}
