interface TranscriptListeners {
  /** An interim text replaces the previous one. A final text closes a segment, and a turn can have several. */
  onTranscript: (text: string, isFinal: boolean) => void;
  onError: (error: Error) => void;
}

export interface TranscriptStream {
  /** Takes 16 kHz mono PCM16. */
  sendAudio(pcm: Buffer): void;
  /** Ends the audio, and resolves after the last final text. */
  finish(): Promise<void>;
  close(): void;
}

export interface Transcriber {
  openStream(listeners: TranscriptListeners): TranscriptStream;
}
