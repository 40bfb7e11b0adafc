import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { styles } from './styles/Tile.styles';

const CORNER_RATIO = 0.3;

interface TileProps {
  size: number;
  backgroundColor: string;
  children: ReactNode;
}

/** A decorative rounded square that centres its content. */
export function Tile({
  size,
  backgroundColor,
  children,
}: TileProps): ReactElement {
  const borderRadius = size * CORNER_RATIO;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor },
      ]}
    >
      {children}
    </View>
  );
}
