import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({ clicks: { alignItems: 'flex-end' } });
