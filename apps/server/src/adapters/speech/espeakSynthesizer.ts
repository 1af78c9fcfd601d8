import loadEspeak from '@echogarden/espeak-ng-emscripten';
import { createMp3Encoder } from 'wasm-media-encoders';

const WORDS_PER_MINUTE = 150;

const synthesizer = new (await loadEspeak()).eSpeakNGWorker();
synthesizer.set_voice('es');
synthesizer.set_rate(WORDS_PER_MINUTE);

const encoder = await createMp3Encoder();

export function synthesizeMp3(text: string): Uint8Array {
  encoder.configure({ sampleRate: synthesizer.get_samplerate(), channels: 1, bitrate: 32 });

  // The encoder reuses the buffer that it returns, so each result is copied.
  const parts: Uint8Array[] = [];
  synthesizer.synthesize(text, (samples) => {
    parts.push(encoder.encode([Float32Array.from(samples ?? [], (sample) => sample / 32_768)]).slice());
  });
  return Buffer.concat([...parts, encoder.finalize()]);
}
