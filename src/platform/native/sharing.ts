import Share from 'react-native-share';
import type { Sharing } from '../Sharing';
import NativeSharedFiles from './specs/NativeSharedFiles';

export const sharing: Sharing = {
  async shareFile({ name, mimeType, base64 }) {
    await Share.open({
      // With `url` and `filename`, Android would append a second extension.
      urls: [`data:${mimeType};base64,${base64}`],
      filenames: [name],
      type: mimeType,
      // On Android, the library's FileProvider omits the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
  async shareMessage({ url, text }) {
    await Share.open({ url, message: text, failOnCancel: false });
  },
  deleteSharedFiles: () => NativeSharedFiles.deleteFiles(),
};
