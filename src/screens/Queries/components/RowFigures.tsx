import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ChangeBadge } from '../../../components/ChangeBadge';
import { useTextWidth } from '../../../hooks/useTextWidth';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { RowSummary } from '../services/rowSummary';
import { createStyles } from '../styles/RowFigures.styles';

interface RowFiguresProps {
  summary: RowSummary;
  isQuickWin: boolean;
}

function MoverFigures({
  metric,
  previousText,
  valueText,
  change,
}: RowSummary): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { isNarrow } = useTextWidth();
  // Three click counts in a line would leave the title too little width.
  const isStacked = isNarrow || metric === 'clicks';
  return (
    <View style={isStacked ? styles.stacked : styles.inline}>
      <AppText size="label" color="secondary" isTabular>
        {`${previousText} → `}
        <AppText size="label" weight="semibold" isTabular>
          {valueText}
        </AppText>
      </AppText>
      <View style={styles.moverChange}>
        {change && <ChangeBadge change={change} />}
      </View>
    </View>
  );
}

/** The right side of a row. */
export function RowFigures({
  summary,
  isQuickWin,
}: RowFiguresProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { previousText, valueText, change } = summary;
  if (previousText !== undefined) {
    return <MoverFigures {...summary} />;
  }
  return (
    <View style={styles.stacked}>
      {isQuickWin ? (
        <Badge label={`Pos. ${valueText}`} tone="warning" />
      ) : (
        <AppText size="item" weight="semibold" isTabular>
          {valueText}
        </AppText>
      )}
      {change && <ChangeBadge change={change} variant="text" />}
    </View>
  );
}
