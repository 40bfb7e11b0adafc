import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { useDependencies } from '../../../hooks/useDependencies';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { useToday } from '../../../hooks/useToday';
import type { ComparedPeriods } from '../../../types';
import { formatComparisonCaption } from '../services/listNotes';
import { createStyles } from '../styles/ListHeading.styles';

interface ComparisonCaptionProps {
  periods: ComparedPeriods;
  /** Shown when `periods` have no comparison. */
  fallbackText?: string;
}

/** Names the dates that changes refer to, at the right end of a row. */
export function ComparisonCaption({
  periods,
  fallbackText,
}: ComparisonCaptionProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  const today = useToday();
  return (
    <AppText size="caption" color="secondary" style={styles.caption}>
      {formatComparisonCaption(periods, locale, today) ?? fallbackText}
    </AppText>
  );
}
