import { SAMPLE_RATE } from '@coach/contract';
import { encodeWav } from './pcm';

const NOTE_FREQUENCIES_HZ = { correct: [659, 880], incorrect: [311, 262], finished: [523, 659, 784, 1047] };
const NOTE_INTERVAL_SECONDS = 0.08;
const NOTE_SECONDS = 0.22;
const ATTACK_SECONDS = 0.005;
/** Of 32,767: about -20 dBFS. */
const AMPLITUDE = 3200;

export type SoundEffect = keyof typeof NOTE_FREQUENCIES_HZ;

function sampleNote(frequencyHz: number, seconds: number): number {
  if (seconds < 0 || seconds > NOTE_SECONDS) return 0;
  const envelope = Math.min(seconds / ATTACK_SECONDS, 1) * (1 - seconds / NOTE_SECONDS) ** 3;
  return envelope * Math.sin(2 * Math.PI * frequencyHz * seconds);
}

/** Returns a WAV file of overlapping sine notes. */
export function synthesizeEffect(effect: SoundEffect): Uint8Array {
  const frequenciesHz = NOTE_FREQUENCIES_HZ[effect];
  const length = Math.ceil(SAMPLE_RATE * ((frequenciesHz.length - 1) * NOTE_INTERVAL_SECONDS + NOTE_SECONDS));
  const samples = Int16Array.from({ length }, (_, sampleIndex) =>
    frequenciesHz.reduce(
      (sum, frequencyHz, noteIndex) =>
        sum + AMPLITUDE * sampleNote(frequencyHz, sampleIndex / SAMPLE_RATE - noteIndex * NOTE_INTERVAL_SECONDS),
      0,
    ),
  );
  return encodeWav([new Uint8Array(samples.buffer)]);
}
