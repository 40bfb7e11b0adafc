import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { appOpened, clockTicked } from '../store/deviceSlice';
import { useAppDispatch } from '../store/hooks';
import { useDependencies } from './useDependencies';

/** Keeps the store's clock current, and reports each time that the app is opened. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { clock } = useDependencies();

  useEffect(() => {
    function updateClock(): void {
      dispatch(clockTicked(clock.getTime()));
    }

    function reportOpened(): void {
      updateClock();
      dispatch(appOpened());
    }

    // iOS also mounts the app when it launches it for a background task.
    if (AppState.currentState !== 'background') {
      reportOpened();
    }
    const timer = setInterval(updateClock, millisecondsInMinute);
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        reportOpened();
      }
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, dispatch]);
}
