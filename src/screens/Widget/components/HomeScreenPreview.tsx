import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useDependencies } from '../../../hooks/useDependencies';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { WidgetSnapshot } from '../../../widget/widgetSnapshot';
import { createStyles } from '../styles/HomeScreenPreview.styles';
import { WidgetPreview } from './WidgetPreview';

const APP_ICON_COUNT = 4;

interface HomeScreenPreviewProps {
  snapshot: WidgetSnapshot | null;
}

/** Both widget sizes on a wallpaper. */
export function HomeScreenPreview({
  snapshot,
}: HomeScreenPreviewProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { colors, metricColors } = useAppTheme();
  const { GradientFill } = useDependencies().views;
  return (
    <View style={styles.wallpaper}>
      <GradientFill colors={[colors.header, metricColors.impressions]} />
      <WidgetPreview size="medium" snapshot={snapshot} />
      <View style={styles.row}>
        <WidgetPreview size="small" snapshot={snapshot} />
        <View style={styles.appIcons}>
          {Array.from({ length: APP_ICON_COUNT }, (_, index) => (
            <View key={index} style={styles.appIcon} />
          ))}
        </View>
      </View>
    </View>
  );
}
