import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useDependencies } from '../../../hooks/useDependencies';
import { formatInteger } from '../../../services/metricFormat';
import type { CoverageReason } from '../../../types';
import { formatCoverageState } from '../services/coverageReasons';
import { useExpandableList } from '../viewmodel/useExpandableList';
import { ExpandableCard } from './ExpandableCard';

const INITIAL_REASON_COUNT = 5;

interface ReasonListProps {
  reasons: CoverageReason[];
  onPress: (coverageState: string) => void;
}

export function ReasonList({
  reasons,
  onPress,
}: ReasonListProps): ReactElement | null {
  const { locale } = useDependencies();
  const list = useExpandableList(reasons, INITIAL_REASON_COUNT);
  if (reasons.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Why pages aren’t indexed" />
      <ExpandableCard
        list={list}
        renderItem={({ coverageState, pageCount }) => (
          <ListRow
            key={coverageState}
            title={formatCoverageState(coverageState)}
            titleLineCount={3}
            trailing={
              <AppText size="item" weight="semibold" isTabular>
                {formatInteger(pageCount, locale)}
              </AppText>
            }
            onPress={() => onPress(coverageState)}
          />
        )}
      />
    </>
  );
}
