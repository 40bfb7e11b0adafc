import type { ReactElement } from 'react';
import { StatusMessage } from '../../../components/StatusMessage';

interface NoMatchMessageProps {
  onClear: () => void;
}

export function NoMatchMessage({ onClear }: NoMatchMessageProps): ReactElement {
  return (
    <StatusMessage
      icon="magnify"
      title="Nothing matches"
      message="Check the spelling, or type less."
      action={{ label: 'Clear filter', variant: 'tonal', onPress: onClear }}
    />
  );
}
