import { MOCK_QUESTION_COUNT, type ExamLevel } from './exam';
import { computeAccuracy, computeAttainment, type TextFeatures } from './writingScore';

export const EXAM_CRITERIA = ['communication', 'fluency', 'vocabulary', 'accuracy', 'tenses'] as const;
export type ExamCriterion = (typeof EXAM_CRITERIA)[number];
/** A criterion that could not be measured has no score. */
export type CriterionScores = Partial<Record<ExamCriterion, number>>;

/** Our own estimate: no official weights are published. */
const CRITERION_WEIGHTS: Record<ExamCriterion, number> = {
  communication: 0.3,
  fluency: 0.2,
  vocabulary: 0.15,
  accuracy: 0.2,
  tenses: 0.15,
};
export const ROLE_PLAY_MARKS = 30;

const VOCABULARY_WEIGHTS = { lemmas: 0.65, advancedLemmas: 0.35 };
const TENSE_WEIGHTS = { askedTimeFrame: 0.7, range: 0.3 };
const ROLE_PLAY_WEIGHTS = { conveyedPoints: 0.7, accuracy: 0.3 };
/** Distinct lemmas and tenses grow more slowly than the number of answers. */
const TARGET_GROWTH_EXPONENT = 0.8;

/** For a mock of twelve questions, except answerWordCount. */
const TARGETS: Record<
  ExamLevel,
  { answerWordCount: number; lemmaCount: number; advancedLemmaCount: number; tenseCount: number }
> = {
  higher: { answerWordCount: 30, lemmaCount: 190, advancedLemmaCount: 30, tenseCount: 7 },
  ordinary: { answerWordCount: 18, lemmaCount: 110, advancedLemmaCount: 10, tenseCount: 4 },
};

const OFF_TOPIC_CREDIT = 0.3;
/** The language criteria are scaled down when the mean count of relevant words in an answer is below this. */
const SUFFICIENT_WORD_COUNT = 10;

export interface AnswerFeatures {
  /** Spanish words that repeat neither this answer nor an earlier one. */
  newWordCount: number;
  isRelevant: boolean;
  usesAskedTimeFrame: boolean;
}

interface ExamFeatures {
  examLevel: ExamLevel;
  answers: AnswerFeatures[];
  /** Of all answers together. */
  text: TextFeatures;
  errorCount: number;
  /** Undefined when too little was spoken to measure it. */
  fluencyScore: number | undefined;
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(values.length, 1);
}

export function computeAnswerCommunication({ newWordCount, isRelevant }: AnswerFeatures, examLevel: ExamLevel): number {
  return computeAttainment(newWordCount, TARGETS[examLevel].answerWordCount) * (isRelevant ? 1 : OFF_TOPIC_CREDIT);
}

/** Each score is 0–100. */
export function computeCriterionScores({
  examLevel,
  answers,
  text,
  errorCount,
  fluencyScore,
}: ExamFeatures): CriterionScores {
  const targets = TARGETS[examLevel];
  const scale = (answers.length / MOCK_QUESTION_COUNT) ** TARGET_GROWTH_EXPONENT;
  const relevantWordCount = computeMean(
    answers.map(({ newWordCount, isRelevant }) => newWordCount * (isRelevant ? 1 : OFF_TOPIC_CREDIT)),
  );
  const sufficiency = computeAttainment(relevantWordCount, SUFFICIENT_WORD_COUNT);

  const advancedLemmaCount = text.lemmaCountsByLevel.B1 + text.lemmaCountsByLevel.B2;
  const vocabulary =
    VOCABULARY_WEIGHTS.lemmas * computeAttainment(text.lemmaCount, targets.lemmaCount * scale) +
    VOCABULARY_WEIGHTS.advancedLemmas * computeAttainment(advancedLemmaCount, targets.advancedLemmaCount * scale);
  const tenses =
    TENSE_WEIGHTS.askedTimeFrame * computeMean(answers.map(({ usesAskedTimeFrame }) => Number(usesAskedTimeFrame))) +
    TENSE_WEIGHTS.range * computeAttainment(text.tenses.length, targets.tenseCount * scale);
  return {
    communication: Math.round(
      100 * computeMean(answers.map((answer) => computeAnswerCommunication(answer, examLevel))),
    ),
    fluency: fluencyScore === undefined ? undefined : Math.round(sufficiency * fluencyScore),
    vocabulary: Math.round(100 * sufficiency * vocabulary),
    accuracy: Math.round(100 * sufficiency * computeAccuracy(text, errorCount)),
    tenses: Math.round(100 * sufficiency * tenses),
  };
}

export interface WeightedScore {
  name: ExamCriterion;
  score: number;
  weight: number;
}

/** The measured criteria, with weights that add up to 1. */
export function listWeightedScores(scores: CriterionScores): WeightedScore[] {
  const names = EXAM_CRITERIA.filter((name) => scores[name] !== undefined);
  const totalWeight = names.reduce((sum, name) => sum + CRITERION_WEIGHTS[name], 0);
  return names.map((name) => ({ name, score: scores[name] ?? 0, weight: CRITERION_WEIGHTS[name] / totalWeight }));
}

/** Out of 100. rolePlayMark, out of ROLE_PLAY_MARKS, is null when no role-play was taken. */
export function estimateMark(scores: CriterionScores, rolePlayMark: number | null): number {
  const conversationMark = listWeightedScores(scores).reduce((sum, { score, weight }) => sum + weight * score, 0);
  return Math.round(
    rolePlayMark === null ? conversationMark : conversationMark * (1 - ROLE_PLAY_MARKS / 100) + rolePlayMark,
  );
}

/** turnResults holds the share of each turn's points that was conveyed. */
export function computeRolePlayMark(turnResults: number[], text: TextFeatures, errorCount: number): number {
  const quality = ROLE_PLAY_WEIGHTS.conveyedPoints + ROLE_PLAY_WEIGHTS.accuracy * computeAccuracy(text, errorCount);
  return Math.round(ROLE_PLAY_MARKS * computeMean(turnResults) * quality);
}
