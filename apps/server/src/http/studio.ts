import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

export const STUDIO_DIRECTORY = fileURLToPath(new URL('../../../studio/', import.meta.url));

const SECURITY_HEADERS = {
  'Content-Security-Policy':
    "default-src 'self'; img-src 'self' data:; object-src 'none'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

/** Serves the output of the studio's Vite build. */
export async function serveStudio(server: FastifyInstance): Promise<void> {
  server.get('/delete-account', (_request, reply) => reply.redirect('/studio/#/delete-account'));
  await server.register(async (scope) => {
    scope.addHook('onRequest', async (_request, reply) => void reply.headers(SECURITY_HEADERS));
    await scope.register(fastifyStatic, { root: `${STUDIO_DIRECTORY}dist`, prefix: '/studio', redirect: true });
  });
}
