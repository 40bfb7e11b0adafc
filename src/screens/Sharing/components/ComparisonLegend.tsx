import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { createStyles } from '../styles/ReportImage.styles';

export function ComparisonLegend(): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.row}>
      <Svg width={19} height={2}>
        <Path
          d="M1 1H18"
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeDasharray="3 4"
          strokeLinecap="round"
        />
      </Svg>
      <AppText size="caption" color="secondary">
        Comparison
      </AppText>
    </View>
  );
}
