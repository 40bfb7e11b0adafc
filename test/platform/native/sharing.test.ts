import Share from 'react-native-share';
import { sharing } from '../../../src/platform/native/sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares base64 content as a named file in the internal cache', async () => {
  await sharing.shareFile({
    name: 'queries.csv',
    mimeType: 'text/csv',
    base64: 'YSxi',
  });

  expect(Share.open).toHaveBeenLastCalledWith({
    urls: ['data:text/csv;base64,YSxi'],
    filenames: ['queries.csv'],
    type: 'text/csv',
    useInternalStorage: true,
    failOnCancel: false,
  });
});

test('shares a local file by its URI', async () => {
  await sharing.shareFile({
    uri: 'file:///cache/a.png',
    mimeType: 'image/png',
  });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/a.png', type: 'image/png' }),
  );
});

test('shares a link with its text', async () => {
  await sharing.shareMessage({ url: 'https://example.com/r', text: 'Report' });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'https://example.com/r',
    message: 'Report',
    failOnCancel: false,
  });
});
