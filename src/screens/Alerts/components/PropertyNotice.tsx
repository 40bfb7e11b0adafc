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
        detail="You lost access to this property. Ask an owner to add you again in Search Console."
      />
    );
  }
  if (status.isBelowFloor) {
    return (
      <NoticeBanner
        tone="accent"
        message="Too few clicks for drops and spikes"
        detail="These two need an average of 20 clicks a day. The others still work."
      />
    );
  }
  return null;
}
