import type { ReactElement } from 'react';
import { StatusMessage } from '../../../components/StatusMessage';
import { usePeriodFormatter } from '../../../hooks/usePeriodFormatter';
import { usePeriodChoice } from '../../../hooks/useReportOptions';
import {
  type DailyHistory,
  getAvailablePeriod,
} from '../../../services/dailyHistory';

interface NoPeriodDataMessageProps {
  history: DailyHistory;
}

export function NoPeriodDataMessage({
  history,
}: NoPeriodDataMessageProps): ReactElement {
  const [choice, choosePeriod] = usePeriodChoice();
  const formatPeriod = usePeriodFormatter();
  const availableDates = formatPeriod(getAvailablePeriod(history));
  return (
    <StatusMessage
      icon="calendar-blank-outline"
      title="No data for these dates"
      message={`This property has data for\n${availableDates}.`}
      action={{
        label: 'Show the latest 28 days',
        onPress: () =>
          choosePeriod({ ...choice, base: 'last28Days', stepCount: 0 }),
      }}
    />
  );
}
