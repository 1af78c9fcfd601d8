import type { Goal, Level } from '@coach/domain';
import a1 from '../data/course/units/a1.json';
import a2 from '../data/course/units/a2.json';
import b1 from '../data/course/units/b1.json';
import b2 from '../data/course/units/b2.json';
import type { UnitOutline } from './courseSchemas';
import { createLevelData } from './levelData';
import type { MeaningLang } from './meanings';
import type { Lesson } from './schemas';
import { findWordPack, listWordPacks } from './wordPacks';

export interface Unit extends UnitOutline {
  level: Level;
  lessons: Lesson[];
}

function buildUnits(level: Level, outlines: unknown): Unit[] {
  return (outlines as UnitOutline[]).map((outline) => ({
    ...outline,
    level,
    lessons: outline.lessons.map((lesson) => ({ ...lesson, level, topic: outline.topic })),
  }));
}

export const { listByLevel: listUnits, findById: findUnit } = createLevelData<Unit>({
  A1: () => buildUnits('A1', a1),
  A2: () => buildUnits('A2', a2),
  B1: () => buildUnits('B1', b1),
  B2: () => buildUnits('B2', b2),
});

/** The id of a unit's lesson is the unit's id and a number. */
export function findLessonUnit(lessonId: string): Unit | undefined {
  return findUnit(lessonId.replace(/-\d$/, ''));
}

/** A lesson of a unit, or a word pack. */
export function findLesson(lessonId: string): Lesson | undefined {
  const unit = findLessonUnit(lessonId);
  return unit ? unit.lessons.find(({ id }) => id === lessonId) : findWordPack(lessonId);
}

/** The core in file order. The learner's own units come as early as they may, and those of other goals end the level. */
export function listPathUnits(level: Level, goal: Goal, lang: MeaningLang): Unit[] {
  const units = listUnits(level);
  const ownUnits = units.filter(({ audience }) => audience === goal || audience === lang);
  const otherGoalUnits = units.filter(({ audience }) => audience && audience !== goal && audience !== 'pt');
  return units
    .filter(({ audience }) => !audience)
    .flatMap((coreUnit) => [coreUnit, ...ownUnits.filter(({ follows }) => follows === coreUnit.id)])
    .concat(otherGoalUnits);
}

export function buildPath(level: Level, goal: Goal, lang: MeaningLang = 'en'): Lesson[] {
  return listPathUnits(level, goal, lang).flatMap(({ lessons }) => lessons);
}

/** A pack is offered beside the first unit of its topic. With no unit, this lists the packs that have none. */
export function listUnitWordPacks(level: Level, unit?: Unit): Lesson[] {
  const units = listUnits(level).filter(({ audience }) => audience !== 'pt');
  return listWordPacks(level).filter((pack) => units.find(({ topic }) => topic === pack.topic) === unit);
}
