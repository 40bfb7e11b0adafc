import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../device';

export const haptics: Haptics = {
  playSelectionTick: () => trigger('selection'),
};
