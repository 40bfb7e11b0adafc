import type { ReactElement } from 'react';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { describeFailure } from '../../../services/failure';

export function OfflineBanner(): ReactElement | null {
  return useIsOnline() ? null : (
    <NoticeBanner
      icon="cloud-off-outline"
      message={describeFailure({ code: 'offline' })}
    />
  );
}
