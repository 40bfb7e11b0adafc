import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from './useAppTheme';
import { useAsyncAction } from './useAsyncAction';

type ScrollProps = Pick<
  ScrollViewProps,
  | 'contentContainerStyle'
  | 'keyboardDismissMode'
  | 'keyboardShouldPersistTaps'
  | 'refreshControl'
>;

/** Returns the bottom safe-area inset, or 0 where the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** Returns a screen's gutters, keyboard handling and pull to refresh. */
export function useScrollProps(
  onRefresh?: () => Promise<unknown>,
): ScrollProps {
  const { colors, spacing, tones } = useAppTheme();
  const bottomInset = useBottomInset();
  const refresh = useAsyncAction(async () => onRefresh?.());
  return {
    contentContainerStyle: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.lg + bottomInset,
    },
    // Android treats `interactive` as `none`.
    keyboardDismissMode: Platform.OS === 'android' ? 'on-drag' : 'interactive',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refresh.isPending}
        onRefresh={refresh.runAction}
        colors={[tones.accent.text]}
        tintColor={colors.textSecondary}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
