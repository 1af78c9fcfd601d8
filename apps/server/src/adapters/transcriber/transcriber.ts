export interface RecognizedWord {
  text: string;
  /** From the start of the stream's audio. */
  startMs: number;
  endMs: number;
  /** 0–1. */
  confidence: number;
}

interface StreamOptions {
  /** What the speaker is likely to say. A recognizer may ignore it, and must still transcribe other speech. */
  expectedText?: string;
  /** The text of the open segment, which replaces the previous one. It lags the audio, and can be empty. */
  onPartial?: (text: string) => void;
  /** Closes the open segment. words is empty for silence or noise. A turn can have several segments. */
  onSegment: (words: RecognizedWord[]) => void;
  /** The recognizer closed the stream or stopped answering. No listener is called afterwards. */
  onError: (error: Error) => void;
}

export interface TranscriptStream {
  /** Takes 16 kHz mono PCM16. */
  sendAudio(pcm: Buffer): void;
  /**
   * Closes the open segment, which the recognizer itself does only after 1 to 2 s of silence.
   * Resolves after its onSegment, or after onError. The stream stays open.
   */
  flush(): Promise<void>;
  close(): void;
}

export interface Transcriber {
  openStream(options: StreamOptions): TranscriptStream;
}

export function joinWords(words: RecognizedWord[]): string {
  return words.map(({ text }) => text).join(' ');
}
