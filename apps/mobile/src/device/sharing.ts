export interface SharedFile {
  name: string;
  mimeType: string;
  /** The text in pieces, so that a large file is never in memory whole. */
  chunks: Iterable<string>;
}

export interface Sharing {
  /** Writes file and opens the share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  deleteSharedFiles(): void;
}
