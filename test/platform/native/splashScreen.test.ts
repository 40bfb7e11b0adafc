import BootSplash from 'react-native-bootsplash';
import { splashScreen } from '../../../src/platform/native/splashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('fades the splash screen out', () => {
  splashScreen.hideSplash();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
