import type {
  SharedFile,
  SharedMessage,
  Sharing,
} from '../../src/platform/Sharing';

/** Records what the app shared, oldest first. */
export interface FakeSharing extends Sharing {
  files: SharedFile[];
  messages: SharedMessage[];
}

export function createFakeSharing(): FakeSharing {
  const files: SharedFile[] = [];
  const messages: SharedMessage[] = [];
  return {
    files,
    messages,
    async shareFile(file) {
      files.push(file);
    },
    async shareMessage(message) {
      messages.push(message);
    },
    async deleteSharedFiles() {
      files.length = 0;
    },
  };
}
