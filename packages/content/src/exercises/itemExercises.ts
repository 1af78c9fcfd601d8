import { getHeadword, getSpokenHeadword, listItems } from '../items';
import { hasSharedMeaning, listAcceptedAnswers } from '../meanings';
import { shuffleList, type Random } from '../random';
import type { Item } from '../schemas';
import {
  createQuestionExercise,
  GAP,
  OPTION_COUNT,
  type BuildExercise,
  type ChoiceExercise,
  type ExerciseContext,
  type TypedExercise,
} from './exercise';

const MAX_TILE_COUNT = 5;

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

/** The item and its distractors, which are as like it as the level allows. */
function selectOptionItems(item: Item, random: Random): Item[] {
  const sameKind = listItems(item.level).filter(({ kind }) => kind === item.kind);
  const samePartOfSpeech = shuffleList(
    sameKind.filter(({ partOfSpeech }) => partOfSpeech === item.partOfSpeech),
    random,
  );
  const sameTopic = samePartOfSpeech.filter(({ topic }) => topic === item.topic);
  return selectDistinctEntries(
    [item, ...sameTopic, ...samePartOfSpeech, ...sameKind],
    OPTION_COUNT,
    areItemsConfusable,
  );
}

function createItemChoice(
  item: Item,
  { lang, random }: ExerciseContext,
  hasSpanishOptions: boolean,
): Omit<ChoiceExercise, 'instruction'> {
  const getLabel = (option: Item): string => (hasSpanishOptions ? getHeadword(option) : option[lang]);
  return {
    kind: 'choice',
    itemId: item.id,
    options: shuffleList(selectOptionItems(item, random).map(getLabel), random),
    answer: getLabel(item),
    hasSpanishOptions,
    solution: { es: getHeadword(item), translation: item[lang] },
  };
}

export function createMeaningChoice(item: Item, context: ExerciseContext): ChoiceExercise {
  return { ...createItemChoice(item, context, false), instruction: 'chooseMeaning', spanishPrompt: getHeadword(item) };
}

export function createSpanishChoice(item: Item, context: ExerciseContext): ChoiceExercise {
  return {
    ...createItemChoice(item, context, true),
    instruction: 'chooseSpanish',
    translatedPrompt: item[context.lang],
  };
}

export function createListeningChoice(item: Item, context: ExerciseContext): ChoiceExercise {
  return {
    ...createItemChoice(item, context, false),
    instruction: 'chooseHeard',
    audioPrompt: getSpokenHeadword(item),
  };
}

export function createTypedExercise(item: Item, { lang }: ExerciseContext): TypedExercise {
  return {
    kind: 'typed',
    instruction: 'typeSpanish',
    itemId: item.id,
    translatedPrompt: item[lang],
    acceptedAnswers: listAcceptedAnswers(item, lang),
    solution: { es: getHeadword(item), translation: item[lang] },
  };
}

/** The index at which exampleForm stands as whole words in the example, or -1. */
export function findExampleFormIndex({ example, exampleForm }: Item): number {
  const isLetter = (index: number): boolean => /\p{L}/u.test(example.es.charAt(index));
  let index = example.es.indexOf(exampleForm);
  while (index >= 0 && (isLetter(index - 1) || isLetter(index + exampleForm.length))) {
    index = example.es.indexOf(exampleForm, index + 1);
  }
  return index;
}

export function createGapExercise(item: Item, { lang, random }: ExerciseContext): ChoiceExercise {
  const { example, exampleForm } = item;
  const index = findExampleFormIndex(item);
  const prompt = example.es.slice(0, index) + GAP + example.es.slice(index + exampleForm.length);
  // A capital that only marks the start of a sentence would give the answer away.
  const [answer = '', ...distractors] = selectOptionItems(item, random).map((option) =>
    option.es === option.es.toLowerCase() ? option.exampleForm.toLowerCase() : option.exampleForm,
  );
  return {
    ...createQuestionExercise({ prompt, answer, distractors }, random),
    itemId: item.id,
    translatedPrompt: example[lang],
    solution: { es: example.es },
  };
}

/** Tiles are few, and keep their capitals and punctuation, so that the example is the only sentence they make. */
export function createBuildExercise({ id, example }: Item, { lang, random }: ExerciseContext): BuildExercise {
  const words = example.es.split(' ');
  const tileCount = Math.min(words.length, MAX_TILE_COUNT);
  const getStartIndex = (tileIndex: number): number => Math.round((tileIndex * words.length) / tileCount);
  const orderedTiles = Array.from({ length: tileCount }, (_, tileIndex) =>
    words.slice(getStartIndex(tileIndex), getStartIndex(tileIndex + 1)).join(' '),
  );
  const tiles = shuffleList(orderedTiles, random);
  return {
    kind: 'build',
    instruction: 'buildSentence',
    itemId: id,
    translatedPrompt: example[lang],
    tiles: tiles.join(' ') === example.es ? tiles.reverse() : tiles,
    answer: example.es,
    solution: { es: example.es },
  };
}
