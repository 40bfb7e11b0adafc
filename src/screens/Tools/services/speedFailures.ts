import { describeFailure } from '../../../services/failure';
import type { Failure, SpeedFailureReason } from '../../../types';

interface RunFailureText {
  title: string;
  advice: string;
}

const RUN_FAILURE_TEXTS: Record<SpeedFailureReason, RunFailureText> = {
  page_unreachable: {
    title: 'Google could not load the page',
    advice: 'Check the address, and that the page opens without signing in.',
  },
  page_error: {
    title: 'The page answered with an error',
    advice: 'It may have moved, or its firewall may block Google’s test.',
  },
  page_blank: {
    title: 'The page stayed blank',
    advice: 'It showed no content, so there was nothing to measure.',
  },
  page_hung: {
    title: 'The page stopped responding',
    advice: 'A script on the page may never finish.',
  },
  not_html: {
    title: 'This is not a web page',
    advice: 'Google measures pages, but not files such as PDFs or images.',
  },
  no_score: {
    title: 'Google could not score the page',
    advice:
      'It loaded, but one metric couldn’t be measured. Main content that fades in can cause this.',
  },
  timeout: {
    title: 'The test took too long',
    advice: 'Google gave no result within two minutes.',
  },
  quota_exceeded: {
    title: 'Google’s test limit was reached',
    advice: 'Nothing is wrong with your page. Try again later.',
  },
  not_configured: {
    title: 'Speed tests aren’t set up',
    advice: 'Whoever runs this Rankline server must add a valid PageSpeed key.',
  },
  google_unavailable: {
    title: 'Google could not finish the test',
    advice: 'This is usually temporary. Try again in a few minutes.',
  },
};

const EXPIRED_TEXT: RunFailureText = {
  title: 'The result has expired',
  advice: 'The server keeps a result for 7 days, and no longer has this one.',
};

export function describeRunFailure(
  reason: SpeedFailureReason | undefined,
): RunFailureText {
  return reason === undefined ? EXPIRED_TEXT : RUN_FAILURE_TEXTS[reason];
}

/** Says why the server did not start a run. */
export function describeStartFailure(failure: Pick<Failure, 'code'>): string {
  switch (failure.code) {
    case 'timeout':
    case 'unreachable':
      return describeFailure({ code: 'offline' });
    case 'invalid_request':
      return 'Google can test only public addresses, such as example.com';
    case 'rate_limited':
      return 'You’ve reached the hourly limit of tests. Try again later.';
    default:
      return describeFailure(failure);
  }
}
