import type { Sharing } from '@/device/sharing';

/** Downloads the file in place of sharing it. */
export const browserSharing: Sharing = {
  async shareFile({ name, mimeType, chunks }) {
    const href = URL.createObjectURL(new Blob([...chunks], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
  deleteSharedFiles: () => undefined,
};
