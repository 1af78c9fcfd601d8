import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../sharing';

const DIRECTORY_NAME = 'exports';

export const nativeSharing: Sharing = {
  // The file stays in the cache, since the receiving app can read it after the share sheet has closed.
  async shareFile({ name, mimeType, chunks }) {
    const file = new File(Paths.cache, DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    for (const chunk of chunks) file.write(chunk, { append: true });
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
