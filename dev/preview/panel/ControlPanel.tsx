import type { ReactElement } from 'react';
import { AlertSection } from './AlertSection';
import { GoogleSection } from './GoogleSection';
import { NetworkSection } from './NetworkSection';
import { PlanSection } from './PlanSection';
import type { SectionProps } from './SectionProps';
import { WidgetSection } from './WidgetSection';

export function ControlPanel({ preview }: SectionProps): ReactElement {
  return (
    <>
      <PlanSection preview={preview} />
      <NetworkSection preview={preview} />
      <AlertSection preview={preview} />
      <GoogleSection preview={preview} />
      <WidgetSection preview={preview} />
    </>
  );
}
