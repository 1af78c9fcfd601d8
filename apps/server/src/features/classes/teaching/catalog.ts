import { listExamTopics, listTopics, listUnits, PATTERN_TITLES } from '@coach/content';
import type { CourseCatalog } from '@coach/contract';
import { LEVELS, MISTAKE_PATTERNS } from '@coach/domain';
import { TENSES, type Tense } from '@coach/spanish';
import tenseNames from './tenseNames.json';

/** In Spanish, since one question is shown to students with different interface languages. */
export const TENSE_NAMES: Record<Tense, string> = tenseNames;

export function getCourseCatalog(): CourseCatalog {
  return {
    topics: listTopics().map(({ id, title }) => ({ id, title })),
    examTopics: listExamTopics().map(({ id, title }) => ({ id, title })),
    // A unit for speakers of Portuguese is on no other student's path.
    units: LEVELS.flatMap((level) => listUnits(level))
      .filter(({ audience }) => audience !== 'pt')
      .map(({ id, title, level }) => ({ id, title, level })),
    tenses: TENSES.map((id) => ({ id, name: TENSE_NAMES[id] })),
    patterns: MISTAKE_PATTERNS.map((id) => ({ id, title: PATTERN_TITLES[id] })),
  };
}
