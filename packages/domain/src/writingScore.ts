import { LEVELS, type Level } from './learner';

/** What is measured in a learner's text or transcript. Only Spanish words in Spanish sentences count. */
export interface TextFeatures {
  wordCount: number;
  /** The words left when every repeated sequence of three words is counted once. */
  originalWordCount: number;
  lemmaCount: number;
  finiteVerbCount: number;
  tenses: string[];
  connectors: string[];
  /** Distinct lemmas by the level at which the course teaches them. */
  lemmaCountsByLevel: Record<Level, number>;
}

const RANGE_TARGETS: Record<Level, { tenseCount: number; connectorCount: number }> = {
  A1: { tenseCount: 1, connectorCount: 1 },
  A2: { tenseCount: 2, connectorCount: 2 },
  B1: { tenseCount: 3, connectorCount: 3 },
  B2: { tenseCount: 4, connectorCount: 5 },
};
export const WRITING_PARTS = ['length', 'points', 'accuracy', 'range'] as const;
/** The share of its score that a text with none of the task's points loses. */
const OFF_TOPIC_PENALTY = 0.8;
const TARGET_LEVEL_LEMMA_COUNT = 4;
const MAX_WORDS_PER_VERB = 15;
const MAX_WORDS_PER_LEMMA = 3;
/** One error in this many words gives an accuracy of 0. */
const ZERO_ACCURACY_WORD_COUNT = 4;

/** The share of target that value reaches, from 0 to 1. */
export function computeAttainment(value: number, target: number): number {
  return target <= 0 ? 1 : Math.min(Math.max(value / target, 0), 1);
}

/** From 0 to 1. Repeating correct text does not dilute errors. */
export function computeAccuracy({ originalWordCount }: TextFeatures, errorCount: number): number {
  return 1 - computeAttainment(errorCount * ZERO_ACCURACY_WORD_COUNT, originalWordCount);
}

/** Original words, capped so that a list with no verbs or a few words in changing order stays short. */
function countEffectiveWords({ originalWordCount, finiteVerbCount, lemmaCount }: TextFeatures): number {
  return Math.min(originalWordCount, finiteVerbCount * MAX_WORDS_PER_VERB, lemmaCount * MAX_WORDS_PER_LEMMA);
}

function computeRange({ tenses, connectors, lemmaCountsByLevel }: TextFeatures, level: Level): number {
  const levelLemmaCount = LEVELS.slice(LEVELS.indexOf(level)).reduce(
    (sum, lemmaLevel) => sum + lemmaCountsByLevel[lemmaLevel],
    0,
  );
  const tenseRange = computeAttainment(tenses.length, RANGE_TARGETS[level].tenseCount);
  const connectorRange = computeAttainment(connectors.length, RANGE_TARGETS[level].connectorCount);
  return (tenseRange + connectorRange + computeAttainment(levelLemmaCount, TARGET_LEVEL_LEMMA_COUNT)) / 3;
}

/** Each is a whole percentage. points is the share of the task's points that the text covers. */
export type WritingParts = Record<(typeof WRITING_PARTS)[number], number>;

export function computeWritingParts(
  features: TextFeatures,
  { errorCount, coveredShare }: { errorCount: number; coveredShare: number },
  task: { level: Level; targetWordCount: number },
): WritingParts {
  return {
    length: Math.round(100 * computeAttainment(countEffectiveWords(features), task.targetWordCount)),
    points: Math.round(100 * coveredShare),
    accuracy: Math.round(100 * computeAccuracy(features, errorCount)),
    range: Math.round(100 * computeRange(features, task.level)),
  };
}

/** 0–100. Points are found by their words, which can miss one, so the first missing point costs little. */
export function computeWritingScore({ length, points, accuracy, range }: WritingParts): number {
  const relevance = 1 - OFF_TOPIC_PENALTY * (1 - points / 100) ** 2;
  return Math.round((length / 100) ** 2 * relevance * (0.65 * accuracy + 0.35 * range));
}
