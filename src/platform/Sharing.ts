export interface SharedFile {
  /** With its extension, and without a path separator. */
  name: string;
  /** RNKSharedFiles.mm lists the extension of each type. */
  mimeType: 'image/png' | 'text/csv';
  base64: string;
}

/** A link, a text, or both. */
export type SharedMessage =
  | { url: string; text?: string }
  | { url?: string; text: string };

/** The system's share sheet. Sharing also resolves if the user cancels. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareMessage(message: SharedMessage): Promise<void>;
  /** Deletes the app's temporary copy of every file that it has shared. */
  deleteSharedFiles(): Promise<void>;
}
