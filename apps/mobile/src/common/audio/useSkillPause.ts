import { useDevice } from '@/device/useDevice';
import { useLearnerDocument } from '@/store/useDocument';

const PAUSE_DURATION_MS = 60 * 60_000;

export type PausableSkill = 'listening' | 'speaking';

/** While a skill is paused, for at most an hour, its exercises use text. Paused listening also stops autoplay. */
export function useSkillPause(skill: PausableSkill): { isPaused: boolean; setPaused: (isPaused: boolean) => void } {
  const { clock } = useDevice();
  const [endTime, setEndTime] = useLearnerDocument({ key: `${skill}PauseEndTime`, defaultValue: 0 });
  const remainingMs = endTime - clock.now().getTime();
  return {
    // A longer remainder comes from a wrong clock.
    isPaused: remainingMs > 0 && remainingMs <= PAUSE_DURATION_MS,
    setPaused: (isPaused) => setEndTime(isPaused ? clock.now().getTime() + PAUSE_DURATION_MS : 0),
  };
}
