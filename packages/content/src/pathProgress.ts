import { LEVELS, type Completions, type Level, type Profile } from '@coach/domain';
import { getMeaningLang } from './meanings';
import type { Lesson } from './schemas';
import { listPathUnits, type Unit } from './units';

export type PathProfile = Pick<Profile, 'level' | 'goal' | 'uiLang'>;

/** A lesson of unit or, without one, its scene. A scene is recorded as a lesson with the unit's id. */
export interface PathEntry {
  id: string;
  unit: Unit;
  lesson?: Lesson;
}

/** A unit counts as known when the learner has cards for this share of its items. */
const KNOWN_ITEM_SHARE = 0.6;

function listOpenEntries({ level, goal, uiLang }: PathProfile, completions: Completions): PathEntry[] {
  return listPathUnits(level, goal, getMeaningLang(uiLang))
    .flatMap((unit): PathEntry[] => [
      ...unit.lessons.map((lesson) => ({ id: lesson.id, unit, lesson })),
      { id: unit.id, unit },
    ])
    .filter(({ id }) => !completions[`lesson:${id}`]);
}

/** The first entries, at the learner's level or above, that are neither finished nor skipped. */
export function listNextEntries(profile: PathProfile, completions: Completions, count: number): PathEntry[] {
  const entries: PathEntry[] = [];
  for (const level of LEVELS.slice(LEVELS.indexOf(profile.level))) {
    if (entries.length >= count) break;
    entries.push(...listOpenEntries({ ...profile, level }, completions));
  }
  return entries.slice(0, count);
}

export function listNextLessons(profile: PathProfile, completions: Completions, count: number): Lesson[] {
  return listOpenEntries(profile, completions)
    .flatMap(({ lesson }) => lesson ?? [])
    .slice(0, count);
}

/** The level that the learner moves up to when closedIds are the last open entries of their level. */
export function findLevelAfterEntries(
  profile: PathProfile,
  completions: Completions,
  closedIds: string[],
): Level | undefined {
  const openEntries = listOpenEntries(profile, completions);
  const endsLevel = openEntries.length > 0 && openEntries.every(({ id }) => closedIds.includes(id));
  return endsLevel ? LEVELS[LEVELS.indexOf(profile.level) + 1] : undefined;
}

/** For a learner who has cards and has not started the path: the first unit that they do not know, unless it is the first. */
export function findFittingUnit(
  { level, goal, uiLang }: PathProfile,
  completions: Completions,
  countCards: (itemIds: string[]) => number,
): { unit: Unit; earlierUnits: Unit[] } | undefined {
  const units = listPathUnits(level, goal, getMeaningLang(uiLang));
  if (units.some(({ lessons }) => lessons.some(({ id }) => completions[`lesson:${id}`]))) return undefined;

  const coreUnits = units.filter(({ audience }) => !audience);
  const unit =
    coreUnits.find(({ lessons }) => {
      const itemIds = lessons.flatMap((lesson) => lesson.itemIds);
      return countCards(itemIds) < KNOWN_ITEM_SHARE * itemIds.length;
    }) ?? coreUnits.at(-1);
  return unit && unit !== coreUnits[0]
    ? { unit, earlierUnits: coreUnits.slice(0, coreUnits.indexOf(unit)) }
    : undefined;
}
