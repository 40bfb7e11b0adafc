import type { Tone } from '../../../theme';

/** A row of a FactCard. */
export interface Fact {
  label: string;
  /** A fact without a value is not shown. */
  value: string | undefined;
  tone?: Tone;
}
