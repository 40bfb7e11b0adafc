import type { AppThunk } from '../store/appStore';
import { retryPendingRemovals } from './accountRepository';
import { checkAllAlerts } from './alertRepository';
import { archiveWatchHistories } from './watchArchiveRepository';
import { refreshWidget } from './widgetRepository';

/** The steps run in parallel, because iOS allows the task 30 seconds. */
const BACKGROUND_STEPS: (() => AppThunk<Promise<unknown>>)[] = [
  checkAllAlerts,
  refreshWidget,
  archiveWatchHistories,
  retryPendingRemovals,
];

/** The work of the system's background task. Never rejects. */
export function runBackgroundTask(): AppThunk {
  return async dispatch => {
    await Promise.allSettled(BACKGROUND_STEPS.map(step => dispatch(step())));
  };
}
