import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { createStyles } from './styles/Overlay.styles';

interface OverlayLayerProps {
  /** Hides `children` from screen readers. */
  isCovered: boolean;
  children: ReactNode;
}

/** Holds the screens, or one sheet or dialog above them. */
export function OverlayLayer({
  isCovered,
  children,
}: OverlayLayerProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      {children}
    </View>
  );
}
