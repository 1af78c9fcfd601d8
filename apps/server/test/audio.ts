const PITCH_HZ = 150;
const HARMONIC_AMPLITUDES = [0.1, 0.1, 0.12, 0.15, 0.15, 0.08, 0.06, 0.08, 0.04, 0.02];

/** A held vowel, which the voice activity detector takes for speech. */
export function synthesizeVowel(sampleCount: number, sampleRate: number) {
  return Float32Array.from({ length: sampleCount }, (_, index) =>
    HARMONIC_AMPLITUDES.reduce(
      (sum, amplitude, harmonic) =>
        sum + amplitude * Math.sin((2 * Math.PI * PITCH_HZ * (harmonic + 1) * index) / sampleRate),
      0,
    ),
  );
}

export const FRAME_MS = 100;
export const SPEECH_FRAME = Buffer.from(
  Int16Array.from(synthesizeVowel(16 * FRAME_MS, 16_000), (sample) => sample * 32_767).buffer,
);
export const SILENCE_FRAME = Buffer.alloc(SPEECH_FRAME.length);
