'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, type WidgetRepresentation } from 'react-native-android-widget';
import { darkTheme, lightTheme, type AppTheme } from '../../theme';
import type { WidgetSnapshot } from '../widgetSnapshot';
import { createStyles } from './styles/TrafficWidget.styles';
import { MediumContent, NoPropertyContent, SmallContent } from './WidgetContent';
import { getWidgetLayout, type WidgetSize } from './widgetLayout';

interface TrafficWidgetProps {
  snapshot: WidgetSnapshot | null;
  size: WidgetSize;
  theme: AppTheme;
}

function TrafficWidget({ snapshot, size, theme }: TrafficWidgetProps): ReactElement {
  const layout = getWidgetLayout(size);
  const styles = createStyles(theme, layout);

  if (!snapshot) {
    return (
      <FlexWidget style={styles.card} clickAction="OPEN_APP" accessibilityLabel="No property yet. Open Rankline to choose one.">
        <NoPropertyContent styles={styles} />
      </FlexWidget>
    );
  }

  const Content = layout.isMedium ? MediumContent : SmallContent;
  return (
    <FlexWidget
      style={styles.card}
      clickAction="OPEN_URI"
      clickActionData={{ uri: snapshot.deepLink }}
      accessibilityLabel={snapshot.accessibilityLabel}
    >
      <Content snapshot={snapshot} styles={styles} />
    </FlexWidget>
  );
}

/** Returns both themes, between which the launcher switches by itself. */
export function renderTrafficWidget(snapshot: WidgetSnapshot | null, size: WidgetSize): WidgetRepresentation {
  return {
    light: <TrafficWidget snapshot={snapshot} size={size} theme={lightTheme} />,
    dark: <TrafficWidget snapshot={snapshot} size={size} theme={darkTheme} />,
  };
}
