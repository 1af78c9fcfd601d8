import { EventEmitter } from 'node:events';
import type { BoardPost, ClassKey } from '@coach/contract';
import { sql } from 'kysely';
import createSubscriber, { type Subscriber } from 'pg-listen';
import type { Database } from '../../../database/schema';
import type { Dependencies } from '../../../dependencies';

/** The trigger in 008_classes.sql names this channel too. */
const CHANNEL = 'class_events';
const INTERRUPTION = Symbol('interruption');

export type ClassEvent = ClassKey &
  (
    | { type: 'postCreated'; post: BoardPost }
    | { type: 'membershipEnded'; userId: string }
    | { type: 'contentChanged' | 'studentsChanged' | 'gameChanged' }
  );

interface ClassEventBus {
  /** Resolves to the function that unsubscribes. onInterruption is called when events may have been lost. */
  subscribe(classId: string, onEvent: (event: ClassEvent) => void, onInterruption: () => void): Promise<() => void>;
  close(): Promise<void>;
}

/** Reaches every server process. Inside a transaction, the event is sent only when the transaction commits. */
export async function publishClassEvent(database: Database, event: ClassEvent): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(event)})`.execute(database);
}

/** Holds one LISTEN connection for the process, opened by the first subscription. */
export function createClassEventBus({ databaseUrl, logger }: Dependencies): ClassEventBus {
  const emitter = new EventEmitter().setMaxListeners(0);
  let pendingSubscriber: Promise<Subscriber> | undefined;

  async function connectSubscriber(): Promise<Subscriber> {
    const subscriber = createSubscriber({ connectionString: databaseUrl }, { retryTimeout: Infinity });
    subscriber.events.on('error', (err) => logger.error({ err }, 'class event subscription failed'));
    subscriber.notifications.on(CHANNEL, (event: ClassEvent) => emitter.emit(event.classId, event));
    try {
      await subscriber.connect();
      await subscriber.listenTo(CHANNEL);
    } catch (error) {
      pendingSubscriber = undefined;
      await subscriber.close();
      throw error;
    }
    subscriber.events.on('connected', () => emitter.emit(INTERRUPTION));
    return subscriber;
  }

  return {
    async subscribe(classId, onEvent, onInterruption) {
      await (pendingSubscriber ??= connectSubscriber());
      emitter.on(classId, onEvent).on(INTERRUPTION, onInterruption);
      return () => void emitter.off(classId, onEvent).off(INTERRUPTION, onInterruption);
    },
    close: async () => (await pendingSubscriber)?.close(),
  };
}
