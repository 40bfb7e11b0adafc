import type { ReactElement, RefObject } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Report } from '../services/report';
import { createStyles } from '../styles/ShareButtons.styles';
import { useShareActions } from '../viewmodel/useShareActions';
import { LinkDialog } from './LinkDialog';

interface ShareButtonsProps {
  report: Report;
  imageRef: RefObject<View | null>;
  /** False while a part of the image is still loading. */
  isImageReady: boolean;
}

export function ShareButtons({
  report,
  imageRef,
  isImageReady,
}: ShareButtonsProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const actions = useShareActions(report, imageRef);
  const { imageSharing, linkCreation } = actions;
  return (
    <View style={styles.row}>
      <AppButton
        icon="image-outline"
        label="Image"
        accessibilityLabel="Share as image"
        isLoading={imageSharing.isPending}
        isDisabled={!isImageReady}
        onPress={imageSharing.runAction}
        style={styles.button}
      />
      <AppButton
        variant="tonal"
        icon="link-variant"
        label="Link"
        accessibilityLabel="Share as link"
        isDisabled={!isImageReady}
        onPress={actions.openLinkDialog}
        style={styles.button}
      />
      <AppButton
        variant="tonal"
        icon="table-large"
        label="CSV"
        accessibilityLabel="Share daily figures as CSV"
        onPress={actions.shareCsv}
        style={styles.button}
      />
      {actions.isLinkDialogVisible && (
        <LinkDialog
          title="Share a link?"
          message="Anyone with the link can see this report, without signing in. It works for 7 days, and you can revoke it sooner under Links. Sharing the same report again renews the same link."
          confirmLabel="Create link"
          request={linkCreation}
          onConfirm={linkCreation.runAction}
          onCancel={actions.closeLinkDialog}
        />
      )}
    </View>
  );
}
