import { memo, type ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { SectionCard } from '../../../components/SectionCard';
import { useActiveReport } from '../../../hooks/useActiveReport';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getClickDirection } from '../../../services/rowList';

/** Leads from a change in clicks to its causes. Shown only with a comparison. */
export const ClickChangesRow = memo(
  function ClickChangesRowView(): ReactElement | null {
    const navigation = useAppNavigation();
    const { history, scope } = useActiveReport();
    if (history.data === undefined || scope?.compareRange === undefined) {
      return null;
    }
    const { range, compareRange, searchType } = scope;
    const direction = getClickDirection(history.data, range, compareRange);
    const isFalling = direction === 'falling';
    return (
      <SectionCard hasDividers>
        <ListRow
          icon={isFalling ? 'trending-down' : 'trending-up'}
          iconTone={isFalling ? 'negative' : 'positive'}
          title={isFalling ? 'See what lost clicks' : 'See what gained clicks'}
          onPress={() =>
            navigation.navigate('ClickChanges', {
              range,
              compareRange,
              direction,
              searchType,
            })
          }
        />
      </SectionCard>
    );
  },
);
