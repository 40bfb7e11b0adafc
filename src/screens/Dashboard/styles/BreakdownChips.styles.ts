import { StyleSheet } from 'react-native';

export const createStyles = () => StyleSheet.create({ chip: { flexGrow: 1 } });
