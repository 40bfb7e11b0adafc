import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // The default white background flashes in dark mode before the first paint.
  webView: { backgroundColor: 'transparent' },
});
