/** Rejects when operation has not settled in timeoutMs. For a library call that takes no timeout or AbortSignal. */
export function withTimeout<Result>(operation: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`The operation exceeded ${timeoutMs} ms`)), timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
