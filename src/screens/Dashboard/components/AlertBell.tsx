import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { createStyles } from '../styles/AlertBell.styles';
import { useUnreadAlertCount } from '../viewmodel/useUnreadAlertCount';

export function AlertBell(): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { navigate } = useAppNavigation();
  const unreadCount = useUnreadAlertCount();
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          unreadCount > 0 ? `Past alerts, ${unreadCount} unread` : 'Past alerts'
        }
        color="onPrimary"
        onPress={() => navigate('PastAlerts')}
      />
      {unreadCount > 0 && <View style={styles.unreadMark} />}
    </View>
  );
}
