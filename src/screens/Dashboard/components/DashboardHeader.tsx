import { memo, type ReactElement } from 'react';
import { PropertyHeader } from '../../../components/PropertyHeader';
import { AlertBell } from './AlertBell';
import { ShareButton } from './ShareButton';

export const DashboardHeader = memo(
  function DashboardHeaderView(): ReactElement {
    return (
      <PropertyHeader
        actions={
          <>
            <AlertBell />
            <ShareButton />
          </>
        }
      />
    );
  },
);
