import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppButton } from '../AppButton';
import { AppText } from '../AppText';
import { Overlay } from './Overlay';
import { createStyles } from './styles/ConfirmDialog.styles';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between `message` and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  if (!isVisible) {
    return null;
  }
  return (
    <Overlay variant="dialog" onClose={onCancel}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onCancel}
        style={styles.dialog}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" size="title" weight="semibold">
            {title}
          </AppText>
          <AppText size="label" color="secondary">
            {message}
          </AppText>
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <AppButton
            variant="tonal"
            label={cancelLabel}
            onPress={onCancel}
            style={styles.button}
          />
          <AppButton
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
            style={styles.button}
          />
        </View>
      </View>
    </Overlay>
  );
}
