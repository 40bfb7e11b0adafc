import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { useAppTheme } from '../hooks/useAppTheme';
import { useTextWidth } from '../hooks/useTextWidth';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Tone } from '../theme';
import type { AppButtonProps } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { createStyles } from './styles/NoticeBanner.styles';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-outline',
  neutral: 'information-outline',
  positive: 'check-circle-outline',
  warning: 'alert-outline',
  negative: 'alert-circle-outline',
};

interface NoticeBannerProps {
  message: string;
  /** A second, smaller line. */
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<AppButtonProps, 'label' | 'onPress' | 'isLoading'>;
  style?: StyleProp<ViewStyle>;
}

export function NoticeBanner({
  message,
  detail,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  action,
  style,
}: NoticeBannerProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const toneColors = useAppTheme().tones[tone];
  const { isNarrow } = useTextWidth();
  // An icon and an action together would leave the text too little width.
  const hasIcon = !isNarrow || action === undefined;
  return (
    <View
      style={[styles.banner, { backgroundColor: toneColors.background }, style]}
    >
      <View
        accessible
        role={tone === 'negative' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.content}
      >
        {hasIcon && (
          <AppIcon name={icon} size={18} color={tone} style={styles.icon} />
        )}
        <View style={styles.texts}>
          <AppText size="label" weight="medium" color={tone}>
            {message}
          </AppText>
          {detail ? (
            <AppText size="caption" color={tone}>
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      {action && (
        <AppPressable
          aria-label={action.label}
          disabled={action.isLoading}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          {action.isLoading ? (
            <ActivityIndicator aria-hidden color={toneColors.text} />
          ) : (
            <AppText size="label" weight="bold" color={tone}>
              {action.label}
            </AppText>
          )}
        </AppPressable>
      )}
    </View>
  );
}
