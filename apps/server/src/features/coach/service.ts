import {
  buildQuiz,
  findKeyItems,
  getMeaningLang,
  LEVEL_TENSES,
  listNextLessons,
  listPatternNotes,
  type CoachContext,
} from '@coach/content';
import { ApiError, type CoachAnswer, type endpoints, type ParsedInput } from '@coach/contract';
import { getProfile, listPriorityPatterns, type Progress } from '@coach/domain';
import { generateText } from '../../adapters/aiModel/aiModel';
import type { Dependencies } from '../../dependencies';
import { findCorrections } from '../corrections/service';
import { loadProgress } from '../progress/service';
import { describeLearner } from '../prompts/facts';
import { describeReferences, type References } from '../prompts/referenceFacts';
import { chargeForResult } from '../quota/reservations';
import { createSafeModel } from '../safety/safeModel';
import { findAnswer, insertAnswer } from './queries';

type CoachRequest = ParsedInput<typeof endpoints.askCoach>;

const QUIZ_QUESTION_COUNT = 3;
const MAX_REFERENCE_COUNT = 3;

const INSTRUCTIONS = {
  example: `Write one new, natural Spanish sentence at the learner's level that uses the first word, verb or note in the facts.
Where it fits, make it show the right way to handle the learner's first top mistake. Reply with the sentence only.`,
  tip: `Give one practical tip about the words, verbs or notes in the facts, in two sentences of plain text in the learner's explanation language.
Start with the learner's first top mistake if there is one. State no rule or verb form that the facts do not support.`,
};

/** A screen with no content of its own gets the next lesson as its subject. */
function listReferences(
  { patterns = [], noteIds = [], infinitives = [], itemIds = [], text = '' }: CoachContext,
  progress: Progress,
): References {
  const profile = getProfile(progress.profile);
  const patternNoteIds = patterns.flatMap((pattern) => listPatternNotes(pattern)[0]?.id ?? []);
  const allItemIds = [...itemIds, ...findKeyItems(text, MAX_REFERENCE_COUNT).map(({ id }) => id)];
  const hasSubject = [patterns, noteIds, infinitives, allItemIds].some((list) => list.length > 0);
  const subjectItemIds = hasSubject
    ? allItemIds
    : (listNextLessons(profile, progress.completions, 1)[0]?.itemIds ?? []);
  return {
    noteIds: [...new Set([...patternNoteIds, ...noteIds])].slice(0, MAX_REFERENCE_COUNT),
    infinitives: infinitives.slice(0, MAX_REFERENCE_COUNT),
    tenses: LEVEL_TENSES[profile.level],
    itemIds: subjectItemIds.slice(0, MAX_REFERENCE_COUNT),
  };
}

async function buildAnswer(
  dependencies: Dependencies,
  userId: string,
  { kind, uiLang, ...request }: CoachRequest,
  schoolMode: boolean,
): Promise<CoachAnswer> {
  const progress = await loadProgress(dependencies.database, userId);
  // The top mistake goes first and leaves room for what is on the screen.
  const topPatterns = listPriorityPatterns(progress.mistakes).slice(0, 1);
  const coachContext = { ...request.focus, patterns: [...topPatterns, ...(request.focus.patterns ?? [])] };
  const learner = describeLearner(progress, uiLang);
  if (kind === 'quiz')
    return {
      questions: buildQuiz(coachContext, learner.level, QUIZ_QUESTION_COUNT, {
        lang: getMeaningLang(uiLang),
        random: Math.random,
      }),
    };

  const references = describeReferences(listReferences(coachContext, progress), uiLang);
  const text = await generateText(createSafeModel(dependencies, { userId, schoolMode }), {
    task: kind,
    instructions: INSTRUCTIONS[kind],
    facts: { learner, ...references },
    messages: [{ role: 'user', content: `One ${kind}, please.` }],
    maxTokens: 150,
  });
  if (kind === 'tip') return { text };

  const corrections = await findCorrections(dependencies, text, { uiLang, mode: 'writing' });
  if (corrections?.length === 0) return { text };
  // The checker's fix can be wrong too, so a doubtful example gives way to one from the course.
  const courseExample = [...references.words, ...references.notes].find(({ example }) => example)?.example;
  if (!courseExample) throw new ApiError('coach_unavailable', 'The example did not pass the grammar checker');
  return { text: courseExample };
}

export async function answerCoachRequest(
  dependencies: Dependencies,
  userId: string,
  request: CoachRequest,
): Promise<CoachAnswer> {
  const storedAnswer = await findAnswer(dependencies.database, userId, request.id);
  if (storedAnswer) return storedAnswer;

  return chargeForResult(
    dependencies,
    { userId, kind: 'interactions', idempotencyKey: request.id },
    ({ schoolMode }) => buildAnswer(dependencies, userId, request, schoolMode),
    (transaction, answer) => insertAnswer(transaction, userId, request.id, answer),
  );
}
