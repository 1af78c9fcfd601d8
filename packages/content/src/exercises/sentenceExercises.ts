import type { TextSpan } from '@coach/domain';
import { getVerbForms, PERSONS, TENSES } from '@coach/spanish';
import type { LessonSentence } from '../courseSchemas';
import { findWordSpans } from '../glosses';
import { getRegionalText } from '../judging/regionalText';
import { listPersonalReadings, splitWords, type SentenceKey } from '../judging/words';
import { findTextGlosses } from '../lookup/textGlosses';
import { shuffleList } from '../random';
import decoyWords from '../../data/language/decoys.json';
import {
  createQuestionExercise,
  GAP,
  OPTION_COUNT,
  replaceWithGap,
  type BuildExercise,
  type ChoiceExercise,
  type ExerciseContext,
  type SpokenExercise,
  type TypedExercise,
} from './exercise';
import { isGuessable } from './similarity';

const DECOY_COUNT = 3;

function createSentenceKey(
  { es, en, pt, alternatives = [], address }: LessonSentence,
  { lang, variety }: ExerciseContext,
): SentenceKey {
  const wordings = [...new Set([getRegionalText(es, variety), es, ...alternatives])];
  return {
    wordings,
    english: en,
    portuguese: lang === 'pt' ? pt : undefined,
    isGenderOpen: lang === 'en',
    isAddressOpen: !address,
  };
}

export function createTranslation(sentence: LessonSentence, context: ExerciseContext): TypedExercise {
  const es = getRegionalText(sentence.es, context.variety);
  return {
    kind: 'typed',
    instruction: 'translate',
    translatedPrompt: sentence[context.lang],
    address: sentence.address,
    acceptedAnswers: [es],
    sentenceKey: createSentenceKey(sentence, context),
    solution: { es },
  };
}

/** The sentence as the answer to its question, as a change to its source, or else as a translation. */
export function createProduction(sentence: LessonSentence, context: ExerciseContext): TypedExercise {
  const exercise = createTranslation(sentence, context);
  if (sentence.question)
    return {
      ...exercise,
      instruction: 'answerQuestion',
      spanishPrompt: getRegionalText(sentence.question, context.variety),
    };
  if (!sentence.source) return exercise;

  const source = getRegionalText(sentence.source, context.variety);
  const sentenceKey = { ...createSentenceKey(sentence, context), source };
  return { ...exercise, instruction: 'transform', spanishPrompt: source, sentenceKey };
}

export function createDictation(sentence: LessonSentence, context: ExerciseContext): TypedExercise {
  const { instruction, translatedPrompt, address, sentenceKey, solution } = createTranslation(sentence, context);
  return {
    kind: 'typed',
    instruction: 'reproduce',
    audioPrompt: solution.es,
    textVersion: { instruction, translatedPrompt, address, sentenceKey },
    acceptedAnswers: [solution.es],
    solution: { es: solution.es, translation: translatedPrompt },
  };
}

/** The options are the translations of sentence and of the lessonSentences that share most words with it. */
export function createComprehension(
  sentence: LessonSentence,
  lessonSentences: LessonSentence[],
  { lang, variety, random }: ExerciseContext,
): ChoiceExercise {
  const [es, answer] = [getRegionalText(sentence.es, variety), sentence[lang]];
  const words = splitWords(sentence.es);
  const countSharedWords = (text: string): number => splitWords(text).filter((word) => words.includes(word)).length;
  const translations = [...lessonSentences]
    .sort((a, b) => countSharedWords(b.es) - countSharedWords(a.es))
    .map((candidate) => candidate[lang]);
  return {
    kind: 'choice',
    instruction: 'chooseHeard',
    audioPrompt: es,
    options: shuffleList([...new Set([answer, ...translations])].slice(0, OPTION_COUNT), random),
    answer,
    hasSpanishOptions: false,
    solution: { es, translation: answer },
  };
}

export function toSpokenExercise(exercise: TypedExercise): SpokenExercise {
  return { ...exercise, kind: 'spoken' };
}

/** A typed answer is put into the gap, and the whole sentence is judged. */
export function createTypedGap(sentence: LessonSentence, phrase: string, context: ExerciseContext): TypedExercise {
  const exercise = createTranslation(sentence, context);
  const answer = getRegionalText(phrase, context.variety);
  const spanishPrompt = replaceWithGap(exercise.solution.es, answer);
  return spanishPrompt.includes(GAP)
    ? { ...exercise, instruction: 'fillGap', spanishPrompt, acceptedAnswers: [answer] }
    : exercise;
}

/** The gap has options, unless there are too few or the translation would reveal the answer. */
export function createSentenceGap(sentence: LessonSentence, context: ExerciseContext): ChoiceExercise | TypedExercise {
  const typedGap = createTypedGap(sentence, sentence.gap?.[0] ?? sentence.es, context);
  const [answer = '', ...distractors] = (sentence.gap ?? []).map((option) =>
    getRegionalText(option, context.variety).toLowerCase(),
  );
  const { spanishPrompt: prompt, translatedPrompt = '', address, solution } = typedGap;
  if (!prompt || distractors.length < 2) return typedGap;

  const choice = {
    ...createQuestionExercise({ prompt, answer, distractors }, context.random),
    translatedPrompt,
    address,
    solution,
  };
  return isGuessable(choice, translatedPrompt) ? typedGap : choice;
}

/** The singular persons of the word at span, when the sentence uses it as a finite verb. */
function listSingularForms(sentence: string, span: TextSpan): string[] {
  if (listPersonalReadings(sentence.slice(span.start, span.end).toLowerCase()).length === 0) return [];
  const gloss = findTextGlosses(sentence, span).glosses.find(({ entry }) => !entry.es.includes(' '));
  const [reading] = gloss?.readings ?? [];
  const tense = TENSES.find((candidate) => candidate === reading?.tense);
  if (!reading || !tense) return [];
  return PERSONS.slice(0, 3).flatMap((person) => getVerbForms(reading.infinitive, tense, person));
}

/** Other persons of the sentence's verbs, and the usual confusions of its grammar words. */
function listDecoys(sentence: string): string[] {
  return findWordSpans(sentence).flatMap((span) => {
    const word = sentence.slice(span.start, span.end).toLowerCase();
    return decoyWords.find((group) => group.includes(word)) ?? listSingularForms(sentence, span).flatMap(splitWords);
  });
}

/** Tiles are single words with no capitals or punctuation, and include decoys. */
export function createTileExercise(sentence: LessonSentence, context: ExerciseContext): BuildExercise {
  const { translatedPrompt, address, sentenceKey, solution } = createTranslation(sentence, context);
  const words = splitWords(solution.es);
  const candidates = [(sentence.gap ?? []).flatMap(splitWords), listDecoys(solution.es), decoyWords.flat()].flatMap(
    (group) => shuffleList(group, context.random),
  );
  const decoys = [...new Set(candidates)].filter((word) => !words.includes(word)).slice(0, DECOY_COUNT);
  const tiles = shuffleList([...words, ...decoys], context.random);
  return {
    kind: 'build',
    instruction: 'buildSentence',
    translatedPrompt,
    address,
    tiles,
    answer: words.join(' '),
    sentenceKey,
    solution,
  };
}
