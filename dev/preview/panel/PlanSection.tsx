import type { ReactElement } from 'react';
import { useObservable } from '../observable';
import { OptionGroup } from './OptionGroup';
import type { SectionProps } from './SectionProps';

const OPTIONS = [
  { label: 'Free', value: null },
  { label: 'Monthly', value: 'monthly' },
  { label: 'Yearly', value: 'yearly' },
  { label: 'Lifetime', value: 'lifetime' },
] as const;

export function PlanSection({ preview }: SectionProps): ReactElement {
  const { plan } = preview.standIns.billing;
  return (
    <section>
      <h2>Plan</h2>
      <OptionGroup
        label="Plan"
        options={OPTIONS}
        value={useObservable(plan)}
        onChange={plan.setValue}
      />
    </section>
  );
}
