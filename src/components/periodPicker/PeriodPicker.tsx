import type { ReactElement } from 'react';
import {
  usePeriodChoice,
  useReportOptions,
} from '../../hooks/useReportOptions';
import type { DailyHistory } from '../../services/dailyHistory';
import type { PeriodPreset } from '../../services/dates/periodPresets';
import { Overlay } from '../overlay/Overlay';
import { PeriodPickerPanel } from './PeriodPickerPanel';

interface PeriodPickerProps {
  /** Gives the days that can be chosen. */
  history: DailyHistory;
  presets: readonly PeriodPreset[];
  onClose: () => void;
}

/** Edits the period that all tabs share. Mount it only while it is open. */
export function PeriodPicker({
  history,
  presets,
  onClose,
}: PeriodPickerProps): ReactElement {
  const [savedChoice, saveChoice] = usePeriodChoice();
  const { recentPeriods } = useReportOptions();
  return (
    <Overlay variant="sheet" onClose={onClose}>
      <PeriodPickerPanel
        history={history}
        presets={presets}
        savedChoice={savedChoice}
        recentPeriods={recentPeriods}
        onApply={choice => {
          saveChoice(choice);
          onClose();
        }}
        onClose={onClose}
      />
    </Overlay>
  );
}
