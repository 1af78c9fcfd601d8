import { ApiError } from '@coach/contract';
import websocket from '@fastify/websocket';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Dependencies } from './dependencies';
import { addAccountRoutes } from './features/account/routes';
import { addAdRoutes } from './features/ads/routes';
import { addCapsuleRoutes } from './features/capsule/routes';
import { addChatRoutes } from './features/chat/routes';
import { addClassRoutes } from './features/classes/routes';
import { addCoachRoutes } from './features/coach/routes';
import { loadExaminer } from './features/exam/examiner';
import { addExamRoutes } from './features/exam/routes';
import { addImageRoutes } from './features/images/routes';
import { addLiveRoutes } from './features/live/routes';
import { addMusicRoutes } from './features/music/routes';
import { addNewsRoutes } from './features/news/routes';
import { addPurchaseRoutes } from './features/purchases/routes';
import { addQuotaRoutes } from './features/quota/routes';
import { addReminderRoutes } from './features/reminders/routes';
import { addSafetyRoutes } from './features/safety/routes';
import { addSessionRoutes } from './features/session/routes';
import { authenticateToken } from './features/session/tokens';
import { addSkillRoutes } from './features/skills/routes';
import { addSpeechRoutes } from './features/speech/routes';
import { addSyncRoutes } from './features/sync/routes';
import { addWebDeletionRoutes } from './features/webDeletion/routes';
import { addAppVersionCheck } from './http/appVersion';
import { sendError } from './http/errors';
import { addOperationRoutes } from './http/operations';
import { createRouter } from './http/router';
import { serveStudio } from './http/studio';

const MAX_BODY_BYTES = 2 * 1024 * 1024;
const SOCKET_OPTIONS = {
  maxPayload: 32 * 1024,
  // A live session is saved when its socket closes. The default of 30 s exceeds a container's shutdown grace period.
  closeTimeout: 5000,
};

export async function buildServer(dependencies: Dependencies): Promise<FastifyInstance> {
  const server = fastify({
    loggerInstance: dependencies.logger as FastifyBaseLogger,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: dependencies.settings.trustedProxies ?? 'loopback',
    frameworkErrors: sendError,
  });
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request, reply) => sendError(new ApiError('not_found'), request, reply));
  await server.register(websocket, { options: SOCKET_OPTIONS });
  addOperationRoutes(server, dependencies);
  addAppVersionCheck(server, dependencies.settings.minAppVersion);

  const router = createRouter(server, (token) => authenticateToken(dependencies, token));
  addAccountRoutes(router, dependencies);
  addAdRoutes(router, dependencies);
  addCapsuleRoutes(router, dependencies);
  addChatRoutes(router, dependencies);
  addClassRoutes(router, dependencies);
  addCoachRoutes(router, dependencies);
  addExamRoutes(router, dependencies);
  addImageRoutes(router, dependencies);
  addLiveRoutes(router, dependencies, loadExaminer);
  addMusicRoutes(router, dependencies);
  addNewsRoutes(router, dependencies);
  addPurchaseRoutes(router, dependencies);
  addQuotaRoutes(router, dependencies);
  addReminderRoutes(router, dependencies);
  addSafetyRoutes(router, dependencies);
  addSessionRoutes(router, dependencies);
  addSkillRoutes(router, dependencies);
  addSpeechRoutes(router, dependencies);
  addSyncRoutes(router, dependencies);
  addWebDeletionRoutes(router, dependencies);
  await serveStudio(server);
  return server;
}
