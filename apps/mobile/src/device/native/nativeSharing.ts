import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '@/device/sharing';

/** A shared file stays in the cache, since the receiving app can read it after the share sheet has closed. */
const DIRECTORY_NAME = 'shared';

/** expo-file-system leaves these as they are in a file URI, which Android then fails to parse. */
const UNESCAPED_CHARACTER_PATTERN = /[[\]^|]/g;

/** In points. Android takes its margins from the document's @page rule, and iOS from this option. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export async function sharePdf(html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_PAGE });
  const file = new File(Paths.cache, DIRECTORY_NAME, 'spanish-coach.pdf');
  file.parentDirectory.create({ idempotent: true });
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export const nativeSharing: Sharing = {
  async shareFile({ name, mimeType, chunks }) {
    const file = new File(Paths.cache, DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    for await (const chunk of chunks) file.write(chunk, { append: true });
    await shareAsync(file.uri, { mimeType });
  },
  async shareRemoteFile({ id, name, downloadBytes }) {
    const file = new File(Paths.cache, DIRECTORY_NAME, id, name.replace(UNESCAPED_CHARACTER_PATTERN, '_'));
    if (!file.exists || file.size === 0) {
      const bytes = await downloadBytes();
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    }
    await shareAsync(file.uri);
  },
  deleteSharedFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
