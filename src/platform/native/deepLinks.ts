import { Linking } from 'react-native';
import type { DeepLinks } from '../DeepLinks';

export const deepLinks: DeepLinks = {
  subscribe(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
