import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDependencies } from '../../../hooks/useDependencies';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { useFailureToast } from '../../../hooks/useToast';
import { createStyles } from '../styles/ServiceAccountSteps.styles';

interface AddressBoxProps {
  email: string;
}

export function AddressBox({ email }: AddressBoxProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { sharing } = useDependencies();
  const share = useAsyncAction(() => sharing.shareMessage({ text: email }));
  useFailureToast(share.failure);
  return (
    <View style={styles.addressBox}>
      <AppText selectable size="caption" weight="medium" style={styles.address}>
        {email}
      </AppText>
      <IconButton
        icon="share-variant-outline"
        label="Copy or send the address"
        size={20}
        color="accent"
        onPress={share.runAction}
      />
    </View>
  );
}
