import { useAsyncAction } from './useAsyncAction';
import { useDependencies } from './useDependencies';
import { useFailureToast } from './useToast';

/** Opens a URL in the system browser, and shows a failure as a toast. */
export function useOpenUrl(): (url: string) => void {
  const { browser } = useDependencies();
  const action = useAsyncAction((url: string) => browser.openUrl(url));
  useFailureToast(action.failure);
  return action.runAction;
}
