import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { createStyles } from './styles/ChipRow.styles';

interface ChipRowProps {
  children: ReactNode;
}

/** Scrolls chips horizontally, through the gutters of a screen or a sheet. */
export function ChipRow({ children }: ChipRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}
