import { findScenario, listReachedGoalIndexes } from '@coach/content';
import {
  requireFound,
  type endpoints,
  type LiveReport,
  type LiveSession,
  type ParsedInput,
  type Retraction,
} from '@coach/contract';
import type { EventDraft } from '@coach/domain';
import { lockUser } from '../../database/lockUser';
import type { Dependencies } from '../../dependencies';
import { buildMistakeDrafts } from '../corrections/service';
import { recordEvents } from '../progress/service';
import { getEntitlements } from '../quota/entitlements';
import { closeSession, findSession, listSessions } from './queries';
import { retractCorrection } from './retractCorrection';
import { checkLearnerTurns, measureFluency, type CheckedTurn } from './turnAnalysis';

function buildReport(dependencies: Dependencies, scenarioId: string, turns: CheckedTurn[]): LiveReport {
  return {
    fluency: measureFluency(dependencies, turns),
    errors: turns
      .filter(({ corrections }) => corrections.length > 0)
      .map(({ text, corrections, turnIndex }) => ({ text, corrections, turnIndex })),
    reachedGoalIndexes: listReachedGoalIndexes(
      requireFound(findScenario(scenarioId)),
      turns.map(({ text }) => text),
    ),
  };
}

function buildActivityDraft(scenarioId: string, { fluency }: LiveReport): EventDraft {
  return { type: 'activityFinished', kind: 'live', contentId: scenarioId, score: fluency?.score };
}

/** The report needs no model. It is made once, and later calls return it. */
export function endLiveSession(
  dependencies: Dependencies,
  userId: string,
  { id, uiLang }: ParsedInput<typeof endpoints.endLiveSession>,
): Promise<LiveSession> {
  const now = dependencies.clock.now();
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const session = requireFound(await findSession(transaction, userId, id));
    if (session.report) return session;

    const { schoolMode } = await getEntitlements(transaction, userId, now);
    const turns = await checkLearnerTurns(dependencies, session.turns, { uiLang, schoolMode });
    const report = buildReport(dependencies, session.scenarioId, turns);
    const endedSession: LiveSession = { ...session, report, state: session.state === 'failed' ? 'failed' : 'ended' };
    await closeSession(transaction, userId, endedSession);

    const drafts = turns.flatMap(({ text, corrections }) => buildMistakeDrafts(text, corrections));
    if (turns.length > 0) drafts.push(buildActivityDraft(session.scenarioId, report));
    await recordEvents(transaction, userId, drafts, { now, localDate: session.localDate });
    return endedSession;
  });
}

export function retractLiveCorrection(
  dependencies: Dependencies,
  userId: string,
  retraction: Retraction,
): Promise<LiveSession> {
  const { id, uiLang } = retraction;
  const now = dependencies.clock.now();
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const session = requireFound(await findSession(transaction, userId, id));
    const result = await retractCorrection(transaction, userId, session, session.report?.errors ?? [], retraction);
    if (!result) return session;

    const { turns, drafts } = result;
    const { schoolMode } = await getEntitlements(transaction, userId, now);
    const checkedTurns = await checkLearnerTurns(dependencies, turns, { uiLang, schoolMode });
    const report = buildReport(dependencies, session.scenarioId, checkedTurns);
    await closeSession(transaction, userId, { ...session, turns, report });

    // The learner's score holds the latest fluency, which an earlier session must not replace.
    const latestSession = (await listSessions(transaction, userId)).find(({ fluencyScore }) => fluencyScore !== null);
    if (latestSession?.id === id) drafts.push(buildActivityDraft(session.scenarioId, report));
    await recordEvents(transaction, userId, drafts, { now, localDate: session.localDate });
    return { ...session, turns, report };
  });
}
