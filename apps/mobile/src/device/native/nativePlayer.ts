import * as Speech from 'expo-speech';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { AudioContext, type AudioBuffer } from 'react-native-audio-api';
import type { PlaybackOptions, Player, Voice } from '@/device/player';
import { runInPlaybackSession } from './audioSession';

async function listSpanishVoices(): Promise<Voice[]> {
  // Android rejects when its speech engine gives no list.
  const allVoices = await Speech.getAvailableVoicesAsync().catch(() => []);
  const voices = allVoices.filter(
    ({ identifier, language }) => /^es\b/.test(language) && !identifier.endsWith('-network'),
  );
  // The "eloquence" voices of iOS are robotic.
  const naturalVoices = voices.filter(({ identifier }) => !identifier.includes('eloquence'));
  const rankVoice = ({ quality }: Speech.Voice): number => Number(quality === Speech.VoiceQuality.Enhanced);
  return (naturalVoices.length > 0 ? naturalVoices : voices)
    .sort((a, b) => rankVoice(b) - rankVoice(a))
    .map(({ identifier, language }) => ({ id: identifier, language }));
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
  let voices: Voice[] = [];
  // A voice can be removed while the app is in the background, and Speech.speak would then never call back.
  AppState.addEventListener('change', () => (voices = []));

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

  const enqueueClip: Player['playClip'] = (encodedAudio, options) =>
    enqueueTask(() => runInPlaybackSession(() => playClip(encodedAudio, options)));

  return {
    async listSpanishVoices() {
      if (voices.length === 0) voices = await listSpanishVoices();
      return voices;
    },
    speakText,
    playClip: enqueueClip,
    playEffect(encodedAudio) {
      enqueueClip(encodedAudio, { rate: 1, signal: new AbortController().signal }).catch((error: unknown) =>
        console.warn('Playing a sound effect failed', error),
      );
    },
  };
}
