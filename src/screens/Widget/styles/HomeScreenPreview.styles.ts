import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';
import { SMALL_WIDGET_SIZE } from './WidgetPreview.styles';

const APP_ICON_SIZE = 58;

export const createStyles = ({ colors, radii, spacing }: AppTheme) =>
  StyleSheet.create({
    wallpaper: {
      overflow: 'hidden',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radii.sheet + spacing.sm,
    },
    row: { flexDirection: 'row', gap: spacing.md },
    // A narrow screen has room for one column, and the other icons are cut off.
    appIcons: {
      flex: 1,
      height: SMALL_WIDGET_SIZE,
      overflow: 'hidden',
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-around',
    },
    appIcon: {
      width: APP_ICON_SIZE,
      height: APP_ICON_SIZE,
      marginHorizontal: spacing.sm,
      marginVertical: (SMALL_WIDGET_SIZE - 2 * APP_ICON_SIZE) / 4,
      borderRadius: radii.card,
      backgroundColor: colors.onPrimaryTint,
    },
  });
