import type { ReactElement } from 'react';
import type { Benefit } from '../../../components/BenefitList';
import { ProLockedView } from '../../../components/ProLockedView';

const BENEFITS: Benefit[] = [
  {
    icon: 'trending-down',
    title: 'Drops and spikes',
    description: 'With the pages and queries behind each one.',
  },
  {
    icon: 'trophy-outline',
    title: 'Position 1',
    description: 'When a query on your watchlist reaches the top.',
  },
  {
    icon: 'calendar-week-outline',
    title: 'Daily and weekly summaries',
    description: 'All your properties, at the time you choose.',
  },
];

export function LockedAlerts(): ReactElement {
  return (
    <ProLockedView
      icon="bell-ring-outline"
      title="Know when your traffic moves"
      message="Rankline checks your properties about every six hours and tells you what changed."
      benefits={BENEFITS}
    />
  );
}
