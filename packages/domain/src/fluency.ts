import { computeAccuracy, computeAttainment, type TextFeatures } from './writingScore';

/** From the first recognized word of a turn to its last. */
export interface SpeechTiming {
  durationMs: number;
  pauseCount: number;
}

/** The points out of 100 that each part is worth. */
const PART_POINTS = { speechRate: 35, runLength: 25, pauses: 20, accuracy: 20 };
const MIN_PAUSE_MS = 500;
const MIN_WORD_COUNT = 15;
const MIN_WORDS_PER_MINUTE = 30;
const TARGET_WORDS_PER_MINUTE = 120;
const TARGET_RUN_LENGTH = 8;
/** A pause this often scores 0 for pauses. */
const MIN_WORDS_PER_PAUSE = 3;

export interface Fluency {
  /** 0–100. */
  score: number;
  wordsPerMinute: number;
  pauseCount: number;
  /** The mean number of words between pauses. */
  runLength: number;
}

export function measureSpeechTiming(words: { startMs: number; endMs: number }[]): SpeechTiming {
  const gapsMs = words.map(({ startMs }, index) => startMs - (words[index - 1]?.endMs ?? startMs));
  return {
    durationMs: Math.max((words.at(-1)?.endMs ?? 0) - (words[0]?.startMs ?? 0), 0),
    pauseCount: gapsMs.filter((gapMs) => gapMs >= MIN_PAUSE_MS).length,
  };
}

/** Returns undefined when there is too little Spanish to judge. Repeated words do not count. */
export function computeFluency(
  features: TextFeatures,
  timings: SpeechTiming[],
  errorCount: number,
): Fluency | undefined {
  const wordCount = features.originalWordCount;
  const durationMs = timings.reduce((sum, timing) => sum + timing.durationMs, 0);
  if (wordCount < MIN_WORD_COUNT || durationMs === 0) return undefined;

  const pauseCount = timings.reduce((sum, timing) => sum + timing.pauseCount, 0);
  const wordsPerMinute = (wordCount * 60_000) / durationMs;
  const runLength = wordCount / (pauseCount + timings.length);
  const score =
    PART_POINTS.speechRate *
      computeAttainment(wordsPerMinute - MIN_WORDS_PER_MINUTE, TARGET_WORDS_PER_MINUTE - MIN_WORDS_PER_MINUTE) +
    PART_POINTS.runLength * computeAttainment(runLength - 1, TARGET_RUN_LENGTH - 1) +
    PART_POINTS.pauses * (1 - computeAttainment(pauseCount * MIN_WORDS_PER_PAUSE, wordCount)) +
    PART_POINTS.accuracy * computeAccuracy(features, errorCount);
  return {
    score: Math.round(score),
    wordsPerMinute: Math.round(wordsPerMinute),
    pauseCount,
    runLength: Math.round(runLength),
  };
}
