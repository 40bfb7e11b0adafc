const OUTCOME_TEXTS = {
  purchased: 'Welcome to Rankline Pro',
  restored: 'Rankline Pro is restored',
  cancelled: 'Purchase cancelled. You weren’t charged.',
  purchaseFailed: 'The store couldn’t complete the purchase. Try again.',
  nothingToRestore: 'No purchase to restore for this store account.',
  restoreFailed:
    'The store couldn’t be asked for your purchases. Try again later.',
};

export type PurchaseOutcome = keyof typeof OUTCOME_TEXTS;

export function describePurchaseOutcome(outcome: PurchaseOutcome): string {
  return OUTCOME_TEXTS[outcome];
}
