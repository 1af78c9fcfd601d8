export interface PlaybackOptions {
  /** 1 is normal speed. */
  rate: number;
  /** Stops the playback. */
  signal: AbortSignal;
}

/** speakText and playClip resolve when the audio has ended or was stopped. */
export interface Player {
  /** The identifier of a Spanish voice that works offline. */
  findSpanishVoice(): Promise<string | undefined>;
  speakText(text: string, voiceId: string, options: PlaybackOptions): Promise<void>;
  playClip(encodedAudio: Uint8Array, options: PlaybackOptions): Promise<void>;
}
