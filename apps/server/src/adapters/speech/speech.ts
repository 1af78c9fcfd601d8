import type { Variety } from '@coach/domain';

export interface SpeechOptions {
  /** The default is Spain. */
  variety?: Variety;
  signal?: AbortSignal;
}

export interface Speech {
  /** Returns Spanish speech as MP3. */
  synthesizeSpeech(text: string, options?: SpeechOptions): Promise<Uint8Array>;
}

/** A synthesizer reads markup characters and emoji aloud by name. */
export function removeUnspeakableText(text: string): string {
  return text
    .replace(/<[^<>]*>/g, ' ')
    .replace(/[*_#`~<>[\]|]|\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d|\ufe0f/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}
