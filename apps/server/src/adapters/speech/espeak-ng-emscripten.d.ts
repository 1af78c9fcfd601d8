declare module '@echogarden/espeak-ng-emscripten' {
  interface Synthesizer {
    set_voice(voiceName: string): void;
    set_rate(wordsPerMinute: number): void;
    get_samplerate(): number;
    synthesize(text: string, onSamples: (samples: Int16Array | undefined) => void): void;
  }

  export default function loadEspeak(): Promise<{ eSpeakNGWorker: new () => Synthesizer }>;
}
