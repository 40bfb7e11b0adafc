import { z } from 'zod';

/** Increase it, here and in WidgetSnapshot.swift, when a field changes. */
export const WIDGET_SNAPSHOT_VERSION = 1;

const widgetMetricSchema = z.object({
  /** Such as "3,412" or "104K". */
  value: z.string(),
  /** Null when there is no previous period to compare with. */
  change: z
    .object({
      /** Such as "↑ 12%" or "new". */
      label: z.string(),
      tone: z.enum(['positive', 'negative', 'neutral']),
    })
    .nullable(),
});

/** What a widget shows. Every value is formatted, so a widget applies no rule. */
export const widgetSnapshotSchema = z.object({
  version: z.literal(WIDGET_SNAPSHOT_VERSION),
  propertyName: z.string(),
  /** Such as "7 days to Nov 4". */
  periodLabel: z.string(),
  clicks: widgetMetricSchema,
  impressions: widgetMetricSchema,
  /** Daily clicks, oldest first, from 0 at the chart's bottom to 1 at its top. */
  chartPoints: z.array(z.number().min(0).max(1)),
  /** The whole widget as a sentence, for screen readers. */
  accessibilityLabel: z.string(),
  /** `app.rankline://property?accountId=…&siteUrl=…`, which a tap opens. */
  deepLink: z.string(),
});

export type WidgetMetric = z.infer<typeof widgetMetricSchema>;
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;
