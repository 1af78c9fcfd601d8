import { ApiError } from '@coach/contract';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Dependencies } from './dependencies';
import { addChatRoutes } from './features/chat/routes';
import { addQuotaRoutes } from './features/quota/routes';
import { addSessionRoutes } from './features/session/routes';
import { addSpeechRoutes } from './features/speech/routes';
import { addSyncRoutes } from './features/sync/routes';
import { sendError } from './http/errors';
import { createRouter } from './http/router';

const MAX_BODY_BYTES = 2 * 1024 * 1024;

export async function buildServer(dependencies: Dependencies): Promise<FastifyInstance> {
  const server = fastify({
    loggerInstance: dependencies.logger as FastifyBaseLogger,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: dependencies.settings.trustedProxies ?? false,
    frameworkErrors: sendError,
  });
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request, reply) => sendError(new ApiError('not_found'), request, reply));

  const router = createRouter(server, dependencies);
  addChatRoutes(router, dependencies);
  addQuotaRoutes(router, dependencies);
  addSessionRoutes(router, dependencies);
  addSpeechRoutes(router, dependencies);
  addSyncRoutes(router, dependencies);
  return server;
}
