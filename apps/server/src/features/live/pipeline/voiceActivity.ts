import { PCM_BYTES_PER_MS, SAMPLE_RATE } from '@coach/contract';
import loadFvad from '@echogarden/fvad-wasm';

const FRAME_MS = 20;
const FRAME_BYTES = FRAME_MS * PCM_BYTES_PER_MS;
const AGGRESSIVE_MODE = 2;
/** The noise floor is the lowest level in this many frames. */
const FLOOR_FRAME_COUNT = 50;
/** Background noise is within 8 dB of the floor, and at least 12 dB below the loudest frame. */
const MAX_NOISE_TO_FLOOR_RATIO = 2.5;
const MAX_NOISE_TO_PEAK_RATIO = 0.25;

const fvad = await loadFvad();
const framePointer = fvad._malloc(FRAME_BYTES);

function computeRmsLevel(frame: Buffer): number {
  let squareSum = 0;
  for (let offset = 0; offset < frame.length; offset += 2) squareSum += frame.readInt16LE(offset) ** 2;
  return Math.sqrt(squareSum / (frame.length / 2));
}

/** Follows one turn's audio with the WebRTC voice activity detector. Times are in audio, not by the clock. */
export class VoiceActivity {
  /** Since the last speech frame. */
  silenceMs = 0;
  /** In the whole turn. */
  speechMs = 0;
  private readonly instance = fvad._fvad_new();
  private partialFrame: Buffer = Buffer.alloc(0);
  private recentLevels: number[] = [];
  private peakLevel = 0;

  constructor() {
    fvad._fvad_set_sample_rate(this.instance, SAMPLE_RATE);
    fvad._fvad_set_mode(this.instance, AGGRESSIVE_MODE);
  }

  processAudio(pcm: Buffer): void {
    let audio: Buffer = Buffer.concat([this.partialFrame, pcm]);
    for (; audio.length >= FRAME_BYTES; audio = audio.subarray(FRAME_BYTES))
      this.processFrame(audio.subarray(0, FRAME_BYTES));
    this.partialFrame = audio;
  }

  close(): void {
    fvad._fvad_free(this.instance);
  }

  private processFrame(frame: Buffer): void {
    fvad.HEAPU8.set(frame, framePointer);
    const isVoiced = fvad._fvad_process(this.instance, framePointer, FRAME_BYTES / 2) === 1;

    // The detector alone takes loud steady noise, as on a bus, for speech.
    const level = computeRmsLevel(frame);
    this.recentLevels = [...this.recentLevels, level].slice(-FLOOR_FRAME_COUNT);
    this.peakLevel = Math.max(this.peakLevel, level);
    const maxNoiseLevel = Math.min(
      MAX_NOISE_TO_FLOOR_RATIO * Math.min(...this.recentLevels),
      MAX_NOISE_TO_PEAK_RATIO * this.peakLevel,
    );

    if (isVoiced && level > maxNoiseLevel) {
      this.speechMs += FRAME_MS;
      this.silenceMs = 0;
    } else {
      this.silenceMs += FRAME_MS;
    }
  }
}
