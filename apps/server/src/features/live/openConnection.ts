import { findScenario } from '@coach/content';
import { requireFound, type liveSocket } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { SocketHandler } from '../../http/sockets';
import { createExaminer } from '../exam/examiner';
import { findAttempt } from '../exam/queries';
import { loadProgress } from '../progress/service';
import { describeLearner } from '../prompts/facts';
import { createSafeModel } from '../safety/safeModel';
import { LiveConnection } from './pipeline/liveConnection';
import { claimSession } from './pipeline/sessionWriter';
import { EXAM_SCENARIO_ID } from './queries';
import { createScenarioConversation } from './scenarioConversation';

export function createLiveSocketHandler(dependencies: Dependencies): SocketHandler<typeof liveSocket> {
  return async ({ sessionId, uiLang }, { userId }, socket) => {
    const learner = describeLearner(await loadProgress(dependencies.database, userId), uiLang);
    const writer = await claimSession(dependencies, userId, sessionId);
    const aiModel = createSafeModel(dependencies, { schoolMode: writer.entitlements.schoolMode, uiLang });
    const { scenarioId } = writer.session;
    const conversation =
      scenarioId === EXAM_SCENARIO_ID
        ? createExaminer(
            dependencies,
            aiModel,
            requireFound(await findAttempt(dependencies.database, userId, sessionId)).prompts,
            uiLang,
          )
        : createScenarioConversation(aiModel, requireFound(findScenario(scenarioId)), learner);

    const connection = new LiveConnection(dependencies, userId, socket, writer, conversation);
    connection.start();
    return {
      onMessage: (message) => connection.handleMessage(message),
      onBinary: (pcm) => connection.handleAudio(pcm),
      onClose: (isClean) => connection.handleClose(isClean),
    };
  };
}
