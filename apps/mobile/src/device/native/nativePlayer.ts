import * as Speech from 'expo-speech';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { AudioContext, type AudioBuffer } from 'react-native-audio-api';
import type { PlaybackOptions, Player } from '@/device/player';
import { runInPlaybackSession } from './audioSession';

/** Prefers Spain, then quality. The "eloquence" voices of iOS are robotic. */
function rankVoice({ identifier, language, quality }: Speech.Voice): number {
  if (identifier.includes('eloquence')) return -1;
  return (language === 'es-ES' ? 2 : 0) + (quality === Speech.VoiceQuality.Enhanced ? 1 : 0);
}

async function findSpanishVoice(): Promise<string | undefined> {
  // Android rejects when its speech engine gives no list.
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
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

/** Each AudioContext starts a JavaScript runtime of its own, so one is reused for as long as it works. */
async function resumeContext(context: AudioContext | undefined): Promise<AudioContext> {
  if (!context) return new AudioContext();
  try {
    await context.resume();
    return context;
  } catch {
    // Android disconnects a suspended stream when the output changes, as when headphones are plugged in.
    await context.close();
    return new AudioContext();
  }
}

async function playBuffer(
  context: AudioContext,
  buffer: AudioBuffer,
  { rate, signal }: PlaybackOptions,
): Promise<void> {
  if (signal.aborted) return;
  const source = context.createBufferSource({ pitchCorrection: rate !== 1 });
  source.buffer = buffer;
  source.playbackRate.value = rate;
  source.connect(context.destination);
  await new Promise((resolve) => {
    source.onEnded = resolve;
    signal.addEventListener('abort', resolve);
    source.start();
  });
  source.onEnded = null;
  source.stop();
  source.disconnect();
}

export function createNativePlayer(): Player {
  let voiceId: string | undefined;
  // A voice can be removed while the app is in the background, and Speech.speak would then never call back.
  AppState.addEventListener('change', () => (voiceId = undefined));

  let context: AudioContext | undefined;
  // The previous clip must suspend the context before the next one resumes it.
  const enqueueTask = pLimit(1);

  async function playClip(encodedAudio: Uint8Array, options: PlaybackOptions): Promise<void> {
    context = await resumeContext(context);
    try {
      await playBuffer(context, await context.decodeAudioData(encodedAudio.slice().buffer), options);
    } finally {
      await context.suspend();
    }
  }

  return {
    findSpanishVoice: async () => (voiceId ??= await findSpanishVoice()),
    speakText,
    playClip: (encodedAudio, options) => enqueueTask(() => runInPlaybackSession(() => playClip(encodedAudio, options))),
  };
}
