import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface PngImage {
  base64: string;
  /** Adds the image to a multipart form, as a file. */
  appendToForm(
    form: { append(name: string, file: object): void },
    fieldName: string,
  ): void;
}

export interface ViewCapture {
  /** The view must set `collapsable={false}`. */
  captureView(viewRef: RefObject<View | null>): Promise<PngImage>;
}
