import { endpoints, type ApiClient } from '@coach/contract';
import type { PlaybackOptions, Player } from '@/device/player';
import { findClip, listUncachedTexts, saveClip } from '@/store/audioClips';
import type { LocalStore } from '@/store/localStore';

/** Spanish text, whose lines are spoken one after another, or a function that loads encoded audio. */
export type AudioSource = string | (() => Promise<Uint8Array>);

export interface AudioService {
  /** Stops whatever is playing, and plays source until controller aborts. */
  playSource(source: AudioSource, rate: number, controller: AbortController): Promise<void>;
  /** On a phone with no Spanish voice, downloads clips so that they play offline later. */
  prefetchClips(listTexts: () => string[], signal: AbortSignal): Promise<void>;
}

export function createAudioService(player: Player, store: LocalStore, api: ApiClient): AudioService {
  let activeController: AbortController | undefined;
  // Android also lists voices whose data is not installed, which only a failure reveals.
  let hasVoiceFailed = false;

  async function downloadClip(text: string): Promise<Uint8Array> {
    const clip = await api.download(endpoints.getSpeech, { text });
    saveClip(store, text, clip);
    return clip;
  }

  async function playClip(clip: Uint8Array, options: PlaybackOptions): Promise<void> {
    if (!options.signal.aborted) await player.playClip(clip, options);
  }

  async function playText(text: string, options: PlaybackOptions): Promise<void> {
    const voiceId = await player.findSpanishVoice();
    if (options.signal.aborted) return;
    if (voiceId) {
      hasVoiceFailed = await player.speakText(text, voiceId, options).then(
        () => false,
        () => true,
      );
      if (!hasVoiceFailed) return;
    }
    await playClip(findClip(store, text) ?? (await downloadClip(text)), options);
  }

  return {
    async playSource(source, rate, controller) {
      activeController?.abort();
      activeController = controller;
      const options = { rate, signal: controller.signal };
      if (typeof source !== 'string') return playClip(await source(), options);
      for (const line of source.split('\n')) if (line.trim()) await playText(line, options);
    },
    async prefetchClips(listTexts, signal) {
      if (!hasVoiceFailed && (await player.findSpanishVoice())) return;
      for (const text of listUncachedTexts(store, listTexts())) {
        if (signal.aborted) return;
        await downloadClip(text);
      }
    },
  };
}
