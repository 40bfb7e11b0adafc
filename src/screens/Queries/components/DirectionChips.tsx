import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { useDependencies } from '../../../hooks/useDependencies';
import { formatInteger } from '../../../services/metricFormat';
import type { RowList } from '../../../services/rowList';
import type { MoverChoice } from '../viewmodel/useMoverChoice';

const DIRECTIONS = [
  {
    value: 'rising',
    icon: 'trending-up',
    byPosition: 'Rising',
    byClicks: 'Gains',
  },
  {
    value: 'falling',
    icon: 'trending-down',
    byPosition: 'Falling',
    byClicks: 'Losses',
  },
] as const;

interface DirectionChipsProps {
  choice: MoverChoice;
  counts: RowList['moverCounts'];
}

export function DirectionChips({
  choice,
  counts,
}: DirectionChipsProps): ReactElement[] {
  const { locale } = useDependencies();
  return DIRECTIONS.map(({ value, icon, byPosition, byClicks }) => {
    const name = choice.subject.kind === 'clickMovers' ? byClicks : byPosition;
    return (
      <Chip
        key={value}
        icon={icon}
        isStretched
        label={
          counts ? `${name} ${formatInteger(counts[value], locale)}` : name
        }
        isSelected={value === choice.direction}
        onPress={() => choice.chooseDirection(value)}
      />
    );
  });
}
