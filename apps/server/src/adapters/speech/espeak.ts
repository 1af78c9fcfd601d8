import { Piscina } from 'piscina';
import { removeUnspeakableText, type Speech } from './speech';

/** eSpeak NG blocks its thread, so it runs in workers. Clips use at most one, which leaves the other to live talk. */
export function createEspeakSpeech(): Speech {
  const pool = new Piscina<string, Uint8Array>({
    filename: new URL('espeakWorker.js', import.meta.url).href,
    minThreads: 2,
    maxThreads: 2,
  });
  return {
    async synthesizeSpeech(text, signal) {
      // Piscina aborts a task by ending its worker, and the next sentence would wait for eSpeak NG to load again.
      const audio = await pool.run(removeUnspeakableText(text));
      signal?.throwIfAborted();
      return audio;
    },
  };
}
