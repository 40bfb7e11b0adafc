import { memo, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { SectionCard } from '../../../components/SectionCard';
import { SectionTitle } from '../../../components/SectionTitle';
import { useDependencies } from '../../../hooks/useDependencies';
import type { DailyHistory } from '../../../services/dailyHistory';
import { formatDay } from '../../../services/dates/dayFormat';
import { listUnfinishedDays } from '../services/dashboardSummary';
import { MetricsRow } from './MetricsRow';

interface UnfinishedDaysProps {
  history: DailyHistory;
}

export const UnfinishedDays = memo(function UnfinishedDaysView({
  history,
}: UnfinishedDaysProps): ReactElement | null {
  const { locale } = useDependencies();
  const days = listUnfinishedDays(history);
  if (days.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Still counting" />
      <SectionCard hasDividers>
        {days.map(({ day, ...metrics }) => (
          <MetricsRow
            key={day}
            title={formatDay(day, locale, 'weekdayAndDay')}
            metrics={metrics}
          />
        ))}
      </SectionCard>
      <AppText size="caption" color="secondary">
        Google takes two to three days to finish counting, so these figures will
        still grow. Its days follow Pacific Time.
      </AppText>
    </>
  );
});
