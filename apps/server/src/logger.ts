import type { FastifyRequest } from 'fastify';
import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  // Query strings and the extra fields of database and mail errors can hold a learner's text or address.
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: (error: Error) => {
      const { type, message, stack } = stdSerializers.err(error);
      return { type, message, stack };
    },
  };
  return pino({ level, serializers }, destination);
}
