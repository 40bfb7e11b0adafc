import type { ReactElement } from 'react';
import type { Benefit } from '../../../components/BenefitList';
import { ProLockedView } from '../../../components/ProLockedView';

const BENEFITS: Benefit[] = [
  {
    icon: 'trending-down',
    title: 'Drops and spikes',
    description: 'Traced to pages and queries.',
  },
  {
    icon: 'trophy-outline',
    title: 'Position 1',
    description: 'For queries on your watchlist.',
  },
  {
    icon: 'calendar-week-outline',
    title: 'Summaries',
    description: 'Daily or weekly, at a set time.',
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
