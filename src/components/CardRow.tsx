import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { createStyles } from './styles/CardRow.styles';

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps a FlashList item, so that consecutive items look like one card. */
export function CardRow({
  isFirst,
  isLast,
  children,
}: CardRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}
