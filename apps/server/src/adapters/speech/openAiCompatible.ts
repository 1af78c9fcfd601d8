import type { Variety } from '@coach/domain';
import { ofetch } from 'ofetch';
import { removeUnspeakableText, type Speech } from './speech';

interface SpeechServerOptions {
  /** The base URL, such as http://localhost:8880/v1. */
  url: string;
  modelName: string;
  voices: Record<Variety, string>;
  timeoutMs?: number;
}

export function createOpenAiCompatibleSpeech({
  url,
  modelName,
  voices,
  timeoutMs = 15_000,
}: SpeechServerOptions): Speech {
  return {
    async synthesizeSpeech(text, { variety = 'spain', signal } = {}) {
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      const audio = await ofetch('/audio/speech', {
        baseURL: url,
        method: 'POST',
        body: { model: modelName, voice: voices[variety], input: removeUnspeakableText(text), response_format: 'mp3' },
        responseType: 'blob',
        signal: signal ? AbortSignal.any([timeoutSignal, signal]) : timeoutSignal,
      });
      // This use also keeps timeoutSignal from being collected, which AbortSignal.any does not prevent.
      timeoutSignal.throwIfAborted();
      if (!audio?.size || !audio.type.startsWith('audio/'))
        throw new Error(`The speech server returned no audio (content type "${audio?.type}")`);
      return new Uint8Array(await audio.arrayBuffer());
    },
  };
}
