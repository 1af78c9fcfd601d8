import loadEspeak from '@echogarden/espeak-ng-emscripten';
import { createMp3Encoder } from 'wasm-media-encoders';

const WORDS_PER_MINUTE = 150;

const synthesizer = new (await loadEspeak()).eSpeakNGWorker();
const encoder = await createMp3Encoder();

export interface SynthesisRequest {
  text: string;
  voiceName: string;
}

export function synthesizeMp3({ text, voiceName }: SynthesisRequest): Uint8Array {
  synthesizer.set_voice(voiceName);
  synthesizer.set_rate(WORDS_PER_MINUTE);
  encoder.configure({ sampleRate: synthesizer.get_samplerate(), channels: 1, bitrate: 32 });

  // The encoder reuses the buffer that it returns, so each result is copied.
  const parts: Uint8Array[] = [];
  synthesizer.synthesize(text, (samples) => {
    parts.push(encoder.encode([Float32Array.from(samples ?? [], (sample) => sample / 32_768)]).slice());
  });
  return Buffer.concat([...parts, encoder.finalize()]);
}
