'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import type { WidgetMetric, WidgetSnapshot } from '../widgetSnapshot';
import type { WidgetStyles } from './styles/TrafficWidget.styles';
import { createChartSvg, LOGO_SVG } from './widgetSvg';
import { WidgetText } from './WidgetText';

// The library calls these components as plain functions, so they use no hooks,
// and the React Compiler must add none.
interface StyleProps {
  styles: WidgetStyles;
}

interface MetricProps extends StyleProps {
  label: string;
  metric: WidgetMetric;
}

function Metric({ label, metric, styles }: MetricProps): ReactElement {
  const { value, change } = metric;
  return (
    <FlexWidget>
      <WidgetText text={label} style={styles.caption} />
      <FlexWidget style={styles.valueRow}>
        <WidgetText text={value} style={styles.value} />
        {change && <WidgetText text={change.label} style={styles[`${change.tone}Badge`]} />}
      </FlexWidget>
    </FlexWidget>
  );
}

interface ContentProps extends StyleProps {
  snapshot: WidgetSnapshot;
}

export function SmallContent({ snapshot, styles }: ContentProps): ReactElement {
  return (
    <FlexWidget style={styles.content}>
      <WidgetText text={snapshot.propertyName} style={styles.title} />
      <Metric label="Clicks" metric={snapshot.clicks} styles={styles} />
      <Metric label="Impressions" metric={snapshot.impressions} styles={styles} />
      <WidgetText text={snapshot.periodLabel} style={styles.caption} />
    </FlexWidget>
  );
}

export function MediumContent({ snapshot, styles }: ContentProps): ReactElement {
  return (
    <FlexWidget style={styles.content}>
      <FlexWidget style={styles.header}>
        <SvgWidget svg={LOGO_SVG} style={styles.logo} />
        <FlexWidget style={styles.headerTitle}>
          <WidgetText text={snapshot.propertyName} style={styles.title} />
        </FlexWidget>
        <WidgetText text={snapshot.periodLabel} style={styles.caption} />
      </FlexWidget>
      <FlexWidget style={styles.metrics}>
        <Metric label="Clicks" metric={snapshot.clicks} styles={styles} />
        <Metric label="Impressions" metric={snapshot.impressions} styles={styles} />
      </FlexWidget>
      <SvgWidget svg={createChartSvg(snapshot.chartPoints, styles.chart)} style={styles.chart} />
    </FlexWidget>
  );
}

export function NoPropertyContent({ styles }: StyleProps): ReactElement {
  return (
    <FlexWidget style={styles.centeredContent}>
      <SvgWidget svg={LOGO_SVG} style={styles.logo} />
      <WidgetText text="No property yet" style={styles.title} />
      <WidgetText text={'Open Rankline\nto choose one.'} style={styles.caption} maxLines={2} />
    </FlexWidget>
  );
}
