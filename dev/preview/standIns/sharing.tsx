import { toUint8Array } from 'js-base64';
import type { SharedFile } from '../../../src/platform/Sharing';
import {
  createFakeSharing,
  type FakeSharing,
} from '../../../test/fakes/fakeSharing';
import { showSheet } from './showSheet';

function createFileUrl(file: SharedFile): string {
  return URL.createObjectURL(
    new Blob([Uint8Array.from(toUint8Array(file.base64))], {
      type: file.mimeType,
    }),
  );
}

/** Records each item, and shows it in a sheet until the user closes that. */
export function createPreviewSharing(): FakeSharing {
  const recorder = createFakeSharing();
  return {
    ...recorder,
    async shareFile(file) {
      await recorder.shareFile(file);
      const url = createFileUrl(file);
      const { name } = file;
      await showSheet('Share', () => (
        <div className="shared-item">
          <a href={url} download={name}>
            Save {name}
          </a>
          {file.mimeType.startsWith('image/') && <img src={url} alt={name} />}
        </div>
      ));
      URL.revokeObjectURL(url);
    },
    async shareMessage(message) {
      await recorder.shareMessage(message);
      await showSheet('Share', () => (
        <div className="shared-item">
          {message.text}
          <a href={message.url} target="_blank" rel="noreferrer">
            {message.url}
          </a>
        </div>
      ));
    },
  };
}
