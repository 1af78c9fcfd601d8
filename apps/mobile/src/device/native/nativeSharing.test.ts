import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { nativeSharing, sharePdf } from './nativeSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => nativeSharing.deleteSharedFiles());

const createRemoteFile = (name = 'Tema 1.pdf') => ({
  id: 'resource',
  name,
  downloadBytes: jest.fn(async () => Uint8Array.of(1, 2, 3)),
});
const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

it('shares the bytes of a remote file', async () => {
  await nativeSharing.shareRemoteFile(createRemoteFile());

  expect([...(await getSharedFile().bytes())]).toEqual([1, 2, 3]);
});

it('downloads a remote file only the first time', async () => {
  const file = createRemoteFile();

  await nativeSharing.shareRemoteFile(file);
  await nativeSharing.shareRemoteFile(file);

  expect(file.downloadBytes).toHaveBeenCalledTimes(1);
});

it("replaces the characters that Android's URI parser rejects", async () => {
  await nativeSharing.shareRemoteFile(createRemoteFile('Tema [2].pdf'));

  expect(getSharedFile().name).toBe('Tema _2_.pdf');
});

it('deletes a remote file with the shared files', async () => {
  await nativeSharing.shareRemoteFile(createRemoteFile());

  nativeSharing.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});

it('replaces an earlier export of the same name', async () => {
  await nativeSharing.shareFile({ name: 'cards.txt', mimeType: 'text/plain', chunks: ['uno'] });

  await nativeSharing.shareFile({ name: 'cards.txt', mimeType: 'text/plain', chunks: ['dos', 'tres'] });

  expect(await getSharedFile().text()).toBe('dostres');
});

it('deletes a printed PDF with the shared files', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.create();
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
  await sharePdf('<p>Hola</p>');

  nativeSharing.deleteSharedFiles();

  expect(Paths.cache.list()).toEqual([]);
});
