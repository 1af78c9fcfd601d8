import { finished, Readable } from 'node:stream';
import {
  ApiError,
  type Chunk,
  type Endpoint,
  type FileEndpoint,
  type JsonEndpoint,
  type Output,
  type ParsedInput,
  type SocketEndpoint,
  type StreamEndpoint,
} from '@coach/contract';
import type { FastifyBaseLogger, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { AuthenticateToken, Caller } from './caller';
import { createAccountLimiter } from './accountLimiter';
import { reportError } from './errors';
import { parseRequestValue } from './parseRequestValue';
import { addSocketRoute, type SocketHandler } from './sockets';
import { createTaskTracker } from './taskTracker';

type Handler<E extends Endpoint, Result> = (input: ParsedInput<E>, caller: Caller) => Result;

/** Binds contract endpoints to handlers. Every method but addPublicRoute requires a session token. */
export interface Router {
  addPublicRoute<E extends JsonEndpoint>(
    endpoint: E,
    handler: (input: ParsedInput<E>, request: FastifyRequest) => Promise<Output<E>>,
  ): void;
  addRoute<E extends JsonEndpoint>(endpoint: E, handler: Handler<E, Promise<Output<E>>>): void;
  addStreamRoute<E extends StreamEndpoint>(endpoint: E, handler: Handler<E, AsyncGenerator<Chunk<E>>>): void;
  /** signal aborts when the client disconnects. */
  addFileRoute<E extends FileEndpoint>(
    endpoint: E,
    handler: (input: ParsedInput<E>, caller: Caller, signal: AbortSignal) => Promise<Uint8Array | Readable>,
  ): void;
  addSocketRoute<E extends SocketEndpoint>(endpoint: E, handler: SocketHandler<E>): void;
  /** Releases what a feature holds when the server closes. */
  addCloseHook(hook: () => Promise<void>): void;
}

function parseInput<E extends Endpoint>(endpoint: E, request: FastifyRequest): ParsedInput<E> {
  return parseRequestValue(endpoint.input, endpoint.method === 'GET' ? request.query : request.body);
}

function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  finished(reply.raw, () => controller.abort(new ApiError('invalid_request', 'The client disconnected')));
  return controller.signal;
}

/** Drains chunks even when the client has left, so that a charged reply is stored. */
async function writeChunks(output: Readable, chunks: AsyncIterable<unknown>, logger: FastifyBaseLogger): Promise<void> {
  try {
    for await (const chunk of chunks) output.push(`${JSON.stringify(chunk)}\n`);
  } catch (error) {
    output.push(`${JSON.stringify(reportError(error, logger))}\n`);
  }
  output.push(null);
}

export function createRouter(server: FastifyInstance, authenticateToken: AuthenticateToken): Router {
  const trackTask = createTaskTracker(server);
  const acquireSlot = createAccountLimiter();
  server.decorateRequest('caller', null);

  function addAuthenticatedRoute<E extends Endpoint>(
    endpoint: E,
    respond: (input: ParsedInput<E>, caller: Caller, reply: FastifyReply) => Promise<unknown>,
  ): void {
    server.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBodyBytes,
      // Authentication and the account's limit precede body parsing.
      onRequest: async (request, reply) => {
        const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
        const caller = await authenticateToken(token);
        request.setDecorator('caller', caller);
        await acquireSlot(caller.userId, reply.raw);
      },
      handler: (request, reply) => respond(parseInput(endpoint, request), request.getDecorator('caller'), reply),
    });
  }

  return {
    addPublicRoute(endpoint, handler) {
      server.route({
        method: endpoint.method,
        url: endpoint.path,
        handler: (request) => handler(parseInput(endpoint, request), request),
      });
    },
    addCloseHook: (hook) => void server.addHook('onClose', hook),
    addRoute: addAuthenticatedRoute,
    addSocketRoute: (endpoint, handler) => addSocketRoute(server, authenticateToken, endpoint, handler),
    addStreamRoute(endpoint, handler) {
      addAuthenticatedRoute(endpoint, async (input, caller, reply) => {
        const chunks = handler(input, caller);
        // A failure before the first chunk still gets its HTTP status.
        const { value: firstChunk } = await chunks.next();
        const output = new Readable({ read: () => undefined });
        output.push(`${JSON.stringify(firstChunk)}\n`);
        trackTask(writeChunks(output, chunks, reply.log));
        return reply.type('application/x-ndjson').header('X-Accel-Buffering', 'no').send(output);
      });
    },
    addFileRoute(endpoint, handler) {
      addAuthenticatedRoute(endpoint, async (input, caller, reply) => {
        const bytes = await handler(input, caller, createDisconnectSignal(reply));
        return reply.type(endpoint.contentType).header('X-Content-Type-Options', 'nosniff').send(bytes);
      });
    },
  };
}
