import { formatDecimal, formatInteger } from './metricFormat';
import type { MetricChange } from './metrics';

export interface ChangeLabel {
  /** Such as "↑ 18.2%", "9.5% better" or "new". */
  text: string;
  /** The same without arrows, for screen readers. */
  spokenText: string;
  /** Whether the change is for the better, whatever its sign. */
  tone: 'positive' | 'negative' | 'neutral';
}

function roundDecimal(value: number, fractionDigits: number): number {
  return Math.round(value * 10 ** fractionDigits) / 10 ** fractionDigits;
}

export function createArrowLabel(isRise: boolean, amount: string): ChangeLabel {
  return isRise
    ? { text: `↑ ${amount}`, spokenText: `up ${amount}`, tone: 'positive' }
    : { text: `↓ ${amount}`, spokenText: `down ${amount}`, tone: 'negative' };
}

export function describeChange(
  { metric, ratio }: MetricChange,
  locale: string,
  fractionDigits = 1,
): ChangeLabel {
  if (ratio === 'new') {
    return { text: 'new', spokenText: 'new', tone: 'positive' };
  }
  const percent = roundDecimal(Math.abs(ratio) * 100, fractionDigits);
  if (percent === 0) {
    return { text: '0%', spokenText: 'no change', tone: 'neutral' };
  }
  const amount =
    percent < 100
      ? `${formatDecimal(percent, locale, fractionDigits)}%`
      : `${formatInteger(percent, locale)}%`;
  if (metric !== 'position') {
    return createArrowLabel(ratio > 0, amount);
  }
  // A lower position is better, so an arrow beside a percentage is ambiguous.
  const text = `${amount} ${ratio < 0 ? 'better' : 'worse'}`;
  return { text, spokenText: text, tone: ratio < 0 ? 'positive' : 'negative' };
}

/** Describes a move in the ranking: from 18.2 to 4.1 is "↑ 14.1". */
export function describePositionMove(
  current: number,
  previous: number,
  locale: string,
): ChangeLabel {
  const distance = roundDecimal(Math.abs(current - previous), 1);
  const amount = formatDecimal(distance, locale, 1);
  if (distance === 0) {
    return { text: amount, spokenText: 'no change', tone: 'neutral' };
  }
  const label = createArrowLabel(current < previous, amount);
  return { ...label, spokenText: `${label.spokenText} places` };
}
