/** Levels are those of measureLevel: 0 is -55 dBFS, and 0.1 is 5.5 dB. */
const MIN_SPEECH_LEVEL = 0.15;
/** Audio that is this far below the speech level is a pause, so steady background noise does not prolong a recording. */
const PAUSE_LEVEL_DROP = 0.22;
/** A shorter sound, such as the tap on the screen, is not speech. */
const MIN_SPEECH_MS = 200;
/** Longer than a learner's hesitation within a sentence. */
const END_SILENCE_MS = 1500;
const NO_SPEECH_TIMEOUT_MS = 8000;

interface Frame {
  level: number;
  endMs: number;
  durationMs: number;
}

/** The highest level that was held for MIN_SPEECH_MS in total. */
function findSpeechLevel(frames: Frame[]): number {
  let totalMs = 0;
  for (const { level, durationMs } of [...frames].sort((a, b) => b.level - a.level)) {
    totalMs += durationMs;
    if (totalMs >= MIN_SPEECH_MS) return level;
  }
  return 0;
}

/** The returned function takes each buffer's level and end time, and gives true when the utterance has ended. */
export function createEndDetector(): (level: number, endMs: number) => boolean {
  const frames: Frame[] = [];
  return (level, endMs) => {
    frames.push({ level, endMs, durationMs: endMs - (frames.at(-1)?.endMs ?? 0) });
    const speechLevel = findSpeechLevel(frames);
    if (speechLevel < MIN_SPEECH_LEVEL) return endMs >= NO_SPEECH_TIMEOUT_MS;

    const speechEndMs =
      frames.findLast((frame) => frame.level > Math.max(speechLevel - PAUSE_LEVEL_DROP, 0))?.endMs ?? 0;
    return endMs - speechEndMs >= END_SILENCE_MS;
  };
}
