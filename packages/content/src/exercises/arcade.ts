import type { Level } from '@coach/domain';
import { getVerb, isDrillable, normalizeTerm } from '@coach/spanish';
import { getHeadword } from '../items';
import { hasVulgarWord } from '../lookup/schoolMode';
import { listSenses, type MeaningLang } from '../meanings';
import { shuffleList, type Random } from '../random';
import type { Item } from '../schemas';
import { createConjugationChoice, LEVEL_TENSES } from './drill';
import type { ChoiceExercise } from './exercise';
import { OPTION_COUNT, type ExerciseContext } from './exercise';
import { areItemsConfusable, createListeningChoice, selectDistinctEntries } from './itemExercises';

export const GAMES = ['match', 'sprint', 'listening'] as const;
export type Game = (typeof GAMES)[number];

const MIN_ITEM_COUNTS: Record<Game, number> = { match: 8, sprint: 3, listening: 8 };
const BOARD_SIZE = 5;

/** A library item, a learner's own word, or a line of a teacher's list. */
export interface GameItem {
  es: string;
  meaning: string;
  libraryItem?: Item;
}

export function toGameItem(libraryItem: Item, lang: MeaningLang): GameItem {
  return { es: getHeadword(libraryItem), meaning: libraryItem[lang], libraryItem };
}

/** Teachers separate senses with commas and slashes as well as semicolons, and write them with or without an article. */
function hasSharedSense(a: string, b: string): boolean {
  const [senses = [], otherSenses = []] = [a, b].map((text) =>
    listSenses(text.replace(/[,/]/g, ';')).map(normalizeTerm),
  );
  return senses.some((sense) => otherSenses.includes(sense));
}

function areGameItemsConfusable(a: GameItem, b: GameItem): boolean {
  if (a.libraryItem && b.libraryItem) return areItemsConfusable(a.libraryItem, b.libraryItem);
  return hasSharedSense(a.es, b.es) || hasSharedSense(a.meaning, b.meaning);
}

/** The items that game can use, in the order given. It is empty when there are too few to play. */
export function selectGameItems(game: Game, seenItems: GameItem[]): GameItem[] {
  const items = seenItems.filter(({ es, libraryItem }) => {
    const verb = !libraryItem || libraryItem.kind === 'verb' ? getVerb(es) : undefined;
    // A learner can look up a vulgar word and keep it as a card.
    return game === 'sprint' ? verb && isDrillable(verb) : libraryItem || !hasVulgarWord(es);
  });
  return items.length >= MIN_ITEM_COUNTS[game] ? items : [];
}

function rotateList<Entry>(entries: Entry[], startIndex: number): Entry[] {
  return [...entries.slice(startIndex), ...entries.slice(0, startIndex)];
}

export function selectBoardItems(items: GameItem[], boardIndex: number): GameItem[] {
  const candidates = rotateList(items, (boardIndex * BOARD_SIZE) % items.length);
  return selectDistinctEntries(candidates, BOARD_SIZE, areGameItemsConfusable);
}

/** Asks about a word from outside the library. The distractors are other entries of items. */
export function createWordChoice(
  item: GameItem,
  items: GameItem[],
  instruction: 'chooseMeaning' | 'chooseSpanish' | 'chooseHeard',
  random: Random,
): ChoiceExercise {
  const prompts = {
    chooseMeaning: { spanishPrompt: item.es },
    chooseSpanish: { translatedPrompt: item.meaning },
    chooseHeard: { audioPrompt: item.es },
  };
  const optionField = instruction === 'chooseSpanish' ? 'es' : 'meaning';
  const optionItems = selectDistinctEntries(
    [item, ...shuffleList(items, random)],
    OPTION_COUNT,
    areGameItemsConfusable,
  );
  return {
    ...prompts[instruction],
    kind: 'choice',
    instruction,
    options: shuffleList(optionItems, random).map((option) => option[optionField]),
    answer: item[optionField],
    hasSpanishOptions: optionField === 'es',
    solution: { es: item.es, translation: item.meaning },
  };
}

export function createGameQuestion(
  game: Game,
  items: GameItem[],
  questionIndex: number,
  level: Level,
  context: ExerciseContext,
): ChoiceExercise | undefined {
  const item = items[questionIndex % items.length];
  if (!item) return undefined;
  if (game === 'sprint') return createConjugationChoice(item.es, LEVEL_TENSES[level], context);
  if (item.libraryItem) return createListeningChoice(item.libraryItem, context);
  return createWordChoice(item, items, 'chooseHeard', context.random);
}
