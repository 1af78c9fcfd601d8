import { findExamQuestion, findKeyItems } from '@coach/content';
import { formatFixes, type ExamTip } from '@coach/contract';
import {
  computeAnswerCommunication,
  listWeightedScores,
  type CriterionScores,
  type ExamCriterion,
  type ExamLevel,
} from '@coach/domain';
import type { Answer } from './answers';

const TIP_COUNT = 3;
const EXCERPT_WORD_COUNT = 14;
const MAX_EVIDENCE_COUNT = 4;

function findMaximum<Value>(values: Value[], getRank: (value: Value) => number): Value | undefined {
  return values.toSorted((a, b) => getRank(b) - getRank(a))[0];
}

function findMostFrequent<Value>(values: Value[]): Value | undefined {
  return findMaximum([...new Set(values)], (value) => values.filter((candidate) => candidate === value).length);
}

function quoteTurn(turn: { text: string } | undefined): string[] {
  const words = turn?.text.split(' ') ?? [];
  return turn ? [words.slice(0, EXCERPT_WORD_COUNT).join(' ') + (words.length > EXCERPT_WORD_COUNT ? '…' : '')] : [];
}

/** For each criterion, the candidate's own words that bear on it. */
export function collectEvidence(answers: Answer[]): Record<ExamCriterion, string[]> {
  const turns = answers.flatMap((answer) => answer.turns);
  const errors = turns.flatMap(({ text, corrections }) =>
    corrections.map(({ start, end, ...fixes }) => `${text.slice(start, end)} → ${formatFixes(fixes)}`),
  );
  const longestRelevantAnswer = findMaximum(answers, (answer) => answer.newWordCount * Number(answer.isRelevant));
  return {
    communication: quoteTurn(longestRelevantAnswer?.turns[0]),
    fluency: quoteTurn(
      findMaximum(
        turns.filter(({ timing }) => timing),
        ({ text, timing }) => text.length / (1 + (timing?.pauseCount ?? 0)),
      ),
    ),
    vocabulary: findKeyItems(turns.map(({ text }) => text).join(' '), MAX_EVIDENCE_COUNT).map(({ es }) => es),
    accuracy: errors.length > 0 ? [...new Set(errors)].slice(0, MAX_EVIDENCE_COUNT) : quoteTurn(turns.at(-1)),
    tenses: quoteTurn(findMaximum(answers, ({ usedTimeFrames }) => usedTimeFrames.length)?.turns[0]),
  };
}

/** The criteria that lost the most marks. conversationShare is the conversation's share of the whole mark. */
export function buildTips(
  answers: Answer[],
  scores: CriterionScores,
  examLevel: ExamLevel,
  conversationShare: number,
): ExamTip[] {
  const weakestAnswer = findMaximum(answers, (answer) => -computeAnswerCommunication(answer, examLevel));
  const topicId = findExamQuestion(weakestAnswer?.prompt.questionId)?.topic;
  if (!topicId) return [];

  const details: Partial<Record<ExamCriterion, Partial<ExamTip>>> = {
    accuracy: {
      pattern: findMostFrequent(
        answers.flatMap(({ turns }) => turns.flatMap(({ corrections }) => corrections.map(({ pattern }) => pattern))),
      ),
    },
    tenses: {
      timeFrame: findMostFrequent(
        answers.filter(({ usesAskedTimeFrame }) => !usesAskedTimeFrame).map(({ askedTimeFrame }) => askedTimeFrame),
      ),
    },
  };
  return listWeightedScores(scores)
    .map(({ name: criterion, score, weight }) => ({
      criterion,
      marksAtStake: Math.round(conversationShare * weight * (100 - score)),
      topicId,
      ...details[criterion],
    }))
    .filter(({ marksAtStake }) => marksAtStake > 0)
    .sort((a, b) => b.marksAtStake - a.marksAtStake)
    .slice(0, TIP_COUNT);
}
