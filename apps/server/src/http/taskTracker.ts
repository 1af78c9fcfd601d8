import type { FastifyInstance } from 'fastify';

/** Returns a function that makes server.close() wait for a task that outlives its connection. task must not reject. */
export function createTaskTracker(server: FastifyInstance): (task: Promise<void>) => void {
  const pendingTasks = new Set<Promise<void>>();
  server.addHook('onClose', () => Promise.all(pendingTasks));

  return (task) => {
    pendingTasks.add(task);
    void task.then(() => pendingTasks.delete(task));
  };
}
