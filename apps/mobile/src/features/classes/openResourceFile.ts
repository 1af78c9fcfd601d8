import { endpoints, type ApiClient, type ClassItemKey } from '@coach/contract';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers the file to the phone's viewers. It is downloaded the first time, and then opens offline. */
export async function openResourceFile(api: ApiClient, key: ClassItemKey, fileName: string): Promise<void> {
  const file = new File(Paths.cache, 'class-files', key.id, fileName);
  if (!file.exists || file.size === 0) {
    const bytes = await api.download(endpoints.getResourceFile, key);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  }
  await shareAsync(file.uri);
}
