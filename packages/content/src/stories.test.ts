import { expect, it } from 'vitest';
import { findChapter, getStory, getStoryProgress } from './stories';

it.each([
  ['2027-02-01', 2],
  ['2027-02-28', 1],
  ['2027-03-01', 1],
  ['2027-03-02', 2],
  ['2027-03-20', 2],
])('after the first chapter on 1 March, on %s unlocks %i chapters', (today, expected) => {
  const story = { chapters: [{ id: 'one' }, { id: 'two' }, { id: 'three' }] };

  expect(getStoryProgress(story, { 'story:one': { firstDate: '2027-03-01' } }, today).unlockedCount).toBe(expected);
});

it.each(['A1', 'A2', 'B1', 'B2'])('finds each chapter of %s by its id', (level) => {
  const { chapters } = getStory(level);

  expect(chapters.map(({ id }) => findChapter(id).chapter)).toEqual(chapters);
});
