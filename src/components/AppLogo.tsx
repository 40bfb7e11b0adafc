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
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d="M20 70L38 52L52 63L76 34"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={76} cy={34} r={9} fill={colors.onPrimary} />
      </Svg>
    </Tile>
  );
}
