import { NativeModules } from 'react-native';

// The adapter looks its native module up when it is loaded.
NativeModules.LaunchUrlIOS = { getLaunchUrl: async () => 'app.rankline://a' };
const { deepLinks } = require('../../../src/platform/native/deepLinks');

test('reports the URL that opened the scene', async () => {
  const url = await new Promise(resolve => deepLinks.subscribeToUrls(resolve));

  expect(url).toBe('app.rankline://a');
});
