import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '../../../src/platform/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test("plays the selection effect without overriding the phone's settings", () => {
  haptics.playSelectionTick();

  expect(trigger).toHaveBeenCalledWith('selection');
});
