import type { AppTheme } from '../../../theme';
import { INTER_REGULAR_BASE64, INTER_SEMIBOLD_BASE64 } from './guideFonts';

function createFontFace(weight: number, base64: string): string {
  return `@font-face {
    font-family: Inter;
    font-weight: ${weight};
    src: url(data:font/woff;base64,${base64}) format('woff');
  }`;
}

export function createGuideStylesheet({
  colors,
  isDark,
  radii,
  tones,
}: AppTheme): string {
  return `
    ${createFontFace(400, INTER_REGULAR_BASE64)}
    ${createFontFace(600, INTER_SEMIBOLD_BASE64)}
    /* On iOS, -apple-system-body makes rem follow the system's text size. */
    html { font: -apple-system-body; color-scheme: ${
      isDark ? 'dark' : 'light'
    }; }
    * { box-sizing: border-box; margin: 0; }
    body {
      padding: 0 16px 16px;
      background: ${colors.background};
      color: ${tones.neutral.text};
      font: 0.875rem/1.45 Inter, system-ui, sans-serif;
      overflow-wrap: anywhere;
    }
    h2, strong { color: ${colors.text}; font-weight: 600; }
    h2 { display: flex; align-items: center; gap: 10px; margin: 20px 0 8px; font-size: 1rem; }
    h2 span {
      flex: none;
      width: 2em;
      border-radius: 30%;
      background: ${colors.primary};
      color: ${colors.onPrimary};
      font-size: 0.875rem;
      line-height: 2;
      text-align: center;
    }
    .card {
      overflow: hidden;
      margin-top: 12px;
      border: 1px solid ${colors.border};
      border-radius: ${radii.card}px;
      background: ${colors.surface};
    }
    .card > * + * { border-top: 1px solid ${colors.border}; }
    .card > p, summary { padding: 11px 14px; }
    .card strong { display: block; font-size: 0.9375rem; }
    summary { position: relative; padding-right: 40px; list-style: none; }
    summary::-webkit-details-marker { display: none; }
    summary::after {
      content: '';
      position: absolute;
      top: calc(50% - 5px);
      right: 18px;
      padding: 3px;
      border: solid ${colors.textSecondary};
      border-width: 0 2px 2px 0;
      transform: rotate(45deg);
    }
    [open] summary::after { transform: rotate(225deg); }
    ol { padding: 0 14px 6px 34px; }
    li { margin-bottom: 8px; }
    li::marker, a { color: ${tones.accent.text}; }
    code {
      padding: 1px 4px;
      border-radius: 4px;
      background: ${colors.surfaceVariant};
      color: ${colors.text};
      font-size: 0.75rem;
    }
    a { display: inline-block; padding: 12px 0; }
  `;
}
