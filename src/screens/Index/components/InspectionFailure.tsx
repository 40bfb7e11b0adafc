import type { ReactElement } from 'react';
import type { IconName } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SectionCard } from '../../../components/SectionCard';
import { StatusMessage } from '../../../components/StatusMessage';
import { useRecoveryAction } from '../../../components/viewmodel/useRecoveryAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Tone } from '../../../theme';
import type { FailureCode, Inspection, Resource } from '../../../types';
import { describeActionFailure } from '../services/actionFailures';
import { formatInspectedUrl } from '../services/urlFormat';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const DEFAULT_APPEARANCE: Appearance = {
  icon: 'alert-circle-outline',
  tone: 'negative',
};
const APPEARANCES: Partial<Record<FailureCode, Appearance>> = {
  free_limit_reached: { icon: 'lock-outline', tone: 'accent' },
  inspection_limit_reached: { icon: 'timer-sand', tone: 'warning' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
};

interface InspectionFailureProps {
  url: string;
  inspection: Resource<Inspection>;
  onUpgrade: () => void;
}

/** Fills the screen, or stands as a banner above an earlier result. */
export function InspectionFailure({
  url,
  inspection,
  onUpgrade,
}: InspectionFailureProps): ReactElement | null {
  const navigation = useAppNavigation();
  const recoveryAction = useRecoveryAction(inspection);
  const { data, failure } = inspection;
  if (failure === undefined) {
    return null;
  }
  const actions: Partial<Record<FailureCode, typeof recoveryAction>> = {
    free_limit_reached: { label: 'Upgrade', onPress: onUpgrade },
    url_outside_property: {
      label: 'Switch property',
      onPress: () => navigation.navigate('PropertyPicker'),
    },
  };
  const action = actions[failure.code] ?? recoveryAction;
  const appearance = APPEARANCES[failure.code] ?? DEFAULT_APPEARANCE;
  const { message, detail } = describeActionFailure(failure, 'Could not check');
  return data ? (
    <NoticeBanner
      {...appearance}
      message={message}
      detail={detail}
      action={action}
    />
  ) : (
    <>
      <SectionCard>
        <AppText size="caption" color="secondary">
          URL
        </AppText>
        <AppText selectable size="label" weight="medium">
          {formatInspectedUrl(url)}
        </AppText>
      </SectionCard>
      <StatusMessage
        {...appearance}
        title={message}
        message={detail}
        action={action}
      />
    </>
  );
}
