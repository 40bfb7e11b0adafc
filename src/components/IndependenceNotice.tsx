import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { styles } from './styles/IndependenceNotice.styles';

export function IndependenceNotice(): ReactElement {
  return (
    <AppText size="caption" color="secondary" style={styles.notice}>
      Rankline is independent and not affiliated with Google.
    </AppText>
  );
}
