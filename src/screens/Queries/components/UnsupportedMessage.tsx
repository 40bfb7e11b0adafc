import type { ReactElement } from 'react';
import { StatusMessage } from '../../../components/StatusMessage';
import { useSearchType } from '../../../hooks/useReportOptions';

/** Replaces a view that needs what Google lacks for Discover. */
export function UnsupportedMessage(): ReactElement {
  const [, chooseSearchType] = useSearchType();
  return (
    <StatusMessage
      icon="compass-outline"
      title="Not available for Discover"
      message="Discover is a feed, so Google reports pages and countries for it, but no queries, positions or devices."
      action={{
        label: 'Show Web results',
        onPress: () => chooseSearchType('web'),
      }}
    />
  );
}
