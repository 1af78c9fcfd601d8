import { getMeaningLang } from '@coach/content';
import { applyCardEvents, getProfile, isCardEvent } from '@coach/domain';
import type { Dependencies } from '../../dependencies';
import { loadProgress } from '../progress/service';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';
import { listEventsAfter } from '../sync/queries';
import { buildAnkiText } from './anki';
import { exportUserRows } from './queries';

/** An export reads the account's whole history. */
const EXPORTS_PER_USER: RateLimit = { name: 'exportsPerUser', maxCount: 10, windowMinutes: 60 };

export async function exportAccount(dependencies: Dependencies, userId: string): Promise<Record<string, unknown[]>> {
  await consumeRateLimit(dependencies, EXPORTS_PER_USER, userId);
  return exportUserRows(dependencies.database, userId);
}

export async function exportCards(dependencies: Dependencies, userId: string): Promise<{ ankiText: string }> {
  const { database } = dependencies;
  await consumeRateLimit(dependencies, EXPORTS_PER_USER, userId);
  const { uiLang } = getProfile((await loadProgress(database, userId)).profile);
  const events = (await listEventsAfter(database, userId, 0)).map(({ payload }) => payload);
  return { ankiText: buildAnkiText(applyCardEvents([], events.filter(isCardEvent)), getMeaningLang(uiLang)) };
}
