import { endpoints, type ApiClient } from '@coach/contract';
import { encodeBase64 } from '@/encodeBase64';
import type { LocalStore, TableId } from '@/store/localStore';
import { findRecording, listRecordingNames } from '@/store/recordings';

function readTable({ tables }: LocalStore, tableId: TableId): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(tables.getTable(tableId)).map(([id, row]) => [id, JSON.parse(String(row.json))]),
  );
}

/** One JSON document with the server's rows and what only this phone has. One image or recording is in memory at a time. */
export async function* buildExportChunks(store: LocalStore, api: ApiClient): AsyncGenerator<string> {
  const serverRows = await api.call(endpoints.exportAccount, {});
  const unsyncedEvents = Object.values({ ...readTable(store, 'outbox'), ...readTable(store, 'rejectedEvents') });
  const phone = { unsyncedEvents, documents: readTable(store, 'documents') };
  yield `{"server":${JSON.stringify(serverRows)},"phone":${JSON.stringify(phone)},"images":[`;
  for (const [index, { id }] of serverRows.images.entries()) {
    const { dataUrl } = await api.call(endpoints.getImage, { id });
    if (index > 0) yield ',';
    yield JSON.stringify({ id, dataUrl });
  }
  yield '],"recordings":[';
  for (const [index, fileName] of listRecordingNames(store).entries()) {
    const wav = findRecording(store, fileName);
    if (index > 0) yield ',';
    yield JSON.stringify({ fileName, wavBase64: wav && encodeBase64(wav) });
  }
  yield ']}';
}
