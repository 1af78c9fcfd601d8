import { createHash, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@coach/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { Gauge, Histogram, register, Registry } from 'prom-client';
import type { Database } from '../database/schema';
import type { Dependencies } from '../dependencies';

function isSameSecret(a: string, b: string): boolean {
  return timingSafeEqual(createHash('sha256').update(a).digest(), createHash('sha256').update(b).digest());
}

async function getDatabaseStatus(database: Database): Promise<string> {
  try {
    const { rows } = await sql<{ transactionReadOnly: string }>`show transaction_read_only`.execute(database);
    return rows[0]?.transactionReadOnly === 'off' ? 'ok' : 'database read-only';
  } catch {
    return 'database unavailable';
  }
}

function collectServerMetrics(server: FastifyInstance): Registry {
  const registry = new Registry();
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from a request to the end of its response',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  server.addHook('onResponse', (request, reply, done) => {
    requestDuration
      .labels(request.method, request.routeOptions.url ?? 'unknown', String(reply.statusCode))
      .observe(reply.elapsedTime / 1000);
    done();
  });
  new Gauge({
    name: 'websocket_connections',
    help: 'Open WebSocket connections',
    registers: [registry],
    collect() {
      this.set(server.websocketServer.clients.size);
    },
  });
  return registry;
}

/** The routes for a load balancer and for Prometheus. /metrics is off until a token is set. */
export function addOperationRoutes(
  server: FastifyInstance,
  { database, settings: { metricsToken } }: Dependencies,
): void {
  server.get('/health', { logLevel: 'warn' }, async () => ({ status: 'ok' }));

  server.get('/ready', { logLevel: 'warn' }, async (_request, reply) => {
    const status = await getDatabaseStatus(database);
    return reply.status(status === 'ok' ? 200 : 503).send({ status });
  });

  if (!metricsToken) return;
  const registry = collectServerMetrics(server);
  server.get('/metrics', { logLevel: 'warn' }, async (request, reply) => {
    if (!isSameSecret(request.headers.authorization ?? '', `Bearer ${metricsToken}`))
      throw new ApiError('unauthenticated');
    return reply.type(registry.contentType).send(await Registry.merge([register, registry]).metrics());
  });
}
