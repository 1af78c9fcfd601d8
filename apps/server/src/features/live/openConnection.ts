import { findScenario } from '@coach/content';
import { requireFound, type liveSocket } from '@coach/contract';
import type { Dependencies } from '../../dependencies';
import type { SocketHandler } from '../../http/sockets';
import { loadProgress } from '../progress/service';
import { describeLearner } from '../prompts/facts';
import { createSafeModel } from '../safety/safeModel';
import { LiveConnection } from './pipeline/liveConnection';
import { claimSession } from './pipeline/sessionWriter';
import { createScenarioConversation } from './scenarioConversation';

export function createLiveSocketHandler(dependencies: Dependencies): SocketHandler<typeof liveSocket> {
  return async ({ sessionId, uiLang }, { userId }, socket) => {
    const learner = describeLearner(await loadProgress(dependencies.database, userId), uiLang);
    const writer = await claimSession(dependencies, userId, sessionId);
    const aiModel = createSafeModel(dependencies, { schoolMode: writer.entitlements.schoolMode, uiLang });
    const conversation = createScenarioConversation(
      aiModel,
      requireFound(findScenario(writer.session.scenarioId)),
      learner,
    );

    const connection = new LiveConnection(dependencies, userId, socket, writer, conversation);
    connection.start();
    return {
      onMessage: (message) => connection.handleMessage(message),
      onBinary: (pcm) => connection.handleAudio(pcm),
      onClose: (isClean) => connection.handleClose(isClean),
    };
  };
}
