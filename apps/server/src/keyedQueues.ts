import PQueue from 'p-queue';

/** Returns a function that gives the queue of a key. A queue exists only while it has tasks. */
export function createKeyedQueues(concurrency: number): (key: string) => PQueue {
  const queuesByKey = new Map<string, PQueue>();
  return (key) => {
    const queue = queuesByKey.get(key) ?? new PQueue({ concurrency }).on('idle', () => queuesByKey.delete(key));
    queuesByKey.set(key, queue);
    return queue;
  };
}
