import type { FastifyInstance } from 'fastify';

export async function serveStudio(_server: FastifyInstance): Promise<void> {}
