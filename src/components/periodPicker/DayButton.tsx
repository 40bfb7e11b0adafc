import { memo, type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatDay } from '../../services/dates/dayFormat';
import { type Day, getDayOfMonth } from '../../services/dates/days';
import { AppPressable } from '../AppPressable';
import { AppText, COMPACT_FONT_SCALE_LIMIT, type TextColor } from '../AppText';
import { createStyles } from './styles/DayButton.styles';

interface DayButtonProps {
  day: Day;
  isSelected: boolean;
  isStart: boolean;
  isEnd: boolean;
  /** Draws the selection in grey, like the chart's comparison line. */
  isComparison: boolean;
  isDisabled: boolean;
  isUnfinished: boolean;
  onPress: (day: Day) => void;
}

export const DayButton = memo(function DayButtonView({
  day,
  isSelected,
  isStart,
  isEnd,
  isComparison,
  isDisabled,
  isUnfinished,
  onPress,
}: DayButtonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  const isEdge = isStart || isEnd;
  // A pressed day paints before the band of its range.
  const isInRange = useDeferredValue(isSelected && !isComparison);
  const isInComparison = useDeferredValue(isSelected && isComparison);
  const label = [
    formatDay(day, locale, 'full'),
    isUnfinished && 'still counting',
    isInRange && 'selected',
    isInComparison && 'in the comparison',
  ];

  function getTextColor(): TextColor {
    if (isEdge) {
      return isComparison ? 'primary' : 'onPrimary';
    }
    if (isDisabled) {
      return 'disabled';
    }
    return isInRange ? 'accent' : 'primary';
  }

  return (
    <AppPressable
      aria-label={label.filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress(day)}
      style={styles.cell}
    >
      {(isInRange || isInComparison) && (
        <View
          style={[
            styles.band,
            isInComparison && styles.comparisonBand,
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
});
