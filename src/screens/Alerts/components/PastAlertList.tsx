import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CardRow } from '../../../components/CardRow';
import { LongList } from '../../../components/LongList';
import { SectionTitle } from '../../../components/SectionTitle';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useScrollProps } from '../../../hooks/useScrollProps';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { useTimeFormatter } from '../../../hooks/useTimeFormatter';
import {
  getRelativeDayName,
  type PastAlertItem,
} from '../services/pastAlertItems';
import { createStyles } from '../styles/PastAlertList.styles';
import { PastAlertRow } from './PastAlertRow';

interface PastAlertListProps {
  items: PastAlertItem[];
  onRefresh: () => Promise<unknown>;
}

export function PastAlertList({
  items,
  onRefresh,
}: PastAlertListProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const currentTime = useCurrentTime();
  const { formatDate, formatTime } = useTimeFormatter();
  return (
    <LongList
      {...useScrollProps(onRefresh)}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => (
        <View style={item.isLastOfDay && styles.lastOfDay}>
          {item.isFirstOfDay && (
            <View style={styles.dayTitle}>
              <SectionTitle
                title={
                  getRelativeDayName(item.fireTime, currentTime) ??
                  formatDate(item.fireTime)
                }
              />
            </View>
          )}
          <CardRow isFirst={item.isFirstOfDay} isLast={item.isLastOfDay}>
            <PastAlertRow
              pastAlert={item}
              footer={
                <AppText size="caption" weight="medium" color="neutral">
                  {item.propertyName ?? 'All properties'} ·{' '}
                  {formatTime(item.fireTime)}
                </AppText>
              }
            />
          </CardRow>
        </View>
      )}
    />
  );
}
