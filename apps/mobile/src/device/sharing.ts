export interface SharedFile {
  name: string;
  mimeType: string;
  /** The text in pieces, so that a large file is never in memory whole. */
  chunks: Iterable<string> | AsyncIterable<string>;
}

interface RemoteFile {
  /** Identifies the content, which never changes. */
  id: string;
  name: string;
  downloadBytes: () => Promise<Uint8Array>;
}

export interface Sharing {
  /** Writes file and opens the share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the share sheet. file is downloaded the first time, and then opens offline. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
  deleteSharedFiles(): void;
}
