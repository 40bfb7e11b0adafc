import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAppTheme } from '../hooks/useAppTheme';
import { Tile } from './Tile';

interface AppLogoProps {
  size?: number;
}

export function AppLogo({ size = 36 }: AppLogoProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Tile size={size} backgroundColor={colors.primary}>
      <Svg width={size} height={size} viewBox="0 0 36 36">
        <Path
          d="M8 24.5l6.5-7 4.5 4 8.5-9.5"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={27.5} cy={12} r={2.8} fill={colors.onPrimary} />
      </Svg>
    </Tile>
  );
}
