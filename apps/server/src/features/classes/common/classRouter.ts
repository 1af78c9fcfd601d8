import { ApiError } from '@coach/contract';
import type { ClassKey, JsonEndpoint, Output, ParsedInput, ServerMessage, SocketEndpoint } from '@coach/contract';
import type * as v from 'valibot';
import type { Dependencies } from '../../../dependencies';
import type { Router } from '../../../http/router';
import type { ServerConnection } from '../../../http/sockets';
import { requireClassRole, type Audience, type ClassRole } from './access';
import { createClassEventBus, type ClassEvent } from './events';

interface ClassEndpoint extends JsonEndpoint {
  input: v.GenericSchema<ClassKey>;
}

interface ClassSocketEndpoint extends SocketEndpoint {
  input: v.GenericSchema<ClassKey>;
}

export interface Participant<Message> {
  userId: string;
  role: ClassRole;
  connection: ServerConnection<Message>;
}

export interface ClassSocketListeners {
  /** Called once events are being received, so state that it reads is never out of date. */
  onOpen: () => Promise<void> | void;
  onEvent: (event: ClassEvent) => void;
}

/** Adds routes and sockets whose input names a class, behind the check of the caller's role in that class. */
export interface ClassRouter extends Router {
  addClassQuery<E extends ClassEndpoint>(
    audience: Audience,
    endpoint: E,
    handler: (input: ParsedInput<E>, userId: string) => Promise<Output<E>>,
  ): void;
  /** For an endpoint whose output is empty. */
  addClassCommand<E extends ClassEndpoint>(
    audience: Audience,
    endpoint: E,
    handler: (input: ParsedInput<E>, userId: string) => Promise<void>,
  ): void;
  addClassSocket<E extends ClassSocketEndpoint>(
    endpoint: E,
    handler: (input: v.InferOutput<E['input']>, participant: Participant<ServerMessage<E>>) => ClassSocketListeners,
  ): void;
}

export function createClassRouter(router: Router, dependencies: Dependencies): ClassRouter {
  const { database } = dependencies;
  const eventBus = createClassEventBus(dependencies);
  router.addCloseHook(eventBus.close);

  const addClassQuery: ClassRouter['addClassQuery'] = (audience, endpoint, handler) =>
    router.addRoute(endpoint, async (input, { userId }) => {
      await requireClassRole(database, audience, input.classId, userId);
      return handler(input, userId);
    });

  return {
    ...router,
    addClassQuery,
    addClassCommand: (audience, endpoint, handler) =>
      addClassQuery(audience, endpoint, (input, userId) => handler(input, userId).then(() => ({}))),
    addClassSocket: (endpoint, handler) =>
      router.addSocketRoute(endpoint, async (input, { userId }, connection) => {
        const requireRole = (): Promise<ClassRole> => requireClassRole(database, 'participant', input.classId, userId);
        const { onOpen, onEvent } = handler(input, { userId, role: await requireRole(), connection });

        function handleEvent(event: ClassEvent): void {
          if (event.type === 'membershipEnded' && event.userId === userId) connection.fail(new ApiError('forbidden'));
          else onEvent(event);
        }

        const unsubscribe = await eventBus.subscribe(input.classId, handleEvent, connection.close);
        // The second check finds a membership that ended before the subscription began.
        await requireRole().then(onOpen).catch(connection.fail);
        return { onClose: unsubscribe };
      }),
  };
}
