import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

export const zEntitlement = z.object({
  plan: z.enum(['monthly', 'yearly', 'lifetime']),
  /** Epoch milliseconds; null for the lifetime plan. */
  expiresAt: z.number().nullable(),
});

export type Entitlement = z.infer<typeof zEntitlement>;
export type Plan = Entitlement['plan'];

export function isProActive(
  entitlement: Entitlement | null,
  currentTime: number,
): boolean {
  if (entitlement === null) {
    return false;
  }
  return entitlement.expiresAt === null || currentTime < entitlement.expiresAt;
}

export const FREE_QUERY_LIMIT = 25;
export const FREE_INSPECTIONS_PER_DAY = 10;

/** The free inspections of this phone on `day`, a date in its own time zone. */
export const zInspectionUsage = z.object({
  day: z.string(),
  count: z.number(),
});

type InspectionUsage = z.infer<typeof zInspectionUsage>;

export function getUsageDay(time: number): string {
  return formatISO(time, { representation: 'date' });
}

/** Returns `usage` if `time` lies in its day, and otherwise an empty one for that day. */
export function getUsageAt(
  usage: InspectionUsage | null,
  time: number,
): InspectionUsage {
  const day = getUsageDay(time);
  return usage?.day === day ? usage : { day, count: 0 };
}

export const PLAN_NAMES: Record<Plan, string> = {
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
};
