import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { listCalendarWeeks } from '../../services/dates/calendarGrid';
import { formatDay } from '../../services/dates/dayFormat';
import type { Day } from '../../services/dates/days';
import {
  clampDay,
  containsDay,
  getMonthPeriod,
} from '../../services/dates/periods';
import type { ReportPeriod } from '../../types';
import { AppText } from '../AppText';
import { DayButton } from './DayButton';
import { createStyles } from './styles/DayGrid.styles';

export interface DayGridProps {
  /** Any day of the month to show. */
  visibleDay: Day;
  /** Days outside it are disabled. */
  available: ReportPeriod;
  latestFinalDate: Day;
  range: ReportPeriod | undefined;
  compareRange: ReportPeriod | undefined;
  /** Memoize it: a new function renders every day again. */
  onDayPress: (day: Day) => void;
}

export function DayGrid({
  visibleDay,
  available,
  latestFinalDate,
  range,
  compareRange,
  onDayPress,
}: DayGridProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  const month = getMonthPeriod(visibleDay);
  const weeks = useMemo(
    () => listCalendarWeeks(visibleDay, locale),
    [locale, visibleDay],
  );
  const hasUnfinishedDays =
    clampDay(month.endDate, available) > latestFinalDate;

  function renderDay(day: Day): ReactElement {
    if (!containsDay(month, day)) {
      return <View key={day} style={styles.blank} />;
    }
    const isAvailable = containsDay(available, day);
    const selection = [range, compareRange].find(
      period => period && containsDay(period, day),
    );
    const isSelected = selection !== undefined;
    return (
      <DayButton
        key={day}
        day={day}
        isSelected={isSelected}
        isStart={day === selection?.startDate}
        isEnd={day === selection?.endDate}
        isComparison={isSelected && selection !== range}
        isDisabled={!isAvailable}
        isUnfinished={isAvailable && day > latestFinalDate}
        onPress={onDayPress}
      />
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map(day => (
          <AppText
            key={day}
            size="caption"
            color="secondary"
            style={styles.weekday}
          >
            {formatDay(day, locale, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
      {hasUnfinishedDays && (
        <View style={styles.legend}>
          <View style={styles.legendDot} />
          <AppText size="caption" color="secondary">
            Still counting
          </AppText>
        </View>
      )}
    </View>
  );
}
