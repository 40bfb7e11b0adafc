import type { ReactElement } from 'react';
import { OptionSection } from './OptionSection';
import type { SectionProps } from './SectionProps';

const OPTIONS = [
  { label: 'Free', value: null },
  { label: 'Monthly', value: 'monthly' },
  { label: 'Yearly', value: 'yearly' },
  { label: 'Lifetime', value: 'lifetime' },
] as const;

export function PlanSection({ preview }: SectionProps): ReactElement {
  const { plan } = preview.standIns.billing;
  return <OptionSection title="Plan" options={OPTIONS} setting={plan} />;
}
