import { getHeadword, getSpokenHeadword, listItems } from '../items';
import { inflectLike } from '../judging/inflection';
import { hasSharedMeaning, isSpelledAsMeaning, listAcceptedAnswers } from '../meanings';
import { shuffleList } from '../random';
import { getRegionalItem } from '../regional';
import type { Item } from '../schemas';
import {
  findPhraseIndex,
  OPTION_COUNT,
  type BuildExercise,
  type ChoiceExercise,
  type ExerciseContext,
  type TypedExercise,
} from './exercise';
import { createSentenceGap, createTileExercise } from './sentenceExercises';
import { isGuessable, measureSimilarity } from './similarity';

/** One distractor is the look-alike among this many candidates. */
const CANDIDATE_COUNT = 24;

export function areItemsConfusable(a: Item, b: Item): boolean {
  return hasSharedMeaning(a, b) || a.exampleForm.toLowerCase() === b.exampleForm.toLowerCase();
}

/** Takes candidates in order, up to count, and skips one that could be confused with an earlier one. */
export function selectDistinctEntries<Entry>(
  candidates: Entry[],
  count: number,
  areConfusable: (a: Entry, b: Entry) => boolean,
): Entry[] {
  const selectedEntries: Entry[] = [];
  for (const candidate of candidates) {
    if (selectedEntries.length === count) break;
    if (!selectedEntries.some((entry) => areConfusable(entry, candidate))) selectedEntries.push(candidate);
  }
  return selectedEntries;
}

/** Items of the same part of speech, those of the same topic first. */
function listSimilarItems(item: Item, { random }: ExerciseContext): Item[] {
  const sameKind = listItems(item.level).filter(({ kind }) => kind === item.kind);
  const samePartOfSpeech = shuffleList(
    sameKind.filter(({ partOfSpeech }) => partOfSpeech === item.partOfSpeech),
    random,
  );
  return [...samePartOfSpeech.filter(({ topic }) => topic === item.topic), ...samePartOfSpeech, ...sameKind];
}

function createItemChoice(
  item: Item,
  context: ExerciseContext,
  hasSpanishOptions: boolean,
): Omit<ChoiceExercise, 'instruction'> {
  const { lang, random, variety } = context;
  const getSpanish = (option: Item): string => getHeadword(getRegionalItem(option, variety));
  const getLabel = (option: Item): string => (hasSpanishOptions ? getSpanish(option) : option[lang]);
  const prompt = hasSpanishOptions ? item[lang] : getSpanish(item);

  const { lessonItems = [] } = context;
  const candidates = lessonItems.length > 0 ? shuffleList(lessonItems, random) : listSimilarItems(item, context);
  const lookAlikes = candidates
    .slice(0, CANDIDATE_COUNT)
    .filter((candidate) => candidate !== item)
    .map((candidate) => ({ candidate, similarity: measureSimilarity(getLabel(candidate), prompt) }))
    .sort((a, b) => b.similarity - a.similarity)
    .map(({ candidate }) => candidate);
  const selectOptions = (items: Item[]): Item[] => selectDistinctEntries(items, OPTION_COUNT, areItemsConfusable);
  const firstOptions = selectOptions([item, ...lookAlikes.slice(0, 1), ...candidates]);
  const optionItems =
    firstOptions.length < OPTION_COUNT
      ? selectOptions([...firstOptions, ...listSimilarItems(item, context)])
      : firstOptions;
  return {
    kind: 'choice',
    itemId: item.id,
    options: shuffleList(optionItems.map(getLabel), random),
    answer: getLabel(item),
    hasSpanishOptions,
    solution: { es: getSpanish(item), translation: item[lang] },
  };
}

export function createMeaningChoice(item: Item, context: ExerciseContext): ChoiceExercise {
  const choice = createItemChoice(item, context, false);
  return { ...choice, instruction: 'chooseMeaning', spanishPrompt: choice.solution.es };
}

export function createSpanishChoice(item: Item, context: ExerciseContext): ChoiceExercise {
  return {
    ...createItemChoice(item, context, true),
    instruction: 'chooseSpanish',
    translatedPrompt: item[context.lang],
  };
}

export function createListeningChoice(item: Item, context: ExerciseContext): ChoiceExercise {
  const audioPrompt = getSpokenHeadword(getRegionalItem(item, context.variety));
  return { ...createItemChoice(item, context, false), instruction: 'chooseHeard', audioPrompt };
}

function createWordDictation(item: Item, { lang, variety }: ExerciseContext): TypedExercise {
  const regionalItem = getRegionalItem(item, variety);
  const audioPrompt = getSpokenHeadword(regionalItem);
  const solution = { es: getHeadword(regionalItem), translation: item[lang] };
  return {
    kind: 'typed',
    instruction: 'reproduce',
    itemId: item.id,
    audioPrompt,
    acceptedAnswers: [audioPrompt, regionalItem.es],
    solution,
  };
}

/** A word that is spelled as its meaning is tested by ear, since copying the prompt would pass. */
export function createTypedExercise(item: Item, context: ExerciseContext): TypedExercise {
  const dictation = createWordDictation(item, context);
  if (isSpelledAsMeaning(item, context.lang)) return dictation;
  const acceptedAnswers = [...new Set([dictation.solution.es, ...listAcceptedAnswers(item, context.lang)])];
  return {
    ...dictation,
    instruction: 'typeSpanish',
    audioPrompt: undefined,
    translatedPrompt: item[context.lang],
    acceptedAnswers,
  };
}

/** A choice in one of three directions, by index. A word whose spelling would reveal the answer is dictated. */
export function createRecognition(item: Item, index: number, context: ExerciseContext): ChoiceExercise | TypedExercise {
  const createChoice =
    [createMeaningChoice, createListeningChoice, createSpanishChoice][index % 3] ?? createMeaningChoice;
  const choice = createChoice(item, context);
  return isGuessable(choice, choice.translatedPrompt ?? choice.solution.es)
    ? createWordDictation(item, context)
    : choice;
}

export function findExampleFormIndex({ example, exampleForm }: Item): number {
  return findPhraseIndex(example.es, exampleForm);
}

/** Distractors have the gender, number, person and tense of the gap, so that only meaning decides. */
export function createGapExercise(item: Item, context: ExerciseContext): ChoiceExercise | TypedExercise {
  const form = item.exampleForm.toLowerCase();
  const inflectOption = (option: Item): string | undefined =>
    inflectLike(form, item.es.toLowerCase(), option.es, { gender: item.partOfSpeech === 'noun' ? 'fixed' : 'm' });
  const candidates = listSimilarItems(item, context)
    .filter(
      ({ partOfSpeech, article, es }) =>
        partOfSpeech === item.partOfSpeech && article === item.article && !es.includes(' '),
    )
    .slice(0, OPTION_COUNT * 2);
  const optionItems = form.includes(' ')
    ? []
    : selectDistinctEntries([item, ...candidates], OPTION_COUNT, areItemsConfusable);
  const distractors = optionItems.slice(1).flatMap((option) => inflectOption(option) ?? []);
  return {
    ...createSentenceGap({ ...item.example, gap: [item.exampleForm, ...distractors] }, context),
    itemId: item.id,
  };
}

export function createBuildExercise({ id, example }: Item, context: ExerciseContext): BuildExercise {
  return { ...createTileExercise(example, context), itemId: id };
}
