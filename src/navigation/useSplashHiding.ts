import { useDeferredValue, useEffect } from 'react';
import { useDependencies } from '../hooks/useDependencies';

/** Hides the splash screen in the commit that replaces the first route's placeholder. */
export function useSplashHiding(): void {
  const { splashScreen } = useDependencies();
  const isScreenMounted = useDeferredValue(true, false);
  useEffect(() => {
    if (isScreenMounted) {
      splashScreen.hideSplash();
    }
  }, [isScreenMounted, splashScreen]);
}
