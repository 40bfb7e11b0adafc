import BootSplash from 'react-native-bootsplash';
import type { SplashScreen } from '../device';

export const splashScreen: SplashScreen = {
  hideSplash: () => BootSplash.hide({ fade: true }),
};
