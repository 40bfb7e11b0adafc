import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useDependencies } from '../hooks/useDependencies';
import { ScreenLayout } from './ScreenLayout';
import { StatusMessage } from './StatusMessage';

/** Replaces all screens after a render error. */
export function RecoveryView({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { splashScreen } = useDependencies();
  // An error in the first render occurs before the navigator hides the splash screen.
  useEffect(() => {
    splashScreen.hideSplash();
  }, [splashScreen]);
  return (
    <ScreenLayout>
      <StatusMessage
        icon="restart-alert"
        tone="negative"
        title="Something went wrong"
        message="Rankline couldn’t show this screen. Your accounts and data are safe."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </ScreenLayout>
  );
}
