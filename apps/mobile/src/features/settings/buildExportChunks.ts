import { endpoints, type ApiClient } from '@coach/contract';
import { encodeBase64 } from '@/encodeBase64';
import type { LocalStore } from '@/store/localStore';
import { listUnsyncedEvents } from '@/store/outbox';
import { findRecording, listRecordingNames } from '@/store/recordings';

/** One JSON document with the server's rows and what only this phone has. It is never in memory whole. */
export async function* buildExportChunks(store: LocalStore, api: ApiClient): AsyncGenerator<string> {
  const phone = { unsyncedEvents: listUnsyncedEvents(store), documents: store.tables.getValues() };
  yield '{"server":';
  yield* api.downloadText(endpoints.exportAccount, {});
  yield `,"phone":${JSON.stringify(phone)},"recordings":[`;
  for (const [index, fileName] of listRecordingNames(store).entries()) {
    const wav = findRecording(store, fileName);
    if (index > 0) yield ',';
    yield JSON.stringify({ fileName, wavBase64: wav && encodeBase64(wav) });
  }
  yield ']}';
}
