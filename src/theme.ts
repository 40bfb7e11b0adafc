/** A text colour and the background on which it has a contrast of 4.5:1. */
export interface ToneColors {
  text: string;
  background: string;
}

export type Appearance = 'system' | 'light' | 'dark';

export type Tone = 'accent' | 'positive' | 'negative' | 'warning' | 'neutral';

const lightColors = {
  background: '#f9fafb',
  surface: '#ffffff',
  surfaceVariant: '#f3f4f6',
  surfaceSelected: '#ffffff',
  border: '#e5e7eb',
  text: '#111827',
  textSecondary: '#6b7280',
  textDisabled: '#c4c9d2',
  header: '#4f46e5',
  primary: '#4f46e5',
  onPrimary: '#ffffff',
  onPrimaryTint: 'rgba(255, 255, 255, 0.16)',
  destructive: '#dc2626',
  segmentTrack: '#eef0f3',
  switchTrack: '#d1d5db',
  toast: '#1f2937',
  backdrop: 'rgba(17, 24, 39, 0.5)',
};

const darkColors: typeof lightColors = {
  background: '#0b0f19',
  surface: '#151b2b',
  surfaceVariant: '#1e2638',
  surfaceSelected: '#374160',
  border: '#273044',
  text: '#f3f4f6',
  textSecondary: '#9ca3af',
  textDisabled: '#475069',
  header: '#1e1b4b',
  primary: '#4f46e5',
  onPrimary: '#ffffff',
  onPrimaryTint: 'rgba(255, 255, 255, 0.16)',
  destructive: '#dc2626',
  segmentTrack: '#1e2638',
  switchTrack: '#3a445e',
  toast: '#2d3650',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

const lightTones: Record<Tone, ToneColors> = {
  accent: { text: '#4f46e5', background: '#eef2ff' },
  positive: { text: '#047857', background: '#ecfdf5' },
  negative: { text: '#b91c1c', background: '#fef2f2' },
  warning: { text: '#92400e', background: '#fef3c7' },
  neutral: { text: '#4b5563', background: '#f3f4f6' },
};

const darkTones: Record<Tone, ToneColors> = {
  accent: { text: '#a5b4fc', background: '#23275a' },
  positive: { text: '#6ee7b7', background: '#0c2f27' },
  negative: { text: '#fca5a5', background: '#3a1a1f' },
  warning: { text: '#fcd34d', background: '#33270e' },
  neutral: { text: '#b4bac5', background: '#1e2638' },
};

const sharedTokens = {
  metricColors: {
    clicks: '#6366f1',
    impressions: '#06b6d4',
    ctr: '#ec4899',
    position: '#f59e0b',
  },
  /** For bars, gauges and lines. Text takes its colour from `tones`. */
  statusColors: {
    positive: '#10b981',
    warning: '#f59e0b',
    negative: '#ef4444',
  },
  avatarColors: [
    '#0f766e',
    '#b45309',
    '#1d4ed8',
    '#be185d',
    '#6d28d9',
    '#4d7c0f',
    '#0e7490',
  ],
  /** Android selects a bundled font by file name, so no style sets fontWeight. */
  fonts: {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semibold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
  },
  textSizes: {
    caption: { fontSize: 12, lineHeight: 16 },
    label: { fontSize: 14, lineHeight: 20 },
    item: { fontSize: 15, lineHeight: 20 },
    body: { fontSize: 16, lineHeight: 22 },
    title: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
    heading: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
    display: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  },
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { badge: 6, chip: 10, card: 12, sheet: 20 },
  shadows: {
    card: '0 1px 2px rgba(17, 24, 39, 0.05)',
    control: '0 1px 3px rgba(17, 24, 39, 0.16)',
  },
  /** The horizontal padding of a card and of its rows. */
  cardPadding: 14,
  tabBarHeight: 56,
  touchTargetSize: 44,
};

export const lightTheme = {
  ...sharedTokens,
  isDark: false,
  colors: lightColors,
  tones: lightTones,
};

export type AppTheme = typeof lightTheme;

export const darkTheme: AppTheme = {
  ...sharedTokens,
  isDark: true,
  colors: darkColors,
  tones: darkTones,
};
