import { endpoints } from '@coach/contract';
import type { ApiClient } from '@/api/client';
import type { PlaybackOptions, Player } from '@/device/player';
import { findClip, listUncachedTexts, saveClip } from '@/store/audioClips';
import type { LocalStore } from '@/store/localStore';

export interface AudioService {
  /** Stops whatever is playing, and plays texts in order until controller aborts. */
  playTexts(texts: string[], rate: number, controller: AbortController): Promise<void>;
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
    const clip = findClip(store, text) ?? (await downloadClip(text));
    if (!options.signal.aborted) await player.playClip(clip, options);
  }

  return {
    async playTexts(texts, rate, controller) {
      activeController?.abort();
      activeController = controller;
      for (const text of texts) await playText(text, { rate, signal: controller.signal });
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
