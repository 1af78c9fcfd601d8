import { transcribeSounds } from '@coach/spanish';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { soundLessonSchema } from './courseSchemas';
import { listSoundLessons } from './soundLessons';

it('has twelve lessons that match the schema', () => {
  expect(v.parse(v.array(soundLessonSchema), listSoundLessons())).toHaveLength(12);
});

it('has no pair of homophones, apart from those that differ in stress or melody', () => {
  const pairs = listSoundLessons()
    .filter(({ id }) => !['sound-stress', 'sound-questions'].includes(id))
    .flatMap((lesson) => lesson.pairs);

  expect(pairs.filter((pair) => new Set(pair.map(transcribeSounds)).size < 2)).toEqual([]);
});
