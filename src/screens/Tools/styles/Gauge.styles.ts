import { StyleSheet } from 'react-native';

export const GAUGE_SIZE = 84;

export const styles = StyleSheet.create({
  gauge: {
    width: GAUGE_SIZE,
    height: GAUGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The rotation starts the arc at the top.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
