import { Linking } from 'react-native';
import { deepLinks } from '../../../src/platform/native/deepLinks';

test('reports the URL that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('app.rankline://a');

  const url = await new Promise(resolve => deepLinks.subscribeToUrls(resolve));

  expect(url).toBe('app.rankline://a');
});

test('after a launch without a URL, reports only later ones', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  const listener = jest.fn();
  deepLinks.subscribeToUrls(listener);
  await Linking.getInitialURL();

  const [, handleUrlEvent] = jest.mocked(Linking.addEventListener).mock
    .lastCall!;
  handleUrlEvent({ url: 'app.rankline://b' });

  expect(listener.mock.calls).toEqual([['app.rankline://b']]);
});
