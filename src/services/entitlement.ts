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
