import { type ReactElement, useState } from 'react';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import type { Tone } from '../../../theme';
import type { ServiceAccountState } from '../../../types';
import {
  type ServiceAccountProps,
  ServiceAccountSheet,
} from './ServiceAccountSheet';

const STATE_TEXTS: Record<
  ServiceAccountState,
  { subtitle: string; label: string; tone: Tone }
> = {
  notAdded: {
    subtitle: 'Takes a minute in Search Console',
    label: 'Set up',
    tone: 'accent',
  },
  active: { subtitle: 'Every six hours', label: 'On', tone: 'positive' },
  lapsed: {
    subtitle: 'Your access wasn’t confirmed for 14 days',
    label: 'Paused',
    tone: 'warning',
  },
};

export function ServiceAccountRow(props: ServiceAccountProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { subtitle, ...badge } = STATE_TEXTS[props.state];
  return (
    <>
      <ListRow
        title="Check even when my phone is off"
        subtitle={subtitle}
        trailing={<Badge {...badge} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ServiceAccountSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
