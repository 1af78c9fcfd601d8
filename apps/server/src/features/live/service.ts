import { findScenario, getMeaningLang, listReachedGoalIndexes } from '@coach/content';
import { listLearnerTurns, requireFound, type endpoints, type LiveSession, type ParsedInput } from '@coach/contract';
import type { EventDraft } from '@coach/domain';
import { generateText } from '../../adapters/aiModel/aiModel';
import { lockUser } from '../../database/lockUser';
import type { Dependencies } from '../../dependencies';
import { buildMistakeDrafts } from '../corrections/service';
import { recordEvents } from '../progress/service';
import { LANGUAGE_NAMES } from '../prompts/facts';
import { consumeRateLimit, type RateLimit } from '../rateLimit/service';
import { loadSafeModel } from '../safety/safeModel';
import { closeSession, findSession, insertSession } from './queries';
import { checkTurns, measureFluency } from './turnAnalysis';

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

/** The report needs no model. It is made once, and later calls return it. */
export function endLiveSession(
  dependencies: Dependencies,
  userId: string,
  { id, uiLang }: ParsedInput<typeof endpoints.endLiveSession>,
): Promise<LiveSession> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const session = requireFound(await findSession(transaction, userId, id));
    if (session.report) return session;

    const scenario = requireFound(findScenario(session.scenarioId));
    const turns = await checkTurns(dependencies, listLearnerTurns(session.turns), uiLang);
    const report = {
      fluency: measureFluency(dependencies, turns),
      errors: turns
        .filter(({ corrections }) => corrections.length > 0)
        .map(({ text, corrections }) => ({ text, corrections })),
      reachedGoalIndexes: listReachedGoalIndexes(
        scenario,
        turns.map(({ text }) => text),
      ),
    };
    const endedSession: LiveSession = { ...session, report, state: session.state === 'failed' ? 'failed' : 'ended' };
    await closeSession(transaction, userId, endedSession);

    const drafts: EventDraft[] = turns.flatMap(({ text, corrections }) => buildMistakeDrafts(text, corrections));
    if (turns.length > 0)
      drafts.push({ type: 'activityFinished', kind: 'live', contentId: scenario.id, score: report.fluency?.score });
    await recordEvents(transaction, userId, drafts, { now: dependencies.clock.now(), localDate: session.localDate });
    return endedSession;
  });
}

export async function translateTurn(
  dependencies: Dependencies,
  userId: string,
  { id, turnIndex, uiLang }: ParsedInput<typeof endpoints.translateTurn>,
): Promise<string> {
  const turn = requireFound((await findSession(dependencies.database, userId, id))?.turns[turnIndex]);
  await consumeRateLimit(dependencies, TRANSLATIONS_PER_USER, userId);
  return generateText(await loadSafeModel(dependencies, userId, uiLang), {
    task: 'translation',
    instructions: 'Translate the user message from Spanish into the target language. Reply with the translation only.',
    facts: { targetLanguage: LANGUAGE_NAMES[getMeaningLang(uiLang)] },
    messages: [{ role: 'user', content: turn.text }],
    maxTokens: 200,
  });
}
