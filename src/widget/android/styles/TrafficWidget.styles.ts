import type { FlexWidgetStyle, HexColor, TextWidgetStyle } from 'react-native-android-widget';
import type { AppTheme, Tone } from '../../../theme';
import type { WidgetLayout } from '../widgetLayout';

// headerHeight covers the medium layout's title and metrics, above the chart.
const FULL_SIZES = { padding: 14, title: 14, caption: 12, value: 22, badge: 12, metricGap: 20, headerHeight: 88 };
const COMPACT_SIZES = { padding: 10, title: 12, caption: 11, value: 16, badge: 10, metricGap: 10, headerHeight: 74 };

/** Narrows a `#rrggbb` theme colour to the type that the library requires. */
function toHexColor(color: string): HexColor {
  return `#${color.slice(1)}`;
}

export function createStyles(theme: AppTheme, layout: WidgetLayout) {
  const { colors, fonts, radii, spacing, tones } = theme;
  const sizes = layout.isCompact ? COMPACT_SIZES : FULL_SIZES;
  const content = {
    width: layout.width - 2 * sizes.padding,
    height: layout.height - 2 * sizes.padding,
  };

  function createBadgeStyle(tone: Tone) {
    return {
      marginLeft: spacing.xs,
      paddingHorizontal: spacing.xs,
      paddingVertical: 2,
      borderRadius: radii.badge,
      backgroundColor: toHexColor(tones[tone].background),
      color: toHexColor(tones[tone].text),
      fontFamily: fonts.semibold,
      fontSize: sizes.badge,
    };
  }

  return {
    card: {
      width: 'match_parent',
      height: 'match_parent',
      padding: sizes.padding,
      borderRadius: radii.sheet,
      backgroundColor: toHexColor(colors.surface),
    },
    content: { ...content, justifyContent: 'space-between' },
    centeredContent: { ...content, alignItems: 'center', justifyContent: 'center', flexGap: spacing.sm },
    header: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
    headerTitle: { flex: 1, width: 0, marginHorizontal: spacing.sm },
    logo: { width: 20, height: 20 },
    metrics: { flexDirection: 'row', flexGap: sizes.metricGap },
    valueRow: { flexDirection: 'row', alignItems: 'center' },
    chart: { width: content.width, height: Math.max(content.height - sizes.headerHeight, spacing.sm) },
    title: { color: toHexColor(colors.text), fontFamily: fonts.semibold, fontSize: sizes.title },
    caption: {
      color: toHexColor(colors.textSecondary),
      fontFamily: fonts.regular,
      fontSize: sizes.caption,
      textAlign: 'center',
    },
    value: { color: toHexColor(colors.text), fontFamily: fonts.bold, fontSize: sizes.value },
    positiveBadge: createBadgeStyle('positive'),
    negativeBadge: createBadgeStyle('negative'),
    neutralBadge: createBadgeStyle('neutral'),
  } satisfies Record<string, FlexWidgetStyle | TextWidgetStyle>;
}

export type WidgetStyles = ReturnType<typeof createStyles>;
