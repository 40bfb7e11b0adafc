import type { ReactElement } from 'react';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppText } from './AppText';
import { createStyles } from './styles/IndependenceNotice.styles';

export function IndependenceNotice(): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <AppText size="caption" color="secondary" style={styles.notice}>
      Rankline is independent and not affiliated with Google.
    </AppText>
  );
}
