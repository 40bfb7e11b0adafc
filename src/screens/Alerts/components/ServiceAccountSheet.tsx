import type { ReactElement } from 'react';
import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { ModalSheet } from '../../../components/overlay/ModalSheet';
import type { Property, ServiceAccountState } from '../../../types';
import { useServiceAccountVerification } from '../viewmodel/useServiceAccountVerification';
import { AddressBox } from './AddressBox';
import { ServiceAccountSteps } from './ServiceAccountSteps';

export interface ServiceAccountProps {
  property: Property;
  /** The service account's address. */
  email: string;
  state: ServiceAccountState;
}

interface ServiceAccountSheetProps extends ServiceAccountProps {
  onClose: () => void;
}

export function ServiceAccountSheet({
  property,
  email,
  state,
  onClose,
}: ServiceAccountSheetProps): ReactElement {
  const verification = useServiceAccountVerification(property);
  const footer =
    state === 'active' ? (
      <AppButton label="Done" onPress={onClose} />
    ) : (
      <>
        {verification.errorText && (
          <NoticeBanner message={verification.errorText} />
        )}
        <AppButton
          label="Confirm access"
          isLoading={verification.isPending}
          isDisabled={verification.isDisabled}
          onPress={verification.verifyAccess}
        />
      </>
    );
  return (
    <ModalSheet
      isVisible
      title="Check even when my phone is off"
      subtitle={property.name}
      onClose={onClose}
      footer={footer}
    >
      {state === 'notAdded' && (
        <ServiceAccountSteps property={property} email={email} />
      )}
      {state === 'lapsed' && (
        <NoticeBanner
          message="Paused after 14 days without your phone"
          detail="Confirm that you still have access to this property, and the checks resume."
        />
      )}
      {state === 'active' && (
        <>
          <NoticeBanner
            tone="positive"
            message="Rankline checks every six hours"
            detail="Open the app at least every 14 days to keep this on. You get an alert if it pauses."
          />
          <AppText size="label" color="secondary">
            To turn it off, remove this address from the property’s users in
            Search Console.
          </AppText>
          <AddressBox email={email} />
        </>
      )}
    </ModalSheet>
  );
}
