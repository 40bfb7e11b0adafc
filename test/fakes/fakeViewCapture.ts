import { toUint8Array } from 'js-base64';
import type { PngImage, ViewCapture } from '../../src/platform/ViewCapture';

export const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo=';

/** For the standard FormData of browsers and Node. */
export function createBlobImage(base64: string): PngImage {
  return {
    base64,
    appendToForm: (form, fieldName) =>
      form.append(fieldName, new Blob([Uint8Array.from(toUint8Array(base64))])),
  };
}

export function createFakeViewCapture(): ViewCapture {
  return { captureView: async () => createBlobImage(PNG_SIGNATURE_BASE64) };
}
