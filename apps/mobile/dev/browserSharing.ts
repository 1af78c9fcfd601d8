import type { Sharing } from '@/device/sharing';

function downloadBlob(name: string, blob: Blob): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** Downloads the file in place of sharing it. */
export const browserSharing: Sharing = {
  async shareFile({ name, mimeType, chunks }) {
    const parts: string[] = [];
    for await (const chunk of chunks) parts.push(chunk);
    downloadBlob(name, new Blob(parts, { type: mimeType }));
  },
  shareRemoteFile: async ({ name, downloadBytes }) => downloadBlob(name, new Blob([(await downloadBytes()).slice()])),
  deleteSharedFiles: () => undefined,
};
