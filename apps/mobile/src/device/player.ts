export interface PlaybackOptions {
  /** 1 is normal speed. */
  rate: number;
  /** Stops the playback. */
  signal: AbortSignal;
}

export interface Voice {
  id: string;
  /** A BCP 47 tag, such as es-MX. */
  language: string;
}

/** speakText and playClip resolve when the audio has ended or was stopped. */
export interface Player {
  /** The Spanish voices that work offline, the best first. */
  listSpanishVoices(): Promise<Voice[]>;
  speakText(text: string, voiceId: string, options: PlaybackOptions): Promise<void>;
  playClip(encodedAudio: Uint8Array, options: PlaybackOptions): Promise<void>;
  /** A short sound that stops no other audio, and whose failure is not reported. */
  playEffect(encodedAudio: Uint8Array): void;
}
