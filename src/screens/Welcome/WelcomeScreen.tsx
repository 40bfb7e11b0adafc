import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';

export function WelcomeScreen(): ReactElement {
  return (
    <AppText size="display" weight="bold">
      Your search traffic, in your pocket
    </AppText>
  );
}
