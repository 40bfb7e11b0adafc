import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CardRow } from '../../../components/CardRow';
import { useDependencies } from '../../../hooks/useDependencies';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { ListRequest, RowList } from '../../../services/rowList';
import { formatRowCount } from '../services/listNotes';
import { createStyles } from '../styles/ListHeading.styles';
import { ComparisonCaption } from './ComparisonCaption';
import { SortButton } from './SortButton';

interface ListHeadingProps {
  list: RowList;
  request: ListRequest;
  onSortPress: () => void;
}

/** The first row of a list's card. */
export function ListHeading({
  list,
  request,
  onSortPress,
}: ListHeadingProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { locale } = useDependencies();
  return (
    <CardRow isFirst isLast={false}>
      <View style={styles.row}>
        <AppText
          role="heading"
          size="caption"
          weight="semibold"
          color="secondary"
          style={styles.columnName}
        >
          {formatRowCount(list.matchCount, request.dimension, locale)}
        </AppText>
        {request.sort ? (
          <SortButton sort={request.sort} onPress={onSortPress} />
        ) : (
          <ComparisonCaption
            periods={request}
            fallbackText="Most impressions first"
          />
        )}
      </View>
    </CardRow>
  );
}
