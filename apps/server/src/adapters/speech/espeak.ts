import { Piscina } from 'piscina';
import type { SynthesisRequest } from './espeakSynthesizer';
import { removeUnspeakableText, type Speech } from './speech';

const VOICE_NAMES = { spain: 'es', latinAmerica: 'es-419' };

/** eSpeak NG blocks its thread, so it runs in workers. Clips use at most one, which leaves the other to live talk. */
export function createEspeakSpeech(): Speech {
  const pool = new Piscina<SynthesisRequest, Uint8Array>({
    filename: new URL('espeakWorker.js', import.meta.url).href,
    minThreads: 2,
    maxThreads: 2,
  });
  return {
    async synthesizeSpeech(text, { variety = 'spain', signal } = {}) {
      // Piscina aborts a task by ending its worker, and the next sentence would wait for eSpeak NG to load again.
      const audio = await pool.run({ text: removeUnspeakableText(text), voiceName: VOICE_NAMES[variety] });
      signal?.throwIfAborted();
      return audio;
    },
  };
}
