import type { WidgetSnapshot } from '../../src/widget/widgetSnapshot';

export const WIDGET_SNAPSHOT: WidgetSnapshot = {
  version: 1,
  propertyName: 'trailnotes.example',
  periodLabel: '7 days to Nov 4',
  clicks: { value: '3,412', change: { label: '↑ 12%', tone: 'positive' } },
  impressions: { value: '104K', change: { label: '↓ 9%', tone: 'negative' } },
  chartPoints: [0, 0.35, 0.2, 0.55, 0.9, 0.7, 1],
  accessibilityLabel: 'trailnotes.example: 3,412 clicks and 104K impressions',
  deepLink:
    'app.rankline://property?accountId=1&siteUrl=sc-domain%3Atrailnotes.example',
};
