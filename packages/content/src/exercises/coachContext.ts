import { findLesson } from '../units';
import type { Card, Level, MistakePattern } from '@coach/domain';
import { findWordSpans } from '../glosses';
import { findItems, listItems } from '../items';
import { listGlosses } from '../judging/words';
import { findNote } from '../notes';
import { shuffleList } from '../random';
import type { Item } from '../schemas';
import { createConjugationChoice, LEVEL_TENSES } from './drill';
import type { ChoiceExercise, ExerciseContext } from './exercise';
import { createGapExercise, createMeaningChoice, createSpanishChoice } from './itemExercises';
import { buildNoteExercises, buildPatternExercises } from './noteExercises';
import type { Step } from './run';

const CONTENT_PARTS_OF_SPEECH = ['noun', 'verb', 'adjective'];

/** What a screen or a reply is about. */
export interface CoachContext {
  patterns?: MistakePattern[];
  noteIds?: string[];
  infinitives?: string[];
  itemIds?: string[];
  /** Spanish prose, such as a chapter. */
  text?: string;
}

export function getStepCoachContext(step: Step): CoachContext {
  if (step.kind === 'note') return { noteIds: step.noteId ? [step.noteId] : [] };
  if (step.kind === 'dialogue') return { itemIds: findLesson(step.lessonId)?.itemIds };
  if (step.kind === 'cognates') return { itemIds: step.itemIds };
  if (step.kind === 'item') return { itemIds: [step.itemId] };
  if (step.itemId) return { itemIds: [step.itemId] };
  if (step.conjugation) return { infinitives: [step.conjugation.infinitive] };
  return { patterns: step.pattern && [step.pattern], text: step.spanishPrompt };
}

export function getCardCoachContext({ id, added }: Card): CoachContext {
  return added?.ownCard ? { text: added.ownCard.es } : { itemIds: [id] };
}

/** The library's nouns, verbs and adjectives in text, the most advanced first. */
export function findKeyItems(text: string, count: number): Item[] {
  const items = findWordSpans(text).flatMap(({ start, end }) => {
    const entry = listGlosses(text.slice(start, end))[0]?.entry;
    return entry && 'id' in entry && CONTENT_PARTS_OF_SPEECH.includes(entry.partOfSpeech) ? entry : [];
  });
  return [...new Set(items)]
    .sort((a, b) => b.level.localeCompare(a.level) || b.es.length - a.es.length)
    .slice(0, count);
}

function buildItemQuestions(item: Item, context: ExerciseContext): ChoiceExercise[] {
  return [createSpanishChoice, createGapExercise, createMeaningChoice]
    .map((createExercise) => createExercise(item, context))
    .filter((exercise) => exercise.kind === 'choice');
}

function takeDistinctQuestions(questions: ChoiceExercise[], count: number): ChoiceExercise[] {
  const questionsByKey = new Map(
    questions.map((question) => [`${question.spanishPrompt} ${question.answer}`, question]),
  );
  return [...questionsByKey.values()].slice(0, count);
}

/**
 * Takes a question from each subject of coachContext in turn, patterns first, and fills up with items of the level.
 * Every answer key comes from the course or the conjugator.
 */
export function buildQuiz(
  coachContext: CoachContext,
  level: Level,
  count: number,
  context: ExerciseContext,
): ChoiceExercise[] {
  const { patterns = [], noteIds = [], infinitives = [], itemIds = [], text = '' } = coachContext;
  const items = [...shuffleList(findItems(itemIds), context.random), ...findKeyItems(text, count)].slice(0, count);
  const questionsBySubject = [
    ...patterns.map((pattern) => buildPatternExercises(pattern, level, count, context)),
    ...noteIds.flatMap((id) => findNote(id) ?? []).map((note) => buildNoteExercises([note], count, context)),
    ...infinitives.map((infinitive) =>
      Array.from({ length: count }).flatMap(
        () => createConjugationChoice(infinitive, LEVEL_TENSES[level], context) ?? [],
      ),
    ),
    ...items.map((item) => buildItemQuestions(item, context)),
  ];
  const questions = Array.from({ length: count }).flatMap((_, index) =>
    questionsBySubject.flatMap((list) => list[index] ?? []),
  );
  const subjectQuestions = takeDistinctQuestions(questions, count);
  if (subjectQuestions.length === count) return subjectQuestions;

  const fillers = shuffleList(listItems(level), context.random)
    .slice(0, count)
    .map((item) => createMeaningChoice(item, context));
  return takeDistinctQuestions([...subjectQuestions, ...fillers], count);
}
