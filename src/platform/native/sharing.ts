import Share, { type ShareOptions } from 'react-native-share';
import type { SharedFile, Sharing } from '../Sharing';

function getFileOptions(file: SharedFile): ShareOptions {
  if ('uri' in file) {
    return { url: file.uri };
  }
  // With `url` and `filename`, Android would append a second extension.
  return {
    urls: [`data:${file.mimeType};base64,${file.base64}`],
    filenames: [file.name],
  };
}

export const sharing: Sharing = {
  async shareFile(file) {
    await Share.open({
      ...getFileOptions(file),
      type: file.mimeType,
      // On Android, the library's FileProvider omits the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
  async shareMessage({ url, text }) {
    await Share.open({ url, message: text, failOnCancel: false });
  },
};
