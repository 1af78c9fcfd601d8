import { PCM_BYTES_PER_MS, type Turn } from '@coach/contract';
import { hasWords, type GrammarChecker } from '@coach/grammar';
import type { Transcriber, TranscriptStream } from '../../../adapters/transcriber/transcriber';
import { VoiceActivity } from './voiceActivity';

const MAX_TURN_MS = 180_000;
/** Steady noise reads as speech, so a transcript that has stopped changing also ends the turn, this much later. */
const NOISE_ALLOWANCE_MS = 2000;

export interface SilenceTimeouts {
  finishedMs: number;
  unfinishedMs: number;
}

interface LearnerTurnListeners {
  /** isStable is true when the text is final and reads as finished, so that a reply can be prepared. */
  onText: (text: string, isStable: boolean) => void;
  onError: (error: Error) => void;
}

/** One spoken turn: its transcript so far, and whether the learner has finished. The audio is not kept. */
export class LearnerTurn {
  audioMs = 0;
  private readonly voiceActivity = new VoiceActivity();
  private readonly stream: TranscriptStream;
  private finalText = '';
  private text = '';
  private isTextUnfinished = false;
  private lastTextChangeMs = 0;

  constructor(transcriber: Transcriber, grammarChecker: GrammarChecker, { onText, onError }: LearnerTurnListeners) {
    this.stream = transcriber.openStream({
      onError,
      onTranscript: (segment, isFinal) => {
        const text = `${this.finalText} ${segment}`.trim();
        if (text === this.text && !isFinal) return;
        if (text !== this.text) this.lastTextChangeMs = this.audioMs;
        if (isFinal) this.finalText = text;
        this.text = text;
        this.isTextUnfinished = grammarChecker.isUnfinished(text);
        onText(text, isFinal && this.hasWords() && !this.isTextUnfinished);
      },
    });
  }

  processAudio(pcm: Buffer): void {
    this.audioMs += pcm.length / PCM_BYTES_PER_MS;
    this.voiceActivity.processAudio(pcm);
    this.stream.sendAudio(pcm);
  }

  hasWords(): boolean {
    return hasWords(this.text);
  }

  isTooLong(): boolean {
    return this.audioMs >= MAX_TURN_MS;
  }

  hasEnded({ finishedMs, unfinishedMs }: SilenceTimeouts): boolean {
    const timeoutMs = this.isTextUnfinished ? unfinishedMs : finishedMs;
    const isSilent = this.text === this.finalText && this.voiceActivity.silenceMs >= timeoutMs;
    return (isSilent || this.audioMs - this.lastTextChangeMs >= timeoutMs + NOISE_ALLOWANCE_MS) && this.hasWords();
  }

  /** Returns undefined when no words were said. The recognizer is flushed unless it has already finalized the text. */
  async close(): Promise<Turn | undefined> {
    const isFinalized =
      this.text !== '' &&
      this.text === this.finalText &&
      this.voiceActivity.silenceMs >= this.audioMs - this.lastTextChangeMs;
    this.voiceActivity.close();
    if (!isFinalized) await this.stream.finish();
    this.stream.close();
    return this.hasWords() ? { speaker: 'learner', text: this.text, timing: this.voiceActivity.timing } : undefined;
  }
}
