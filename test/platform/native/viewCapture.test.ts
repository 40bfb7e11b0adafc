import { createRef } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { viewCapture } from '../../../src/platform/native/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

beforeEach(() => jest.mocked(captureRef).mockResolvedValue('iVBORw0KGgo='));

test('captures the view as a PNG in base64', async () => {
  const viewRef = createRef<View>();

  await viewCapture.captureView(viewRef);

  expect(captureRef).toHaveBeenCalledWith(viewRef, {
    format: 'png',
    result: 'base64',
  });
});

test('adds the image to a form as a named file with a data URI', async () => {
  const form = { append: jest.fn() };
  const image = await viewCapture.captureView(createRef());

  image.appendToForm(form, 'image');

  expect(form.append).toHaveBeenCalledWith('image', {
    uri: 'data:image/png;base64,iVBORw0KGgo=',
    name: 'image.png',
    type: 'image/png',
  });
});
