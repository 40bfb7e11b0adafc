import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/SectionCard';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Inspection } from '../../../types';
import { getNextStep } from '../services/coverageReasons';
import { createStyles } from '../styles/NextStepCard.styles';
import { SearchConsoleButton } from './SearchConsoleButton';

interface NextStepCardProps {
  inspection: Inspection;
}

export function NextStepCard({ inspection }: NextStepCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <SectionCard>
      <AppText role="heading" size="item" weight="semibold">
        Next step
      </AppText>
      <AppText size="label" color="neutral" style={styles.advice}>
        {getNextStep(inspection.coverageState)}
      </AppText>
      <SearchConsoleButton inspection={inspection} variant="tonal" />
    </SectionCard>
  );
}
