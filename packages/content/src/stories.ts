import { getMaxValidDate, LEVELS, type Completions, type Level, type LocalDate } from '@coach/domain';
import a1 from '../data/stories/a1.json';
import a2 from '../data/stories/a2.json';
import b1 from '../data/stories/b1.json';
import b2 from '../data/stories/b2.json';
import type { Story } from './schemas';

const STORY_LOADERS = { A1: () => a1, A2: () => a2, B1: () => b1, B2: () => b2 };

export function getStory(level: Level): Story {
  return STORY_LOADERS[level]() as Story;
}

interface StoryProgress {
  /** Also the index of the next chapter. */
  finishedCount: number;
  unlockedCount: number;
}

/** A chapter unlocks on the local date after the one on which the previous chapter was finished. */
export function getStoryProgress({ chapters }: Story, completions: Completions, today: LocalDate): StoryProgress {
  const finishDates = chapters.map(({ id }) => completions[`story:${id}`]?.firstDate);
  const finishedCount = finishDates.findLastIndex((date) => date !== undefined) + 1;
  const lastFinishDate = finishDates[finishedCount - 1];
  const isNextUnlocked =
    lastFinishDate === undefined || lastFinishDate < today || lastFinishDate > getMaxValidDate(today);
  return {
    finishedCount,
    unlockedCount: Math.min(isNextUnlocked ? finishedCount + 1 : finishedCount, chapters.length),
  };
}

/** A chapter id has the form story-LEVEL-NUMBER, so only that level's file is loaded. */
export function findChapter(
  chapterId: string,
): { chapter: Story['chapters'][number]; chapterNumber: number } | undefined {
  const level = LEVELS.find((candidate) => chapterId.startsWith(`story-${candidate.toLowerCase()}-`));
  const chapters = level ? getStory(level).chapters : [];
  const chapterIndex = chapters.findIndex(({ id }) => id === chapterId);
  const chapter = chapters[chapterIndex];
  return chapter && { chapter, chapterNumber: chapterIndex + 1 };
}
