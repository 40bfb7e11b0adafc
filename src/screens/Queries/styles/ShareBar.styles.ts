import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    row: { minHeight: 16, flexDirection: 'row', alignItems: 'center', gap: 6 },
    // A fixed scale keeps bars comparable between rows of different text widths.
    bar: {
      flexShrink: 1,
      minWidth: 3,
      maxWidth: 130,
      height: 6,
      borderRadius: 3,
    },
  });
