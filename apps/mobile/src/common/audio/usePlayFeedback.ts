import { useCallback } from 'react';
import { useDevice } from '@/device/useDevice';
import type { StoredDocument } from '@/store/documents';
import { useLearnerDocument } from '@/store/useDocument';
import { synthesizeEffect, type SoundEffect } from './soundEffects';
import { useSkillPause } from './useSkillPause';

export const soundEffectsDocument: StoredDocument<boolean> = { key: 'hasSoundEffects', defaultValue: true };

const effectCache: Partial<Record<SoundEffect, Uint8Array>> = {};

/** Plays a haptic, and a sound unless sound effects are off or listening is paused. */
export function usePlayFeedback(): (effect: SoundEffect) => void {
  const device = useDevice();
  const [hasSoundEffects] = useLearnerDocument(soundEffectsDocument);
  const isAudible = !useSkillPause('listening').isPaused && hasSoundEffects;
  return useCallback(
    (effect) => {
      device.playHaptic(effect === 'incorrect' ? 'error' : 'success');
      if (isAudible) device.player.playEffect((effectCache[effect] ??= synthesizeEffect(effect)));
    },
    [device, isAudible],
  );
}
