import { PCM_BYTES_PER_MS } from '@coach/contract';
import { measureSpeechTiming } from '@coach/domain';
import { hasWords, type GrammarChecker } from '@coach/grammar';
import {
  joinWords,
  type RecognizedWord,
  type Transcriber,
  type TranscriptStream,
} from '../../../adapters/transcriber/transcriber';
import type { StoredTurn } from './storedSession';
import { VoiceActivity } from './voiceActivity';

const MAX_TURN_MS = 180_000;
/** Silence after which the recognizer is flushed. It is longer than the gap inside a word. */
const FLUSH_SILENCE_MS = 260;
/** Other voices read as speech, so a transcript that has stopped changing also ends the turn, this much later. */
const NOISE_ALLOWANCE_MS = 2000;

export interface SilenceTimeouts {
  finishedMs: number;
  unfinishedMs: number;
}

interface LearnerTurnListeners {
  /** isStable is true when the learner is silent and the text reads as finished, so that a reply can be prepared. */
  onText: (text: string, isStable: boolean) => void;
  onError: (error: Error) => void;
}

/** One spoken turn: its transcript so far, and whether the learner has finished. The audio is not kept. */
export class LearnerTurn {
  audioMs = 0;
  private readonly voiceActivity = new VoiceActivity();
  private readonly stream: TranscriptStream;
  private readonly segments: RecognizedWord[][] = [];
  private text = '';
  private isTextUnfinished = false;
  private lastTextChangeMs = 0;
  private flushedSpeechMs = 0;

  constructor(
    transcriber: Transcriber,
    private readonly grammarChecker: GrammarChecker,
    expectedText: string | undefined,
    private readonly listeners: LearnerTurnListeners,
  ) {
    this.stream = transcriber.openStream({
      expectedText,
      onPartial: (partialText) => this.updateText(partialText),
      onSegment: (words) => {
        if (words.length > 0) this.segments.push(words);
        this.updateText('');
      },
      onError: listeners.onError,
    });
  }

  /** When speech has just stopped, it resolves once the recognizer has finalized that speech. */
  async processAudio(pcm: Buffer): Promise<void> {
    this.audioMs += pcm.length / PCM_BYTES_PER_MS;
    this.voiceActivity.processAudio(pcm);
    this.stream.sendAudio(pcm);
    if (!this.isSilent() || this.isFlushed()) return;

    // The reply is drafted from the partial result, and drafted again if the final one differs.
    if (this.hasWords()) this.reportText();
    this.flushedSpeechMs = this.voiceActivity.speechMs;
    await this.stream.flush();
  }

  hasWords(): boolean {
    return hasWords(this.text);
  }

  isTooLong(): boolean {
    return this.audioMs >= MAX_TURN_MS;
  }

  hasEnded({ finishedMs, unfinishedMs }: SilenceTimeouts): boolean {
    const timeoutMs = this.isTextUnfinished ? unfinishedMs : finishedMs;
    // A partial result during silence is speech that was too soft for the detector.
    const isSilent = this.voiceActivity.silenceMs >= timeoutMs && this.text === this.getFinalText();
    return (isSilent || this.audioMs - this.lastTextChangeMs >= timeoutMs + NOISE_ALLOWANCE_MS) && this.hasWords();
  }

  /** Returns undefined when no words were said. */
  async close(): Promise<StoredTurn | undefined> {
    const isFinal = this.hasWords() && this.isFlushed() && this.text === this.getFinalText();
    this.voiceActivity.close();
    if (!isFinal) await this.stream.flush();
    this.stream.close();

    const { segments } = this;
    const text = this.getFinalText();
    if (!hasWords(text)) return undefined;
    return { speaker: 'learner', text, timing: measureSpeechTiming(segments.flat()), segments };
  }

  private getFinalText(): string {
    return joinWords(this.segments.flat());
  }

  private isSilent(): boolean {
    return this.voiceActivity.silenceMs >= FLUSH_SILENCE_MS;
  }

  private isFlushed(): boolean {
    return this.flushedSpeechMs === this.voiceActivity.speechMs;
  }

  private updateText(partialText: string): void {
    const text = `${this.getFinalText()} ${partialText}`.trim();
    if (text === this.text) return;
    this.text = text;
    this.isTextUnfinished = this.grammarChecker.isUnfinished(text);
    this.lastTextChangeMs = this.audioMs;
    this.reportText();
  }

  private reportText(): void {
    this.listeners.onText(this.text, this.isSilent() && this.hasWords() && !this.isTextUnfinished);
  }
}
