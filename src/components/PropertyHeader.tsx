import type { ReactElement, ReactNode } from 'react';
import { useActiveProperty } from '../hooks/useActiveProperty';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppTheme } from '../hooks/useAppTheme';
import { useTextWidth } from '../hooks/useTextWidth';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppIcon } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from './AppText';
import { Avatar } from './Avatar';
import { createStyles } from './styles/PropertyHeader.styles';
import { TabHeader } from './TabHeader';

/** Below this `textWidth`, an avatar and two actions would truncate the name. */
const MIN_WIDTH_FOR_AVATAR = 360;

interface PropertyHeaderProps {
  /** IconButtons with `color="onPrimary"`. */
  actions?: ReactNode;
}

/** A TabHeader that names the active property and opens the property picker. */
export function PropertyHeader({ actions }: PropertyHeaderProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const { name } = useActiveProperty();
  const hasAvatar = useTextWidth().textWidth >= MIN_WIDTH_FOR_AVATAR;
  return (
    <TabHeader
      actions={actions}
      title={
        <AppPressable
          aria-label={`${name}, switch property`}
          onPress={() => navigation.navigate('PropertyPicker')}
          style={styles.button}
        >
          {hasAvatar && (
            <Avatar name={name} backgroundColor={colors.onPrimaryTint} />
          )}
          <AppText
            size="title"
            weight="bold"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={[styles.name, hasAvatar && styles.nameAfterAvatar]}
          >
            {name}
          </AppText>
          <AppIcon name="chevron-down" size={22} color="onPrimary" />
        </AppPressable>
      }
    />
  );
}
