import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from './useAppTheme';
import { usePendingAction } from './usePendingAction';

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
  const { isPending, runAction } = usePendingAction(onRefresh);
  return {
    contentContainerStyle: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: spacing.lg + bottomInset,
    },
    keyboardDismissMode: 'interactive',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isPending}
        onRefresh={runAction}
        colors={[tones.accent.text]}
        tintColor={colors.textSecondary}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
