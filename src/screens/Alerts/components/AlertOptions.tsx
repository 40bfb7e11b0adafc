import type { ReactElement } from 'react';
import { SectionCard } from '../../../components/SectionCard';
import { SectionTitle } from '../../../components/SectionTitle';
import type { Property, PropertyAlertStatus } from '../../../types';
import { useAlertPreferences } from '../viewmodel/useAlertPreferences';
import { useDeliveryViewModel } from '../viewmodel/useDeliveryViewModel';
import { ServiceAccountRow } from './ServiceAccountRow';
import { SwitchRow } from './SwitchRow';

interface AlertOptionsProps {
  property: Property;
  status: PropertyAlertStatus | undefined;
}

export function AlertOptions({
  property,
  status,
}: AlertOptionsProps): ReactElement {
  const { muteWeeklyPattern, changePreferences } = useAlertPreferences();
  const { emailAddress, isEmailOn, setEmailOn, serviceAccountEmail } =
    useDeliveryViewModel(property.accountId);
  return (
    <>
      <SectionTitle title="Options" />
      <SectionCard hasDividers>
        <SwitchRow
          title="Mute my usual weekly pattern"
          subtitle="A dip or peak that comes every week is listed without a notification"
          value={muteWeeklyPattern}
          onChange={isOn => changePreferences({ muteWeeklyPattern: isOn })}
        />
        {emailAddress !== undefined && (
          <SwitchRow
            title="Also send by email"
            subtitle={emailAddress}
            value={isEmailOn}
            onChange={setEmailOn}
          />
        )}
        {serviceAccountEmail !== undefined &&
          status &&
          !status.hasLostAccess && (
            <ServiceAccountRow
              property={property}
              email={serviceAccountEmail}
              state={status.serviceAccountState}
            />
          )}
      </SectionCard>
    </>
  );
}
