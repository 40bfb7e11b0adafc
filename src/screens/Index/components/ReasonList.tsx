import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { SectionCard } from '../../../components/SectionCard';
import { SectionTitle } from '../../../components/SectionTitle';
import { useDependencies } from '../../../hooks/useDependencies';
import { formatInteger } from '../../../services/metricFormat';
import type { CoverageReason } from '../../../types';
import { formatCoverageState } from '../services/coverageReasons';

interface ReasonListProps {
  reasons: CoverageReason[];
  onPress: (coverageState: string) => void;
}

export function ReasonList({
  reasons,
  onPress,
}: ReasonListProps): ReactElement | null {
  const { locale } = useDependencies();
  if (reasons.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Why pages aren’t indexed" />
      <SectionCard hasDividers>
        {reasons.map(({ coverageState, pageCount }) => (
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
        ))}
      </SectionCard>
    </>
  );
}
