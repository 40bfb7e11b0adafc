import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText } from '../../../components/AppText';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { createUsersLink } from '../../../services/searchConsoleLinks';
import type { Property } from '../../../types';
import { createStyles } from '../styles/ServiceAccountSteps.styles';
import { AddressBox } from './AddressBox';
import { NumberedStep } from './NumberedStep';

interface ServiceAccountStepsProps {
  property: Property;
  email: string;
}

export function ServiceAccountSteps({
  property,
  email,
}: ServiceAccountStepsProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const openUrl = useOpenUrl();
  const isOwner = property.permissionLevel === 'owner';
  return (
    <View style={styles.steps}>
      <AppText size="label" color="secondary">
        Checks normally need the Google sign-in on your phone. With read-only
        access of its own, Rankline can check at any time.
      </AppText>
      <NumberedStep
        number={1}
        text={
          isOwner
            ? 'Copy this address.'
            : 'Send this address to an owner of the property.'
        }
      >
        <AddressBox email={email} />
      </NumberedStep>
      <NumberedStep
        number={2}
        text={`${
          isOwner ? 'Add' : 'They add'
        } it under “Users and permissions” in Search Console, as a Restricted user.`}
      >
        {isOwner && (
          <AppButton
            variant="tonal"
            icon="open-in-new"
            label="Open Search Console"
            onPress={() => openUrl(createUsersLink(property.siteUrl))}
          />
        )}
      </NumberedStep>
      <NumberedStep number={3} text="Come back and confirm." />
    </View>
  );
}
