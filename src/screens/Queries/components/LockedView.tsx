import type { ComponentProps, ReactElement } from 'react';
import { ProLockedView } from '../../../components/ProLockedView';

const CONTENTS = {
  movers: {
    icon: 'swap-vertical',
    title: 'See what moved',
    message: 'Find the queries and pages behind every rise and fall.',
    benefits: [
      {
        icon: 'trending-up',
        title: 'Rising and falling',
        description: 'Queries that moved 3 places or more',
      },
      {
        icon: 'cursor-default-click-outline',
        title: 'Click gains and losses',
        description: 'For queries and pages, with new and lost ones marked',
      },
    ],
  },
  quickWins: {
    icon: 'lightning-bolt-outline',
    title: 'Find your quick wins',
    message: 'Know which pages are a small push away from page one.',
    benefits: [
      {
        icon: 'target',
        title: 'Positions 11 to 20',
        description: 'The pages with the most impressions come first',
      },
      {
        icon: 'magnify',
        title: 'The words to aim for',
        description: 'Queries that each page nearly ranks for',
      },
    ],
  },
  watchlist: {
    icon: 'star-outline',
    title: 'Track your keywords',
    message: 'Star the queries that matter. Any you already starred are kept.',
    benefits: [
      {
        icon: 'chart-line',
        title: 'Position over time',
        description: 'Even before a keyword ranks',
      },
      {
        icon: 'history',
        title: 'Beyond 16 months',
        description: 'History stays on your phone after Google drops it',
      },
    ],
  },
  breakdown: {
    icon: 'chart-bar',
    title: 'Break your traffic down',
    message: 'See where your clicks come from, and where they went.',
    benefits: [
      {
        icon: 'earth',
        title: 'Query, page, country and device',
        description: 'Each with its share, change and trend',
      },
      {
        icon: 'filter-outline',
        title: 'Filters that stack',
        description: 'One page, in one country, on mobile',
      },
    ],
  },
} satisfies Record<string, ComponentProps<typeof ProLockedView>>;

interface LockedViewProps {
  feature: keyof typeof CONTENTS;
}

export function LockedView({ feature }: LockedViewProps): ReactElement {
  return <ProLockedView {...CONTENTS[feature]} />;
}
