/** Returns a function that resolves when count more items can be sent within maxCountPerSecond. */
export function createThrottle(maxCountPerSecond: number): (count: number) => Promise<void> {
  let nextStartMs = 0;
  return (count) => {
    const nowMs = performance.now();
    const startMs = Math.max(nextStartMs, nowMs);
    nextStartMs = startMs + (1000 * count) / maxCountPerSecond;
    return new Promise((resolve) => setTimeout(resolve, startMs - nowMs));
  };
}
