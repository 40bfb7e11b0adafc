/** In dp, as the launcher reports it. */
export interface WidgetSize {
  width: number;
  height: number;
}

export interface WidgetLayout extends WidgetSize {
  isMedium: boolean;
  /** Selects smaller type and padding, for launchers with a dense grid. */
  isCompact: boolean;
}

const MEDIUM_MIN_WIDTH = 250;

// The least space in which "99,999" and "↑ 100%" fit in full-size type.
// With Android's font padding, a line of Inter is 1.45 times its font size.
const FULL_SIZE_SMALL_WIDTH = 170;
const FULL_SIZE_MEDIUM_WIDTH = 330;
const FULL_SIZE_HEIGHT = 168;

/** Users can resize a widget, so its size selects the layout, not its name. */
export function getWidgetLayout({ width, height }: WidgetSize): WidgetLayout {
  const isMedium = width >= MEDIUM_MIN_WIDTH;
  const fullSizeWidth = isMedium ? FULL_SIZE_MEDIUM_WIDTH : FULL_SIZE_SMALL_WIDTH;
  const isCompact = width < fullSizeWidth || height < FULL_SIZE_HEIGHT;
  return { width, height, isMedium, isCompact };
}
