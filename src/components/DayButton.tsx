import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDependencies } from '../hooks/useDependencies';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { formatDay } from '../services/dayFormat';
import { type Day, getDayOfMonth } from '../services/days';
import type { ReportPeriod } from '../types';
import { AppPressable } from './AppPressable';
import { AppText, COMPACT_FONT_SCALE_LIMIT, type TextColor } from './AppText';
import { createStyles } from './styles/DayButton.styles';

interface DayButtonProps {
  day: Day;
  /** The chosen period that contains `day`, if one does. */
  selection: ReportPeriod | undefined;
  /** Draws `selection` in grey, like the chart's comparison line. */
  isComparison: boolean;
  isDisabled: boolean;
  isUnfinished: boolean;
  onPress: () => void;
}

export function DayButton({
  day,
  selection,
  isComparison,
  isDisabled,
  isUnfinished,
  onPress,
}: DayButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  const isStart = day === selection?.startDate;
  const isEnd = day === selection?.endDate;
  const isEdge = isStart || isEnd;
  const label = [
    formatDay(day, locale, 'full'),
    isUnfinished && 'still counting',
    selection && (isComparison ? 'in the comparison' : 'selected'),
  ];

  function getTextColor(): TextColor {
    if (isEdge) {
      return isComparison ? 'primary' : 'onPrimary';
    }
    if (isDisabled) {
      return 'disabled';
    }
    return selection && !isComparison ? 'accent' : 'primary';
  }

  return (
    <AppPressable
      aria-label={label.filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.cell}
    >
      {selection && (
        <View
          style={[
            styles.band,
            isComparison && styles.comparisonBand,
            isStart && styles.bandStart,
            isEnd && styles.bandEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.circle,
          isEdge && (isComparison ? styles.comparisonEdge : styles.edge),
        ]}
      >
        <AppText
          size="item"
          weight={isEdge ? 'semibold' : 'regular'}
          color={getTextColor()}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {getDayOfMonth(day)}
        </AppText>
        {isUnfinished && <View style={styles.unfinishedDot} />}
      </View>
    </AppPressable>
  );
}
