import { getMeaningLang } from '@coach/content';
import { endpoints, type Output } from '@coach/contract';
import { applyCardEvents, getProfile, isCardEvent } from '@coach/domain';
import * as v from 'valibot';
import type { Dependencies } from '../../dependencies';
import { listClasses } from '../classes/teaching/queries';
import { closeClass } from '../classes/teaching/service';
import { loadProgress } from '../progress/service';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';
import { listEventsAfter } from '../sync/queries';
import { buildAnkiText } from './anki';
import { deleteUser, exportUserRows } from './queries';

/** An export reads the account's whole history. */
const EXPORTS_PER_USER: RateLimit = { name: 'exportsPerUser', maxCount: 10, windowMinutes: 60 };

export async function exportAccount(
  dependencies: Dependencies,
  userId: string,
): Promise<Output<typeof endpoints.exportAccount>> {
  await consumeRateLimit(dependencies, EXPORTS_PER_USER, userId);
  return v.parse(endpoints.exportAccount.output, await exportUserRows(dependencies.database, userId));
}

export async function exportCards(dependencies: Dependencies, userId: string): Promise<{ ankiText: string }> {
  const { database } = dependencies;
  await consumeRateLimit(dependencies, EXPORTS_PER_USER, userId);
  const { uiLang } = getProfile((await loadProgress(database, userId)).profile);
  const events = (await listEventsAfter(database, userId, 0)).map(({ payload }) => payload);
  return { ankiText: buildAnkiText(applyCardEvents([], events.filter(isCardEvent)), getMeaningLang(uiLang)) };
}

/** A teacher's classes close first, so that their students keep the Class plan until the next reset. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  for (const { id } of await listClasses(dependencies.database, userId)) await closeClass(dependencies, id);
  await deleteUser(dependencies.database, userId);
}
