import type { ReactElement } from 'react';
import { useObservable } from '../observable';
import { OptionGroup } from './OptionGroup';
import type { SectionProps } from './SectionProps';

const OPTIONS = [
  { label: 'Online', value: false },
  { label: 'Airplane mode', value: true },
];

export function NetworkSection({ preview }: SectionProps): ReactElement {
  const { isAirplaneMode } = preview.standIns.network;
  return (
    <section>
      <h2>Network</h2>
      <OptionGroup
        label="Network"
        options={OPTIONS}
        value={useObservable(isAirplaneMode)}
        onChange={isAirplaneMode.setValue}
      />
      <p>Reload the page to reopen the app.</p>
    </section>
  );
}
