import type { ReactElement } from 'react';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useDependencies } from '../../../hooks/useDependencies';
import type { DailyHistory } from '../../../services/dailyHistory';
import { getReportingDay } from '../../../services/dates/days';
import type { Resource } from '../../../types';
import { describeSilence } from '../services/dashboardSummary';

interface SilenceBannerProps {
  resource: Resource<DailyHistory>;
}

export function SilenceBanner({
  resource: { data, fetchedAt },
}: SilenceBannerProps): ReactElement | null {
  const { locale } = useDependencies();
  if (data === undefined || fetchedAt === undefined) {
    return null;
  }
  const message = describeSilence(data, getReportingDay(fetchedAt), locale);
  if (message === undefined) {
    return null;
  }
  return (
    <NoticeBanner
      message={message}
      detail="Its reports may be late, or these results no longer show your pages."
    />
  );
}
