import { findScenario, getMeaningLang } from '@coach/content';
import { requireFound, type endpoints, type ParsedInput } from '@coach/contract';
import { generateText } from '../../adapters/aiModel/aiModel';
import type { Dependencies } from '../../dependencies';
import { LANGUAGE_NAMES } from '../prompts/facts';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';
import { loadSafeModel } from '../safety/safeModel';
import { findSession, insertSession } from './queries';

export const SESSIONS_PER_USER: RateLimit = { name: 'liveSessionsPerUser', maxCount: 300, windowMinutes: 60 };
const TRANSLATIONS_PER_USER: RateLimit = { name: 'translationsPerUser', maxCount: 100, windowMinutes: 60 };

export async function createLiveSession(
  dependencies: Dependencies,
  userId: string,
  input: ParsedInput<typeof endpoints.createLiveSession>,
): Promise<void> {
  requireFound(findScenario(input.scenarioId));
  await consumeRateLimit(dependencies, SESSIONS_PER_USER, userId);
  await insertSession(dependencies.database, userId, input, dependencies.clock.now());
}

export async function translateTurn(
  dependencies: Dependencies,
  userId: string,
  { id, turnIndex, uiLang }: ParsedInput<typeof endpoints.translateTurn>,
): Promise<string> {
  const turn = requireFound((await findSession(dependencies.database, userId, id))?.turns[turnIndex]);
  await consumeRateLimit(dependencies, TRANSLATIONS_PER_USER, userId);
  return generateText(await loadSafeModel(dependencies, userId), {
    task: 'translation',
    instructions: 'Translate the user message from Spanish into the target language. Reply with the translation only.',
    facts: { targetLanguage: LANGUAGE_NAMES[getMeaningLang(uiLang)] },
    messages: [{ role: 'user', content: turn.text }],
    maxTokens: 200,
  });
}
