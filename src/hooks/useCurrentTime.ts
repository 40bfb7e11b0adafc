import { useAppSelector } from '../store/hooks';

/** Epoch milliseconds, updated every minute and when the app is opened. */
export function useCurrentTime(): number {
  return useAppSelector(state => state.device.currentTime);
}
