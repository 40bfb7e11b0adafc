import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { lightTheme } from '../../theme';
import type { WidgetSize } from './widgetLayout';

// These colours are the same in both themes.
const { primary, onPrimary } = lightTheme.colors;
const LINE_COLOR = lightTheme.metricColors.clicks;

const LINE_WIDTH = 2;
const LINE_ATTRIBUTES = 'fill="none" stroke-linecap="round" stroke-linejoin="round"';

export const LOGO_SVG = `<svg viewBox="0 0 100 100">
  <rect width="100" height="100" rx="25" fill="${primary}"/>
  <path d="M20 70 38 52 52 63 76 34" stroke="${onPrimary}" stroke-width="9" ${LINE_ATTRIBUTES}/>
  <circle cx="76" cy="34" r="9" fill="${onPrimary}"/>
</svg>`;

export function createChartSvg(points: number[], { width, height }: WidgetSize): string {
  const scaleX = scaleLinear([0, points.length - 1], [LINE_WIDTH, width - LINE_WIDTH]);
  const scaleY = scaleLinear([0, 1], [height - LINE_WIDTH, LINE_WIDTH]);
  const createPath = line<number>((_, index) => scaleX(index), scaleY);
  const path = createPath(points) ?? '';

  return `<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
  <path d="${path}" stroke="${LINE_COLOR}" stroke-width="${LINE_WIDTH}" ${LINE_ATTRIBUTES}/>
</svg>`;
}
