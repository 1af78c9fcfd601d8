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

/** 0–100: length² × (65 × accuracy + 35 × range). */
export function computeWritingScore(
  features: TextFeatures,
  errorCount: number,
  task: { level: Level; targetWordCount: number },
): number {
  const length = computeAttainment(countEffectiveWords(features), task.targetWordCount);
  return Math.round(
    length ** 2 * (65 * computeAccuracy(features, errorCount) + 35 * computeRange(features, task.level)),
  );
}
