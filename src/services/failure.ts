import type { Failure, FailureCode } from '../types';

export class FailureError extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode, message: string) {
    super(message);
    this.code = code;
  }
}

const FAILURE_TEXTS: Record<FailureCode, string> = {
  account_mismatch:
    'That’s a different Google account. Try again and choose this one.',
  account_removed: 'This account is no longer connected.',
  consent_declined: 'Access is needed to read your data',
  database_unavailable:
    'Part of Rankline’s server is down. Try again in a few minutes.',
  device_failure: 'Something went wrong on this phone. Try again.',
  export_too_large:
    'An export holds up to 100,000 pages. Search to narrow the list first.',
  free_limit_reached: 'You’ve used today’s free inspections.',
  google_unavailable:
    'Google isn’t answering right now. Try again in a moment.',
  inspection_limit_reached: 'Daily inspection limit reached',
  internal: 'Something went wrong on Rankline’s server. Try again.',
  invalid_expression: 'That isn’t a valid regular expression.',
  invalid_request: 'That request wasn’t accepted. Check what you entered.',
  invalid_response:
    'The answer from Rankline’s server couldn’t be read. Try again.',
  link_required: 'This phone couldn’t be registered. Try again.',
  not_found: 'This no longer exists.',
  offline: 'Needs a connection',
  payload_too_large: 'That’s too large to send.',
  permission_denied:
    'Your account needs more rights on this property. An owner can grant them in Search Console.',
  quota_exceeded: 'Google’s usage limit was reached. Try again in 15 minutes.',
  rate_limited: 'Too many requests at once. Try again in a minute.',
  reconnect_required:
    'Your Google sign-in has expired. Reconnect to get new data.',
  report_link_limit_reached:
    'This account has too many active links. Revoke one to share another.',
  scope_required: 'Google needs your permission for this first.',
  sign_in_failed: 'Google couldn’t complete the sign-in. Try again.',
  timeout: 'The connection is too slow right now. Try again.',
  unauthenticated: 'Google didn’t accept your sign-in. Try again.',
  unreachable: 'Rankline’s server can’t be reached. Check your connection.',
  unsupported_property:
    'Google doesn’t share this data for this kind of property.',
  url_outside_property: 'URL is not in this property',
};

function isFailure(value: unknown): value is Failure {
  return (
    typeof value === 'object' &&
    value !== null &&
    'message' in value &&
    'code' in value &&
    typeof value.code === 'string' &&
    value.code in FAILURE_TEXTS
  );
}

/** Converts any thrown value. One without a known code is a `device_failure`. */
export function toFailure(error: unknown): Failure {
  return isFailure(error)
    ? { code: error.code, message: error.message }
    : { code: 'device_failure', message: String(error) };
}

export function describeFailure({ code }: Pick<Failure, 'code'>): string {
  return FAILURE_TEXTS[code];
}
