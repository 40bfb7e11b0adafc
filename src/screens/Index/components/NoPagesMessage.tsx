import type { ComponentProps, ReactElement } from 'react';
import { StatusMessage } from '../../../components/StatusMessage';
import type { PageIndexState } from '../../../types';

const MESSAGES: Record<PageIndexState, ComponentProps<typeof StatusMessage>> = {
  indexed: {
    icon: 'file-search-outline',
    title: 'No indexed pages found',
    message:
      'None has appeared in search in the last 28 days or passed an inspection. See the other two lists.',
  },
  not_indexed: {
    icon: 'check-circle-outline',
    tone: 'positive',
    title: 'No unindexed pages found',
    message:
      'A page is listed here when an inspection finds that Google left it out.',
  },
  unchecked: {
    icon: 'check-all',
    tone: 'positive',
    title: 'Every page is checked',
    message: 'Pages that you add to the sitemap will be listed here.',
  },
};

interface NoPagesMessageProps {
  state: PageIndexState;
  search: string;
}

export function NoPagesMessage({
  state,
  search,
}: NoPagesMessageProps): ReactElement {
  if (search === '') {
    return <StatusMessage {...MESSAGES[state]} />;
  }
  return (
    <StatusMessage
      icon="magnify"
      title="No matching pages"
      message={`No address in this list contains “${search}”. Try fewer letters, or the other two lists.`}
    />
  );
}
