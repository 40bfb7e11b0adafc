import { accountConnected, accountRemoved } from '../store/accountsSlice';
import { alertRulesCleared } from '../store/alertRulesSlice';
import { selectTransferableAlerts } from '../store/alertSelectors';
import type { StartListening } from '../store/appStore';
import { pastAlertsTransferred } from '../store/pastAlertsSlice';
import { removalCompleted } from '../store/pendingRemovalsSlice';
import { syncAlerts } from './alertRepository';

/** Keeps an account's removal from repeating or losing an alert. */
export function registerAlertRemovalEffects(
  startListening: StartListening,
): void {
  // Past alerts are also the record of which notifications were shown.
  startListening({
    actionCreator: accountRemoved,
    effect({ payload: accountId }, { dispatch, getOriginalState }) {
      dispatch(
        pastAlertsTransferred(
          selectTransferableAlerts(getOriginalState(), accountId),
        ),
      );
    },
  });

  // The next summary of a shared property may have been cancelled with the account.
  startListening({
    actionCreator: removalCompleted,
    effect(_action, { dispatch, getState }) {
      Object.keys(getState().alertRules).forEach(id =>
        dispatch(syncAlerts(id, 'always')),
      );
    },
  });

  // Connecting cancels a pending removal, which leaves the old rules on the server.
  startListening({
    actionCreator: accountConnected,
    effect({ payload: { id } }, { dispatch, getOriginalState }) {
      if (getOriginalState().pendingRemovals.includes(id)) {
        dispatch(alertRulesCleared(id));
        dispatch(syncAlerts(id));
      }
    },
  });
}
