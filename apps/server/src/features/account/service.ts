import { Readable } from 'node:stream';
import type { Dependencies } from '../../dependencies';
import { listClasses } from '../classes/teaching/queries';
import { closeClass } from '../classes/teaching/service';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';
import { writeExportDocument } from './exportDocument';
import { deleteUser } from './queries';

/** An export reads the account's whole history. */
const EXPORTS_PER_USER: RateLimit = { name: 'exportsPerUser', maxCount: 10, windowMinutes: 60 };

export async function exportAccount(dependencies: Dependencies, userId: string): Promise<Readable> {
  await consumeRateLimit(dependencies, EXPORTS_PER_USER, userId);
  return Readable.from(writeExportDocument(dependencies.database, userId), { objectMode: false });
}

/** A teacher's classes close first, so that their students keep the Class plan until the next reset. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  for (const { id } of await listClasses(dependencies.database, userId)) await closeClass(dependencies, id);
  await deleteUser(dependencies.database, userId);
}
