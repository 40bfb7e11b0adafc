import { memo, type ReactElement } from 'react';
import type { IconName } from '../../../components/AppIcon';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import type { DimensionFilter } from '../../../types';
import { useDrillDownViewModel } from '../viewmodel/useDrillDownViewModel';

const CHIPS: Record<
  DimensionFilter['dimension'],
  { label: string; icon: IconName }
> = {
  query: { label: 'Query', icon: 'magnify' },
  page: { label: 'Page', icon: 'file-document-outline' },
  country: { label: 'Country', icon: 'earth' },
  device: { label: 'Device', icon: 'cellphone' },
};

export const BreakdownChips = memo(function BreakdownChipsView(): ReactElement {
  const { dimensions, isPro, openBreakdown } = useDrillDownViewModel();
  return (
    <ChipRow>
      {dimensions.map(dimension => {
        const { label, icon } = CHIPS[dimension];
        return (
          <Chip
            key={dimension}
            label={label}
            icon={isPro ? icon : 'lock-outline'}
            accessibilityLabel={`${label} breakdown${
              isPro ? '' : ', needs Pro'
            }`}
            onPress={() => openBreakdown(dimension)}
            isStretched
          />
        );
      })}
    </ChipRow>
  );
});
