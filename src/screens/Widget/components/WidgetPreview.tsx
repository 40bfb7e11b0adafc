import { type ReactElement, useState } from 'react';
import { Text, type TextProps, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppLogo } from '../../../components/AppLogo';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { getWidgetLayout } from '../../../widget/android/widgetLayout';
import { createChartSvg } from '../../../widget/android/widgetSvg';
import type {
  WidgetMetric,
  WidgetSnapshot,
} from '../../../widget/widgetSnapshot';
import {
  createStyles,
  SMALL_WIDGET_SIZE,
  type WidgetPreviewStyles,
} from '../styles/WidgetPreview.styles';

/** Used until the first layout. */
const INITIAL_WIDTHS = { small: SMALL_WIDGET_SIZE, medium: 334 };
const SIZE_LABELS = { small: 'Small widget', medium: 'Medium widget' };

function FixedText(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

interface ContentProps {
  snapshot: WidgetSnapshot;
  isMedium: boolean;
  styles: WidgetPreviewStyles;
}

function SnapshotContent({
  snapshot,
  isMedium,
  styles,
}: ContentProps): ReactElement {
  function renderMetric(
    label: string,
    { value, change }: WidgetMetric,
  ): ReactElement {
    return (
      <View style={styles.metric}>
        <FixedText style={styles.caption}>{label}</FixedText>
        <View style={styles.valueRow}>
          <FixedText style={styles.value}>{value}</FixedText>
          {change && (
            <FixedText style={styles[`${change.tone}Badge`]}>
              {change.label}
            </FixedText>
          )}
        </View>
      </View>
    );
  }

  const title = (
    <FixedText style={styles.title}>{snapshot.propertyName}</FixedText>
  );
  const period = (
    <FixedText style={styles.period}>{snapshot.periodLabel}</FixedText>
  );
  const metrics = (
    <>
      {renderMetric('Clicks', snapshot.clicks)}
      {renderMetric('Impressions', snapshot.impressions)}
    </>
  );
  if (!isMedium) {
    return (
      <>
        {title}
        {metrics}
        {period}
      </>
    );
  }
  return (
    <>
      <View style={styles.valueRow}>
        <AppLogo size={styles.logo.width} />
        <View style={styles.headerTitle}>{title}</View>
        {period}
      </View>
      <View style={styles.metrics}>{metrics}</View>
      <SvgXml xml={createChartSvg(snapshot.chartPoints, styles.chart)} />
    </>
  );
}

interface WidgetPreviewProps {
  /** A medium widget fills the available width. */
  size: 'small' | 'medium';
  snapshot: WidgetSnapshot | null;
}

/** Draws `snapshot` in the layout of the native widgets. */
export function WidgetPreview({
  size,
  snapshot,
}: WidgetPreviewProps): ReactElement {
  const [width, setWidth] = useState(0);
  const layout = getWidgetLayout({
    width: width || INITIAL_WIDTHS[size],
    height: SMALL_WIDGET_SIZE,
  });
  const styles = createStyles(useAppTheme(), layout);
  return (
    <View
      accessible
      role="img"
      aria-label={`${SIZE_LABELS[size]}: ${
        snapshot?.accessibilityLabel ?? 'No property yet'
      }`}
      onLayout={event => setWidth(Math.round(event.nativeEvent.layout.width))}
      style={[styles.card, size === 'small' && styles.smallCard]}
    >
      {snapshot ? (
        <SnapshotContent
          snapshot={snapshot}
          isMedium={size === 'medium'}
          styles={styles}
        />
      ) : (
        <View style={styles.centeredContent}>
          <AppLogo size={styles.logo.width} />
          <FixedText style={styles.title}>No property yet</FixedText>
          <FixedText numberOfLines={2} style={styles.caption}>
            {'Open Rankline\nto choose one.'}
          </FixedText>
        </View>
      )}
    </View>
  );
}
