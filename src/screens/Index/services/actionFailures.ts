import { FREE_INSPECTIONS_PER_DAY } from '../../../services/entitlement';
import { describeFailure } from '../../../services/failure';
import type { Failure } from '../../../types';

export interface Notice {
  message: string;
  detail: string;
}

export const NEEDS_CONNECTION = describeFailure({ code: 'offline' });

/** `defaultMessage` heads a failure that has no heading of its own. */
export function describeActionFailure(
  failure: Pick<Failure, 'code'>,
  defaultMessage: string,
): Notice {
  const text = describeFailure(failure);
  switch (failure.code) {
    case 'offline':
      return { message: NEEDS_CONNECTION, detail: 'Your phone is offline.' };
    case 'timeout':
    case 'unreachable':
      return { message: NEEDS_CONNECTION, detail: text };
    case 'consent_declined':
      return {
        message: 'Permission wasn’t given',
        detail:
          'Nothing was changed. Try again, and allow access when Google asks.',
      };
    case 'free_limit_reached':
      return {
        message: 'No free inspections left today',
        detail: `You get ${FREE_INSPECTIONS_PER_DAY} more at midnight, or you can keep going now with Pro.`,
      };
    case 'inspection_limit_reached':
      return {
        message: text,
        detail:
          'Google allows 2,000 per property in 24 hours, across all tools.',
      };
    case 'url_outside_property':
      return {
        message: text,
        detail: 'Google inspects only the pages of the open property.',
      };
    default:
      return { message: defaultMessage, detail: text };
  }
}
