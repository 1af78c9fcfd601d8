import type { LocalStore } from './localStore';

/** Recordings of the learner's voice are WAV files that never leave the phone, except in the learner's own export. */
export function saveRecording({ database }: LocalStore, fileName: string, wav: Uint8Array): void {
  database.run('insert or replace into recordings values (?, ?)', [fileName, wav]);
}

export function findRecording({ database }: LocalStore, fileName: string): Uint8Array | undefined {
  return database.query<{ wav: Uint8Array }>('select wav from recordings where file_name = ?', [fileName])[0]?.wav;
}

export function deleteRecording({ database }: LocalStore, fileName: string): void {
  database.run('delete from recordings where file_name = ?', [fileName]);
}

export function listRecordingNames({ database }: LocalStore): string[] {
  return database.query<{ file_name: string }>('select file_name from recordings').map((row) => row.file_name);
}

export function hasRecording({ database }: LocalStore, fileName: string): boolean {
  return database.query('select 1 from recordings where file_name = ?', [fileName]).length > 0;
}
