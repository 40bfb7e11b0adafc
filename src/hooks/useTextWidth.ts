import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 375;

/** The window's width, reduced by the system's text scale. */
export function useTextWidth(): { textWidth: number; isNarrow: boolean } {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = width / fontScale;
  return { textWidth, isNarrow: textWidth < NARROW_WIDTH };
}
