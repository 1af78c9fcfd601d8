import { SAMPLE_RATE } from '@coach/contract';

export const WAV_HEADER_BYTES = 44;
const SILENCE_DECIBELS = -55;

/**
 * Returns a function that converts a stream of buffers to 16 kHz PCM16.
 * Each output sample is the mean of the input that it covers, which also filters out what would alias.
 */
export function createPcmConverter(): (samples: Float32Array, sampleRate: number) => Uint8Array {
  let sum = 0;
  let filledFraction = 0;
  return (samples, sampleRate) => {
    const output: number[] = [];
    for (const sample of samples) {
      let width = SAMPLE_RATE / sampleRate;
      while (filledFraction + width >= 1) {
        const mean = sum + sample * (1 - filledFraction);
        output.push(Math.round(32_767 * Math.max(-1, Math.min(mean, 1))));
        width -= 1 - filledFraction;
        sum = 0;
        filledFraction = 0;
      }
      sum += sample * width;
      filledFraction += width;
    }
    return new Uint8Array(Int16Array.from(output).buffer);
  };
}

/** Loudness from 0 to 1, on a decibel scale. */
export function measureLevel(samples: Float32Array): number {
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / Math.max(samples.length, 1);
  return Math.max(1 - (10 * Math.log10(meanSquare)) / SILENCE_DECIBELS, 0);
}

export function encodeWav(pcmChunks: Uint8Array[]): Uint8Array {
  const dataBytes = pcmChunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const file = new Uint8Array(WAV_HEADER_BYTES + dataBytes);
  const header = new DataView(file.buffer);
  const encoder = new TextEncoder();
  file.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, file.length - 8, true);
  file.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // format chunk size
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // channels
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, 2 * SAMPLE_RATE, true); // bytes a second
  header.setUint16(32, 2, true); // bytes a frame
  header.setUint16(34, 16, true); // bits a sample
  file.set(encoder.encode('data'), 36);
  header.setUint32(40, dataBytes, true);

  let offset = WAV_HEADER_BYTES;
  for (const chunk of pcmChunks) {
    file.set(chunk, offset);
    offset += chunk.length;
  }
  return file;
}
