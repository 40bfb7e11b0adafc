import { Linking } from 'react-native';
import type { DeepLinks } from '../DeepLinks';
import NativeLaunchUrlIOS from './specs/NativeLaunchUrlIOS';

/** iOS gives the URL to the scene, which Linking does not read. */
function getLaunchUrl(): Promise<string | null> {
  return NativeLaunchUrlIOS?.getLaunchUrl() ?? Linking.getInitialURL();
}

export const deepLinks: DeepLinks = {
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    getLaunchUrl().then(url => url && listener(url));
    return () => subscription.remove();
  },
};
