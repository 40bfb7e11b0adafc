import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AlertRow } from '../../../components/AlertRow';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { PastAlert } from '../../../services/alerts/pastAlerts';
import { createStyles } from '../styles/PastAlertRow.styles';
import { useOpenAlert } from '../viewmodel/useOpenAlert';

interface PastAlertRowProps {
  pastAlert: PastAlert;
  footer?: ReactNode;
}

export function PastAlertRow({
  pastAlert: { alert, isRead },
  footer,
}: PastAlertRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const openAlert = useOpenAlert();
  return (
    <AlertRow
      alert={alert}
      footer={footer}
      trailing={
        !isRead && (
          <View role="img" aria-label="Unread" style={styles.unreadMark} />
        )
      }
      onPress={() => openAlert(alert)}
    />
  );
}
