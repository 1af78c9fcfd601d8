import {
  findItem,
  findItems,
  findLessonScript,
  getRegionalText,
  getSpokenHeadword,
  getStory,
  getStoryProgress,
  listDialogues,
  listNextLessons,
  type Item,
} from '@coach/content';
import { addLocalDays, getProfile, type LocalDate } from '@coach/domain';
import { listDueCards } from '@/store/cards';
import type { LocalStore } from '@/store/localStore';
import { readProgress } from '@/store/progress';

const LESSON_COUNT = 3;
const MAX_CARD_COUNT = 500;
const CARD_HORIZON_DAYS = 30;

function listItemTexts(item: Item): string[] {
  return [getSpokenHeadword(item), item.example.es];
}

/** The Spanish that the learner is likely to play next, the most urgent first. */
export function listUpcomingTexts(store: LocalStore, today: LocalDate): string[] {
  const { profile, completions } = readProgress(store);
  const { level, variety } = getProfile(profile);
  const lessons = listNextLessons(getProfile(profile), completions, LESSON_COUNT);
  const cardTexts = listDueCards(store, addLocalDays(today, CARD_HORIZON_DAYS), MAX_CARD_COUNT).flatMap((card) => {
    const item = findItem(card.id);
    return item ? listItemTexts(item) : (card.added?.ownCard?.es ?? []);
  });
  const emergencyTexts = listDialogues('emergencies').flatMap(({ lines }) => lines.map(({ es }) => es));
  const story = getStory(level);
  const nextChapter = story.chapters[getStoryProgress(story, completions, today).finishedCount];
  return [
    ...emergencyTexts,
    ...(nextChapter?.paragraphs.map(({ es }) => es) ?? []),
    ...findItems(lessons.flatMap(({ itemIds }) => itemIds)).flatMap(listItemTexts),
    ...lessons
      .flatMap(({ id }) => findLessonScript(id) ?? [])
      .flatMap(({ dialogue, sentences }) => [...dialogue, ...sentences])
      .map(({ es }) => getRegionalText(es, variety)),
    ...cardTexts,
  ];
}
