import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Tone } from '../theme';
import { AppButton, type AppButtonProps } from './AppButton';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { createStyles } from './styles/StatusMessage.styles';

interface StatusMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: AppButtonProps;
  /** Shown below `action`. */
  children?: ReactNode;
}

/** An empty or error state, centred in the remaining space. */
export function StatusMessage({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: StatusMessageProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View aria-live="polite" style={styles.texts}>
        <AppText
          role="heading"
          size="title"
          weight="semibold"
          style={styles.text}
        >
          {title}
        </AppText>
        <AppText size="label" color="secondary" style={styles.text}>
          {message}
        </AppText>
      </View>
      {action && <AppButton style={styles.action} {...action} />}
      {children}
    </View>
  );
}
