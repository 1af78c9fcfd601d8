import * as Speech from 'expo-speech';
import { AudioContext } from 'react-native-audio-api';
import type { PlaybackOptions, Player } from '../player';
import { selectPlaybackSession } from './audioSession';

/** Prefers Spain, then quality. The "eloquence" voices of iOS are robotic. */
function rankVoice({ identifier, language, quality }: Speech.Voice): number {
  if (identifier.includes('eloquence')) return -1;
  return (language === 'es-ES' ? 2 : 0) + (quality === Speech.VoiceQuality.Enhanced ? 1 : 0);
}

async function findSpanishVoice(): Promise<string | undefined> {
  const voices = await Speech.getAvailableVoicesAsync();
  return voices
    .filter(({ identifier, language }) => /^es\b/.test(language) && !identifier.endsWith('-network'))
    .sort((a, b) => rankVoice(b) - rankVoice(a))[0]?.identifier;
}

function speakText(text: string, voice: string, { rate, signal }: PlaybackOptions): Promise<void> {
  const stopSpeech = (): void => void Speech.stop();
  signal.addEventListener('abort', stopSpeech);
  return new Promise<void>((resolve, reject) => {
    // Android reads language as a bare language code; the voice carries the region.
    const options = { language: 'es', voice, rate, useApplicationAudioSession: false };
    Speech.speak(text, { ...options, onDone: () => resolve(), onStopped: () => resolve(), onError: reject });
  }).finally(() => signal.removeEventListener('abort', stopSpeech));
}

async function playClip(encodedAudio: Uint8Array, { rate, signal }: PlaybackOptions): Promise<void> {
  selectPlaybackSession();
  const context = new AudioContext();
  try {
    const source = context.createBufferSource({ pitchCorrection: rate !== 1 });
    source.buffer = await context.decodeAudioData(encodedAudio.slice().buffer);
    if (signal.aborted) return;

    source.playbackRate.value = rate;
    source.connect(context.destination);
    await new Promise((resolve) => {
      source.onEnded = resolve;
      signal.addEventListener('abort', resolve);
      source.start();
    });
  } finally {
    await context.close();
  }
}

export function createNativePlayer(): Player {
  let voiceId: string | undefined;
  return { findSpanishVoice: async () => (voiceId ??= await findSpanishVoice()), speakText, playClip };
}
