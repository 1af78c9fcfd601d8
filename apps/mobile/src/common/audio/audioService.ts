import { endpoints, type ApiClient } from '@coach/contract';
import type { Variety } from '@coach/domain';
import type { PlaybackOptions, Player, Voice } from '@/device/player';
import { findClip, listUncachedTexts, saveClip } from '@/store/audioClips';
import type { LocalStore } from '@/store/localStore';

/** Spanish text, whose lines are spoken one after another, or a function that loads encoded audio. */
export type AudioSource = string | (() => Promise<Uint8Array>);

export interface LineOptions {
  /** The speaker of each line. Different speakers get different voices, as far as the phone has them. */
  speakerIndexes?: number[];
  /** Called as each line starts, and with undefined when playback ends. */
  onLineChange?: (lineIndex: number | undefined) => void;
}

export interface AudioService {
  /** Stops whatever is playing, and plays source until controller aborts. */
  playSource(source: AudioSource, options: LineOptions & { rate: number }, controller: AbortController): Promise<void>;
  stopPlayback(): void;
  /** On a phone with no Spanish voice, downloads clips so that they play offline later. */
  prefetchClips(listTexts: () => string[], signal: AbortSignal): Promise<void>;
}

/** The speaker's own voice and then the first voice, as a fallback. Voices of variety are assigned first. */
function selectVoices(voices: Voice[], variety: Variety, speakerIndex: number): Voice[] {
  const matchesVariety = ({ language }: Voice): boolean => (language === 'es-ES') === (variety === 'spain');
  const sortedVoices = [...voices].sort((a, b) => Number(matchesVariety(b)) - Number(matchesVariety(a)));
  return [...new Set([speakerIndex % voices.length, 0])].flatMap((index) => sortedVoices[index] ?? []);
}

export function createAudioService(player: Player, store: LocalStore, api: ApiClient, variety: Variety): AudioService {
  let activeController: AbortController | undefined;
  // Android also lists voices whose data is not installed, which only a failure reveals.
  let hasVoiceFailed = false;

  async function downloadClip(text: string): Promise<Uint8Array> {
    const clip = await api.download(endpoints.getSpeech, { text, variety });
    saveClip(store, variety, text, clip);
    return clip;
  }

  async function playClip(clip: Uint8Array, options: PlaybackOptions): Promise<void> {
    if (!options.signal.aborted) await player.playClip(clip, options);
  }

  async function playText(text: string, speakerIndex: number, options: PlaybackOptions): Promise<void> {
    for (const { id } of selectVoices(await player.listSpanishVoices(), variety, speakerIndex)) {
      if (options.signal.aborted) return;
      hasVoiceFailed = await player.speakText(text, id, options).then(
        () => false,
        () => true,
      );
      if (!hasVoiceFailed) return;
    }
    await playClip(findClip(store, variety, text) ?? (await downloadClip(text)), options);
  }

  return {
    async playSource(source, { rate, speakerIndexes = [], onLineChange }, controller) {
      activeController?.abort();
      activeController = controller;
      const options = { rate, signal: controller.signal };
      if (typeof source !== 'string') return playClip(await source(), options);
      for (const [index, line] of source.split('\n').entries()) {
        if (options.signal.aborted) return;
        onLineChange?.(index);
        if (line.trim()) await playText(line, speakerIndexes[index] ?? 0, options);
      }
    },
    stopPlayback: () => activeController?.abort(),
    async prefetchClips(listTexts, signal) {
      if (!hasVoiceFailed && (await player.listSpanishVoices()).length > 0) return;
      for (const text of listUncachedTexts(store, variety, listTexts())) {
        if (signal.aborted) return;
        await downloadClip(text);
      }
    },
  };
}
