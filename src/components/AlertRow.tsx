import type { ComponentProps, ReactElement } from 'react';
import { useDependencies } from '../hooks/useDependencies';
import { describeAlert } from '../services/alerts/alertText';
import type { Tone } from '../theme';
import type { Alert, AlertType } from '../types';
import type { IconName } from './AppIcon';
import { ListRow } from './ListRow';

const ALERT_ICONS: Record<AlertType, { icon: IconName; iconTone: Tone }> = {
  drop: { icon: 'trending-down', iconTone: 'negative' },
  spike: { icon: 'trending-up', iconTone: 'positive' },
  reachedOne: { icon: 'trophy-outline', iconTone: 'positive' },
  daily: { icon: 'calendar-today-outline', iconTone: 'accent' },
  weekly: { icon: 'calendar-week-outline', iconTone: 'accent' },
  proofLapsed: { icon: 'pause-circle-outline', iconTone: 'warning' },
};

interface AlertRowProps
  extends Pick<
    ComponentProps<typeof ListRow>,
    'action' | 'footer' | 'trailing' | 'onPress'
  > {
  alert: Alert;
}

export function AlertRow({ alert, ...rowProps }: AlertRowProps): ReactElement {
  const { title, detail } = describeAlert(alert, useDependencies().locale);
  const { icon, iconTone } = ALERT_ICONS[alert.type];
  return (
    <ListRow
      icon={icon}
      iconTone={alert.isMuted ? 'neutral' : iconTone}
      title={title}
      titleLineCount={4}
      subtitle={detail}
      hasChevron={false}
      {...rowProps}
    />
  );
}
