import { PCM_BYTES_PER_MS } from '@coach/contract';
import type { Transcriber } from '../src/adapters/transcriber/transcriber';

const DEFAULT_SCRIPT = [
  'hola buenas tardes quiero un paella para dos personas por favor',
  'para beber quiero agua porque hoy hace mucho calor',
  'el fin de semana pasado fui al cine con mis amigos y la película fue muy divertido',
  'me trae la cuenta por favor',
];

const MIN_SOUND_AMPLITUDE = 1000;
const MS_PER_WORD = 300;
const FINAL_DELAY_MS = 150;

function hasSound(pcm: Buffer): boolean {
  for (let offset = 0; offset < pcm.length; offset += 2)
    if (Math.abs(pcm.readInt16LE(offset)) > MIN_SOUND_AMPLITUDE) return true;
  return false;
}

/** Recognizes nothing. While there is sound it reveals the next line of script, and finalizes it when the sound stops. */
export function createScriptedTranscriber(script: string[] = DEFAULT_SCRIPT, linesPerStream = 1): Transcriber {
  let nextLineIndex = 0;
  return {
    openStream({ onTranscript }) {
      let line: string | undefined;
      let lineCount = 0;
      let soundMs = 0;
      let silenceMs = 0;

      function finalizeLine(): void {
        if (line !== undefined) onTranscript(line, true);
        line = undefined;
        soundMs = 0;
      }

      return {
        sendAudio(pcm) {
          const durationMs = pcm.length / PCM_BYTES_PER_MS;
          silenceMs = hasSound(pcm) ? 0 : silenceMs + durationMs;
          if (silenceMs >= FINAL_DELAY_MS) finalizeLine();
          if (silenceMs > 0) return;

          if (line === undefined && lineCount++ < linesPerStream) line = script[nextLineIndex++ % script.length];
          soundMs += durationMs;
          if (line) onTranscript(line.split(' ', Math.ceil(soundMs / MS_PER_WORD)).join(' '), false);
        },
        finish: async () => finalizeLine(),
        close: () => undefined,
      };
    },
  };
}
