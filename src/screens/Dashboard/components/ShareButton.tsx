import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function ShareButton(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <IconButton
      icon="export-variant"
      label="Share report"
      color="onPrimary"
      onPress={() => navigate('ShareReport')}
    />
  );
}
