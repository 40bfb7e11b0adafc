import type { ComponentProps, ReactElement } from 'react';
import { DetailHeader } from '../../../components/DetailHeader';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { LockedView } from './LockedView';

interface LockedScreenProps extends ComponentProps<typeof LockedView> {
  title: string;
}

export function LockedScreen({
  title,
  feature,
}: LockedScreenProps): ReactElement {
  return (
    <ScreenLayout header={<DetailHeader title={title} />}>
      <LockedView feature={feature} />
    </ScreenLayout>
  );
}
