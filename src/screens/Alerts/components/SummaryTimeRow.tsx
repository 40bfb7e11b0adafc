import { type ReactElement, useState } from 'react';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { useDependencies } from '../../../hooks/useDependencies';
import {
  encodeSummaryTime,
  formatTimeOfDay,
  parseSummaryTime,
} from '../services/summaryTime';
import { useAlertPreferences } from '../viewmodel/useAlertPreferences';
import { SummaryTimeSheet } from './SummaryTimeSheet';

export function SummaryTimeRow(): ReactElement {
  const { summaryTime, changePreferences } = useAlertPreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const time = parseSummaryTime(summaryTime);
  const label = formatTimeOfDay(time, useDependencies().locale);
  return (
    <>
      <ListRow
        title="Summary time"
        subtitle="For all properties"
        action={
          <Chip
            label={label}
            accessibilityLabel={`Summary time, ${label}`}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <SummaryTimeSheet
          initialTime={time}
          onSave={newTime =>
            changePreferences({ summaryTime: encodeSummaryTime(newTime) })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
