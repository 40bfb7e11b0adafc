export interface Base64File {
  /** With its extension, and without a path separator. */
  name: string;
  mimeType: string;
  base64: string;
}

/** A file in the app's cache directory. It is shared under its own name. */
interface LocalFile {
  uri: string;
  mimeType: string;
}

export type SharedFile = Base64File | LocalFile;

/** A link, a text, or both. */
export type SharedMessage =
  | { url: string; text?: string }
  | { url?: string; text: string };

/** The system's share sheet. Each method also resolves if the user cancels. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareMessage(message: SharedMessage): Promise<void>;
}
