import {
  type ReactElement,
  startTransition,
  useDeferredValue,
  useState,
} from 'react';
import { View } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatDay } from '../../services/dates/dayFormat';
import {
  type Day,
  getYear,
  MONTHS_PER_YEAR,
  shiftByMonths,
} from '../../services/dates/days';
import type { StepDirection } from '../../services/dates/periodChoice';
import { clampDay } from '../../services/dates/periods';
import { AppIcon } from '../AppIcon';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { DayGrid, type DayGridProps } from './DayGrid';
import { MonthGrid } from './MonthGrid';
import { createStyles } from './styles/RangeCalendar.styles';

export interface RangeCalendarProps extends DayGridProps {
  onVisibleDayChange: (day: Day) => void;
}

/** Shows the days of a month. Its title switches to the months of a year. */
export function RangeCalendar({
  onVisibleDayChange,
  ...gridProps
}: RangeCalendarProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  const [unit, setUnit] = useState<'month' | 'year'>('month');
  const { available } = gridProps;
  const visibleDay = clampDay(gridProps.visibleDay, available);
  // The title of a new month paints before its days mount.
  const gridDay = useDeferredValue(visibleDay);
  const isMonthShown = unit === 'month';

  function formatTitle(day: Day): string {
    return isMonthShown
      ? formatDay(day, locale, 'monthAndYear')
      : String(getYear(day));
  }

  function renderArrow(direction: StepDirection): ReactElement {
    const monthCount = direction * (isMonthShown ? 1 : MONTHS_PER_YEAR);
    const target = clampDay(shiftByMonths(visibleDay, monthCount), available);
    return (
      <IconButton
        icon={direction < 0 ? 'chevron-left' : 'chevron-right'}
        label={`${direction < 0 ? 'Previous' : 'Next'} ${unit}`}
        isDisabled={formatTitle(target) === formatTitle(visibleDay)}
        onPress={() => onVisibleDayChange(target)}
      />
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <AppPressable
          aria-label={`${formatTitle(visibleDay)}, choose a month`}
          aria-expanded={!isMonthShown}
          onPress={() => setUnit(isMonthShown ? 'year' : 'month')}
          style={styles.title}
        >
          <AppText size="item" weight="semibold">
            {formatTitle(visibleDay)}
          </AppText>
          <AppIcon name={isMonthShown ? 'chevron-down' : 'chevron-up'} />
        </AppPressable>
        {renderArrow(-1)}
        {renderArrow(1)}
      </View>
      <View style={styles.grid}>
        {isMonthShown ? (
          <DayGrid {...gridProps} visibleDay={gridDay} />
        ) : (
          <MonthGrid
            visibleDay={visibleDay}
            available={available}
            onMonthPress={month => {
              onVisibleDayChange(month);
              // Commits together with `gridDay`, so that the old month does not flash.
              startTransition(() => setUnit('month'));
            }}
          />
        )}
      </View>
    </View>
  );
}
