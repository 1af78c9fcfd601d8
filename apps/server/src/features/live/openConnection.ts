import { findScenario } from '@coach/content';
import { requireFound, type liveSocket } from '@coach/contract';
import { getProfile } from '@coach/domain';
import type { AIModel } from '../../adapters/aiModel/aiModel';
import type { Dependencies } from '../../dependencies';
import type { SocketHandler } from '../../http/sockets';
import { loadProgress } from '../progress/service';
import { describeLearner } from '../prompts/facts';
import { createSafeModel } from '../safety/safeModel';
import { buildSupportReply } from '../safety/supportReply';
import type { Conversation } from './pipeline/coachTurn';
import { LiveConnection } from './pipeline/liveConnection';
import { EXAM_SCENARIO_ID } from './queries';
import { createScenarioConversation } from './scenarioConversation';
import { claimSession } from './claimSession';

export type ExaminerLoader = (
  dependencies: Dependencies,
  aiModel: AIModel,
  userId: string,
  attemptId: string,
) => Promise<Conversation>;

export function createLiveSocketHandler(
  dependencies: Dependencies,
  loadExaminer: ExaminerLoader,
): SocketHandler<typeof liveSocket> {
  return async ({ sessionId, ...locale }, { userId }, socket) => {
    const progress = await loadProgress(dependencies.database, userId);
    const learner = describeLearner(progress, locale.uiLang);
    const writer = await claimSession(dependencies, userId, sessionId);
    const aiModel = createSafeModel(dependencies, { userId, schoolMode: writer.entitlements.schoolMode });
    const { scenarioId } = writer.session;
    const conversation =
      scenarioId === EXAM_SCENARIO_ID
        ? await loadExaminer(dependencies, aiModel, userId, sessionId)
        : createScenarioConversation(aiModel, requireFound(findScenario(scenarioId)), learner);

    const { variety } = getProfile(progress.profile);
    const script = { ...conversation, variety, supportReply: buildSupportReply(dependencies, locale) };
    const connection = new LiveConnection(dependencies, userId, socket, writer, script);
    connection.start();
    return {
      onMessage: (message) => connection.handleMessage(message),
      onBinary: (pcm) => connection.handleAudio(pcm),
      async onClose(isClean) {
        await connection.handleClose(isClean);
        await conversation.onClose?.(locale.uiLang);
      },
    };
  };
}
