import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatDay } from '../../services/dates/dayFormat';
import {
  type Day,
  getMonthStart,
  getYear,
  listMonthsOfYear,
} from '../../services/dates/days';
import { getMonthPeriod, hasOverlap } from '../../services/dates/periods';
import type { ReportPeriod } from '../../types';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { createStyles } from './styles/MonthGrid.styles';

interface MonthGridProps {
  visibleDay: Day;
  available: ReportPeriod;
  onMonthPress: (monthStart: Day) => void;
}

export function MonthGrid({
  visibleDay,
  available,
  onMonthPress,
}: MonthGridProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  return (
    <View style={styles.grid}>
      {listMonthsOfYear(getYear(visibleDay)).map(month => {
        const hasData = hasOverlap(getMonthPeriod(month), available);
        const isVisible = month === getMonthStart(visibleDay);
        const enabledColor = isVisible ? 'onPrimary' : 'primary';
        return (
          <AppPressable
            key={month}
            aria-label={formatDay(month, locale, 'monthAndYear')}
            disabled={!hasData}
            onPress={() => onMonthPress(month)}
            style={[
              styles.month,
              hasData && styles.enabled,
              isVisible && styles.visible,
            ]}
          >
            <AppText
              size="item"
              weight="medium"
              color={hasData ? enabledColor : 'disabled'}
            >
              {formatDay(month, locale, 'shortMonth')}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}
