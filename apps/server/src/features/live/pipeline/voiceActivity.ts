import { PCM_BYTES_PER_MS, SAMPLE_RATE } from '@coach/contract';
import type { SpeechTiming } from '@coach/domain';
import loadFvad from '@echogarden/fvad-wasm';

const FRAME_MS = 20;
const FRAME_BYTES = FRAME_MS * PCM_BYTES_PER_MS;
const AGGRESSIVE_MODE = 2;
const MIN_PAUSE_MS = 500;

const fvad = await loadFvad();
const framePointer = fvad._malloc(FRAME_BYTES);

/** Follows one turn's audio with the WebRTC voice activity detector. Times are in audio, not by the clock. */
export class VoiceActivity {
  silenceMs = 0;
  readonly timing: SpeechTiming = { durationMs: 0, pauseCount: 0 };
  private readonly instance = fvad._fvad_new();
  private partialFrame: Buffer = Buffer.alloc(0);

  constructor() {
    fvad._fvad_set_sample_rate(this.instance, SAMPLE_RATE);
    fvad._fvad_set_mode(this.instance, AGGRESSIVE_MODE);
  }

  processAudio(pcm: Buffer): void {
    let audio: Buffer = Buffer.concat([this.partialFrame, pcm]);
    for (; audio.length >= FRAME_BYTES; audio = audio.subarray(FRAME_BYTES)) {
      fvad.HEAPU8.set(audio.subarray(0, FRAME_BYTES), framePointer);
      if (fvad._fvad_process(this.instance, framePointer, FRAME_BYTES / 2) === 1) this.addSpeechFrame();
      else this.silenceMs += FRAME_MS;
    }
    this.partialFrame = audio;
  }

  close(): void {
    fvad._fvad_free(this.instance);
  }

  private addSpeechFrame(): void {
    const innerSilenceMs = this.timing.durationMs > 0 ? this.silenceMs : 0;
    if (innerSilenceMs >= MIN_PAUSE_MS) this.timing.pauseCount++;
    this.timing.durationMs += innerSilenceMs + FRAME_MS;
    this.silenceMs = 0;
  }
}
