import { isAnyOf } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { accountConnected } from '../store/accountsSlice';
import type { StartListening } from '../store/appStore';
import { appOpened, connectionRestored } from '../store/deviceSlice';
import { registerAccountEffects } from './accountRepository';
import { registerAlertRemovalEffects } from './alertRemovalRepository';
import { registerAlertEffects } from './alertRepository';
import { registerCacheEffects } from './cacheRepository';
import { registerLiveEffects } from './liveRepository';
import { registerNotificationEffects } from './notificationRepository';
import { registerPageCheckEffects } from './pageCheckRepository';
import { registerSpeedEffects } from './speedRepository';
import { registerPropertyEffects } from './propertyRepository';
import { registerWatchArchiveEffects } from './watchArchiveRepository';
import { registerWidgetEffects } from './widgetRepository';

/** Fetches the queries of mounted screens again when new data may be available. */
function registerRefetchEffects(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appOpened, connectionRestored, accountConnected),
    effect(_action, { dispatch }) {
      dispatch(baseApi.internalActions.onFocus());
    },
  });
}

export function registerEffects(startListening: StartListening): void {
  registerAccountEffects(startListening);
  registerAlertEffects(startListening);
  registerAlertRemovalEffects(startListening);
  registerCacheEffects(startListening);
  registerLiveEffects(startListening);
  registerNotificationEffects(startListening);
  registerPageCheckEffects(startListening);
  registerPropertyEffects(startListening);
  registerRefetchEffects(startListening);
  registerSpeedEffects(startListening);
  registerWatchArchiveEffects(startListening);
  registerWidgetEffects(startListening);
}
