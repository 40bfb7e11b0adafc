import type { ReactElement } from 'react';
import { OptionSection } from './OptionSection';
import type { SectionProps } from './SectionProps';

const OPTIONS = [
  { label: 'Online', value: false },
  { label: 'Airplane mode', value: true },
];

export function NetworkSection({ preview }: SectionProps): ReactElement {
  const { isAirplaneMode } = preview.standIns.network;
  return (
    <OptionSection title="Network" options={OPTIONS} setting={isAirplaneMode}>
      <p>Reload the page to reopen the app.</p>
    </OptionSection>
  );
}
