import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { usePeriodFormatter } from '../../../hooks/usePeriodFormatter';
import {
  usePeriodChoice,
  useShownOptions,
} from '../../../hooks/useReportOptions';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { DailyHistory } from '../../../services/dailyHistory';
import {
  canStepChoice,
  type StepDirection,
  stepChoice,
} from '../../../services/dates/periodChoice';
import type { ReportPeriod } from '../../../types';
import { createStyles } from '../styles/PeriodStepper.styles';

/** Splits a period into its two dates, so that a line breaks between them. */
const AFTER_DASH = /(?<=– )/;

interface PeriodStepperProps {
  history: DailyHistory;
  range: ReportPeriod;
  onDatesPress: () => void;
}

/** The real dates between two arrows. */
export function PeriodStepper({
  history,
  range,
  onDatesPress,
}: PeriodStepperProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [choice, choosePeriod] = usePeriodChoice();
  const formatPeriod = usePeriodFormatter();
  // The dates change together with the figures, and fade until then.
  const isOutdated = useShownOptions().periodChoice !== choice;

  function renderArrow(direction: StepDirection): ReactElement {
    return (
      <IconButton
        icon={direction < 0 ? 'chevron-left' : 'chevron-right'}
        label={direction < 0 ? 'Earlier dates' : 'Later dates'}
        size={22}
        color="neutral"
        isDisabled={!canStepChoice(choice, direction, history)}
        onPress={() => choosePeriod(stepChoice(choice, direction))}
      />
    );
  }

  return (
    <View style={styles.row}>
      {renderArrow(-1)}
      <AppPressable
        aria-label={`Date range: ${formatPeriod(range)}`}
        onPress={() => onDatesPress()}
        style={styles.dates}
      >
        {formatPeriod(range)
          .split(AFTER_DASH)
          .map(dateText => (
            <AppText
              key={dateText}
              size="label"
              weight="medium"
              color={isOutdated ? 'disabled' : 'primary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={styles.datesText}
            >
              {dateText}
            </AppText>
          ))}
      </AppPressable>
      {renderArrow(1)}
    </View>
  );
}
