import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Tone } from '../theme';
import { AppIcon, type IconName } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText, type TextColor } from './AppText';
import { IconTile } from './IconTile';
import { createStyles } from './styles/ListRow.styles';

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  titleLineCount?: number;
  titleEllipsizeMode?: 'middle' | 'tail';
  subtitle?: string;
  /** Shown below `subtitle`. */
  footer?: ReactNode;
  /** Drawn on an IconTile of `iconTone`. Use `leading` for anything else. */
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Muted text on the right. Use `trailing` for anything else. */
  value?: string;
  trailing?: ReactNode;
  /** A switch or a button, rendered outside the row's own touch target. */
  action?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  hasChevron?: boolean;
  /** When defined, a pressable row has the role `radio`; otherwise `button`. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Replaces the text of a pressable row as its accessible name. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleColor,
  titleLineCount = 2,
  titleEllipsizeMode,
  subtitle,
  footer,
  icon,
  iconTone,
  leading,
  value,
  trailing,
  action,
  onPress,
  onLongPress,
  hasChevron,
  isSelected,
  isDisabled = false,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const isChevronShown = hasChevron ?? (onPress !== undefined && !action);
  const contentStyle = [
    styles.content,
    Boolean(action) && styles.contentBeforeAction,
    isDisabled && styles.disabled,
  ];
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View style={styles.texts}>
        <AppText
          size="item"
          weight="medium"
          color={titleColor}
          numberOfLines={titleLineCount}
          ellipsizeMode={titleEllipsizeMode}
          style={styles.text}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText size="caption" color="secondary" style={styles.text}>
            {subtitle}
          </AppText>
        ) : null}
        {footer}
      </View>
      {value ? (
        <AppText
          size="label"
          color="secondary"
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {trailing}
      {isChevronShown && (
        <AppIcon name="chevron-right" style={styles.chevron} />
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <AppPressable
          feedback="highlight"
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {content}
        </AppPressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action && (
        <View style={onPress ? styles.secondaryAction : styles.action}>
          {action}
        </View>
      )}
    </View>
  );
}
