import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { NoticeBanner } from '../../../components/NoticeBanner';
import { SectionCard } from '../../../components/SectionCard';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSignIn } from '../../../hooks/useSignIn';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { describeFailure } from '../../../services/failure';
import { createStyles } from '../styles/PickerList.styles';

interface PickerFooterProps {
  onExport: (() => void) | undefined;
}

export function PickerFooter({ onExport }: PickerFooterProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const signIn = useSignIn();
  return (
    <View style={styles.footer}>
      {signIn.failure && (
        <NoticeBanner
          tone="negative"
          message={describeFailure(signIn.failure)}
          action={{ label: 'Retry', onPress: signIn.runAction }}
        />
      )}
      <SectionCard hasDividers>
        <ListRow
          icon="account-plus-outline"
          title="Add account"
          isDisabled={signIn.isPending}
          onPress={signIn.runAction}
        />
        <ListRow
          icon="check-decagram-outline"
          title="Verify a new property"
          onPress={() => navigation.navigate('VerificationGuide')}
        />
        {onExport && (
          <ListRow
            icon="export-variant"
            title="Export as CSV"
            onPress={onExport}
          />
        )}
      </SectionCard>
    </View>
  );
}
