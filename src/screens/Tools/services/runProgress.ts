import { secondsInHour, secondsInMinute } from 'date-fns/constants';

const TYPICAL_RUN_SECONDS = 20;
const MAX_FRACTION = 0.95;

interface RunProgress {
  /** An estimate from the elapsed time, because Google reports no progress. */
  fraction: number;
  /** Such as "0:07". */
  timeText: string;
  hint: string;
}

export function describeProgress(elapsedSeconds: number): RunProgress {
  const minutes = Math.floor(elapsedSeconds / secondsInMinute);
  const seconds = String(elapsedSeconds % secondsInMinute).padStart(2, '0');
  return {
    fraction:
      MAX_FRACTION * (1 - Math.exp(-elapsedSeconds / TYPICAL_RUN_SECONDS)),
    timeText: elapsedSeconds < secondsInHour ? `${minutes}:${seconds}` : '1 h+',
    hint:
      minutes === 0
        ? 'Google usually takes 10 to 60 seconds. You can leave this screen or close the app.'
        : 'This is taking longer than usual. A slow page can need a few minutes.',
  };
}
