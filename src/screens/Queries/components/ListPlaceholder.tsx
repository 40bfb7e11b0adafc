import type { ReactElement } from 'react';
import type { IconName } from '../../../components/AppIcon';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { ResourceView } from '../../../components/ResourceView';
import { StatusMessage } from '../../../components/StatusMessage';
import { usePeriodChoice } from '../../../hooks/useReportOptions';
import { countDays } from '../../../services/dates/periods';
import type { ListRequest } from '../../../services/rowList';
import type { RowListViewModel } from '../viewmodel/useRowListViewModel';
import { NoMatchMessage } from './NoMatchMessage';
import { UnsupportedMessage } from './UnsupportedMessage';

const LONG_PERIOD_DAYS = 90;

const EMPTY_MESSAGES: Record<
  ListRequest['kind'],
  { icon: IconName; title: string; message: string }
> = {
  all: {
    icon: 'text-search',
    title: 'Nothing in this period',
    message:
      'Google lists nothing for these dates and this search type. It hides what is searched only rarely.',
  },
  quickWins: {
    icon: 'lightning-bolt-outline',
    title: 'No quick wins right now',
    message:
      'No page ranks between positions 11 and 20 with at least 100 impressions in this period.',
  },
  positionMovers: {
    icon: 'swap-vertical',
    title: 'No movers here',
    message:
      'A mover changes by at least 3 places, and has 10 or more impressions in both periods.',
  },
  clickMovers: {
    icon: 'swap-vertical',
    title: 'No changes here',
    message:
      'Nothing that Google lists moved this way between the two periods.',
  },
};

interface ListPlaceholderProps {
  viewModel: RowListViewModel;
}

/** Every state of a list that has no rows to show. */
export function ListPlaceholder({
  viewModel: { resource, request, unavailableReason, searchState, fixedReport },
}: ListPlaceholderProps): ReactElement {
  const [choice, choosePeriod] = usePeriodChoice();

  function showLatestDays(base: 'last28Days' | 'last90Days'): void {
    choosePeriod({ ...choice, base, stepCount: 0, comparison: 'previous' });
  }

  function renderEmptyMessage({ kind, range }: ListRequest): ReactElement {
    const action = {
      label: 'Show the latest 90 days',
      onPress: () => showLatestDays('last90Days'),
    };
    const canExtend = !fixedReport && countDays(range) < LONG_PERIOD_DAYS;
    return (
      <StatusMessage
        {...EMPTY_MESSAGES[kind]}
        action={canExtend ? action : undefined}
      />
    );
  }

  if (unavailableReason === 'searchType') {
    return <UnsupportedMessage />;
  }
  if (unavailableReason === 'comparison') {
    return (
      <StatusMessage
        icon="calendar-blank-outline"
        title="Nothing to compare with"
        message="Movers need two periods that Google has finished counting, both within the last 16 months."
        action={{
          label: 'Show the latest 28 days',
          onPress: () => showLatestDays('last28Days'),
        }}
      />
    );
  }
  if (resource.failure?.code === 'invalid_expression') {
    return (
      <StatusMessage
        icon="regex"
        tone="warning"
        title="Check the expression"
        message={
          'Close every bracket, and leave out lookaheads and backreferences.\nFor example: ^(how|why)'
        }
      />
    );
  }
  return (
    <ResourceView resource={resource} skeleton={<ListSkeleton rowCount={8} />}>
      {() =>
        request?.search ? (
          <NoMatchMessage onClear={() => searchState.changeText('')} />
        ) : (
          request && renderEmptyMessage(request)
        )
      }
    </ResourceView>
  );
}
