import type { ReactElement } from 'react';
import { NoticeBanner } from '../../../components/NoticeBanner';
import type { PropertyAlertStatus } from '../../../types';

interface PropertyNoticeProps {
  status: PropertyAlertStatus;
}

export function PropertyNotice({
  status,
}: PropertyNoticeProps): ReactElement | null {
  if (status.hasLostAccess) {
    return (
      <NoticeBanner
        tone="negative"
        message="Alerts have stopped"
        detail="Your account lost access to this property. They resume once an owner adds you again in Search Console."
      />
    );
  }
  if (status.isBelowFloor) {
    return (
      <NoticeBanner
        tone="accent"
        message="Too few clicks for drops and spikes"
        detail="They need a week that averages 20 clicks a day. The other alerts work as usual."
      />
    );
  }
  return null;
}
