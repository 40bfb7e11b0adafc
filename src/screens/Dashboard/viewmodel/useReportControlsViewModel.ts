import { useState } from 'react';
import { usePeriodChoice } from '../../../hooks/useReportOptions';
import {
  type PeriodPreset,
  TRAILING_PRESETS,
} from '../../../services/dates/periodPresets';

export type PeriodSegment = PeriodPreset | 'custom';

interface ReportControlsViewModel {
  segment: PeriodSegment;
  chooseSegment: (segment: PeriodSegment) => void;
  isPickerOpen: boolean;
  openPicker: () => void;
  closePicker: () => void;
}

export function useReportControlsViewModel(): ReportControlsViewModel {
  const [choice, choosePeriod] = usePeriodChoice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function chooseSegment(segment: PeriodSegment): void {
    if (segment === 'custom') {
      setIsPickerOpen(true);
    } else {
      choosePeriod({ ...choice, base: segment, stepCount: 0 });
    }
  }

  return {
    segment:
      TRAILING_PRESETS.find(preset => preset === choice.base) ?? 'custom',
    chooseSegment,
    isPickerOpen,
    openPicker: () => setIsPickerOpen(true),
    closePicker: () => setIsPickerOpen(false),
  };
}
