import { encodeBase64 } from '@/encodeBase64';
import type { LocalStore, TableId } from '@/store/localStore';
import { findRecording, listRecordingNames } from '@/store/recordings';

function readTable({ tables }: LocalStore, tableId: TableId): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(tables.getTable(tableId)).map(([id, row]) => [id, JSON.parse(String(row.json))]),
  );
}

/** One JSON document with the server's rows and what only this phone has. Recordings are read one at a time. */
export function* buildExportChunks(store: LocalStore, serverRows: unknown): Generator<string> {
  const unsyncedEvents = Object.values({ ...readTable(store, 'outbox'), ...readTable(store, 'rejectedEvents') });
  const phone = { unsyncedEvents, documents: readTable(store, 'documents') };
  yield `{"server":${JSON.stringify(serverRows)},"phone":${JSON.stringify(phone)},"recordings":[`;
  for (const [index, fileName] of listRecordingNames(store).entries()) {
    const wav = findRecording(store, fileName);
    if (index > 0) yield ',';
    yield JSON.stringify({ fileName, wavBase64: wav && encodeBase64(wav) });
  }
  yield ']}';
}
