import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../ViewCapture';

export const viewCapture: ViewCapture = {
  async captureView(viewRef) {
    const base64 = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
    });
    return {
      base64,
      // React Native's FormData takes a file as a URI, not as a Blob.
      appendToForm: (form, fieldName) =>
        form.append(fieldName, {
          uri: `data:image/png;base64,${base64}`,
          name: 'image.png',
          type: 'image/png',
        }),
    };
  },
};
