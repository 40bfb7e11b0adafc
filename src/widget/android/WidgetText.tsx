'use no memo';

import type { ReactElement } from 'react';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

interface WidgetTextProps {
  text: string;
  style: TextWidgetStyle;
  maxLines?: number;
}

/** A widget cannot grow or scroll, so its text ignores the system's font scale. */
export function WidgetText({ text, style, maxLines = 1 }: WidgetTextProps): ReactElement {
  return <TextWidget text={text} style={style} maxLines={maxLines} truncate="END" allowFontScaling={false} />;
}
