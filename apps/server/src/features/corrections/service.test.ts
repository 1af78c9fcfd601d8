import { expect, it } from 'vitest';
import { buildMistakeDrafts } from './service';

it('records no mistake from a sentence that holds a guess', () => {
  const corrections = [
    { start: 0, end: 9, fix: 'Los libros', alternatives: ['El libro'], pattern: 'agreement.number' },
    { start: 10, end: 12, fix: 'son', pattern: 'agreement.subject_verb' },
    { start: 18, end: 20, fix: 'La', pattern: 'agreement.gender' },
  ];

  expect(buildMistakeDrafts('Los libro es así. El casa.', corrections)).toMatchObject([{ correctedText: 'La casa.' }]);
});
