import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from './AppText';
import { createStyles } from './styles/TabHeader.styles';

interface TabHeaderProps {
  title: string | ReactElement;
  /** IconButtons with `color="onPrimary"`. */
  actions?: ReactNode;
}

/** The indigo header of a tab's first screen. */
export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText
            role="heading"
            size="heading"
            weight="bold"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}
