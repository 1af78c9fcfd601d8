/**
 * Jest's Node environment leaves a file's timers running. One that remains, such as the retry of a request or the
 * expiry of a query, retains all modules of the file and delays the exit of the worker.
 */
export function cancelTimersAfterAll(): void {
  const { setTimeout: setNodeTimeout } = globalThis;
  const timerReferences: WeakRef<NodeJS.Timeout>[] = [];

  globalThis.setTimeout = (...parameters) => {
    const timer = setNodeTimeout(...parameters);
    timerReferences.push(new WeakRef(timer));
    return timer;
  };

  afterAll(() => {
    timerReferences.forEach((reference) => clearTimeout(reference.deref()));
    // A later hook stops the server. The requests that then fail must not start real timers.
    jest.useFakeTimers();
  });
}
