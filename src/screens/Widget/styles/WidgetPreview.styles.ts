import { StyleSheet } from 'react-native';
import type { AppTheme } from '../../../theme';
import { createStyles as createWidgetStyles } from '../../../widget/android/styles/TrafficWidget.styles';
import type { WidgetLayout } from '../../../widget/android/widgetLayout';

export const SMALL_WIDGET_SIZE = 170;

/** The Android widget's own styles, with React Native's in place of those that it lacks. */
export function createStyles(theme: AppTheme, layout: WidgetLayout) {
  const widgetStyles = createWidgetStyles(theme, layout);
  const { caption, card, centeredContent, metrics } = widgetStyles;
  return {
    ...widgetStyles,
    ...StyleSheet.create({
      card: {
        ...card,
        width: '100%',
        height: layout.height,
        overflow: 'hidden',
        justifyContent: 'space-between',
        boxShadow: `0 0 0 1px ${theme.colors.border}`,
      },
      smallCard: { width: SMALL_WIDGET_SIZE },
      centeredContent: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: centeredContent.flexGap,
      },
      metrics: { flexDirection: 'row', gap: metrics.flexGap },
      metric: { alignItems: 'flex-start' },
      period: { ...caption, textAlign: 'left' },
    }),
  };
}

export type WidgetPreviewStyles = ReturnType<typeof createStyles>;
