import { NativeModules } from 'react-native';
import Share from 'react-native-share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

// The adapter looks its native module up when it is loaded.
const deleteFiles = jest.fn();
NativeModules.SharedFiles = { deleteFiles };
const { sharing } = require('../../../src/platform/native/sharing');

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

test('deletes the shared files through the native module', async () => {
  await sharing.deleteSharedFiles();

  expect(deleteFiles).toHaveBeenCalledTimes(1);
});

test('shares a link with its text', async () => {
  await sharing.shareMessage({ url: 'https://example.com/r', text: 'Report' });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'https://example.com/r',
    message: 'Report',
    failOnCancel: false,
  });
});
