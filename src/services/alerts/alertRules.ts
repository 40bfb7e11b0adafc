import { z } from 'zod';

const zRuleType = z.enum(['drop', 'spike', 'reachedOne', 'daily', 'weekly']);

/** An alert type that the user turns on or off. */
export type RuleType = z.infer<typeof zRuleType>;

export const zAccountAlertRules = z.object({
  /** The types that are on, by siteUrl. */
  types: z.record(z.string(), z.array(zRuleType)),
  /** Epoch milliseconds; omitted while emails are off. */
  emailEnabledAt: z.number().optional(),
});

export type AccountAlertRules = z.infer<typeof zAccountAlertRules>;

/** The result is in a fixed order, so equal sets give equal lists. */
export function setRuleType(
  types: RuleType[],
  changedType: RuleType,
  isOn: boolean,
): RuleType[] {
  return zRuleType.options.filter(type =>
    type === changedType ? isOn : types.includes(type),
  );
}
