import type { ReactElement } from 'react';
import { AppButton } from '../../../components/AppButton';
import { SectionCard } from '../../../components/SectionCard';
import { useDependencies } from '../../../hooks/useDependencies';
import { formatInteger } from '../../../services/metricFormat';
import type { ExpandableList } from '../viewmodel/useExpandableList';

interface ExpandableCardProps<Item> {
  list: ExpandableList<Item>;
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactElement;
}

export function ExpandableCard<Item>({
  list: { shownItems, hiddenCount, showMore },
  renderItem,
}: ExpandableCardProps<Item>): ReactElement {
  const { locale } = useDependencies();
  return (
    <SectionCard hasDividers>
      {shownItems.map(renderItem)}
      {hiddenCount > 0 && (
        <AppButton
          variant="text"
          isCompact
          label={`Show more (${formatInteger(hiddenCount, locale)})`}
          onPress={showMore}
        />
      )}
    </SectionCard>
  );
}
