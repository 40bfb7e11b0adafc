import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { SearchTypeButton } from '../../../components/SearchTypeButton';
import type { QueriesViewModel } from '../viewmodel/useQueriesViewModel';
import { CompareChip } from './CompareChip';
import { DirectionChips } from './DirectionChips';

interface SegmentControlsProps {
  viewModel: QueriesViewModel;
}

/** The controls above the rows of All, Movers and Quick Wins. */
export function SegmentControls({
  viewModel: { segment, list, movers },
}: SegmentControlsProps): ReactElement {
  if (segment === 'movers') {
    return (
      <>
        <ChipRow>
          {movers.options.map(({ value, label }) => (
            <Chip
              key={label}
              label={label}
              isStretched
              isSelected={value === movers.subject}
              onPress={() => movers.chooseSubject(value)}
            />
          ))}
        </ChipRow>
        <ChipRow>
          <DirectionChips
            choice={movers}
            counts={list.resource.data?.moverCounts}
          />
          <SearchTypeButton />
        </ChipRow>
      </>
    );
  }
  const { data, isLoading } = list.resource;
  const isListExpected =
    list.unavailableReason === undefined &&
    (isLoading || Boolean(data?.rows.length));
  return (
    <>
      <ChipRow>
        <SearchTypeButton />
        <CompareChip periods={list.request} />
      </ChipRow>
      {segment === 'quickWins' && isListExpected && (
        <AppText size="label" color="secondary">
          Pages just off page one, where a better title or a few links would pay
          off most.
        </AppText>
      )}
    </>
  );
}
