import { applyFixes } from '@coach/domain';
import { relocateChanges, settleChange } from './relocateChanges';

const IMPROVEMENT = {
  text: 'Es bueno. Me gusta.',
  changes: [
    { start: 3, end: 8, fix: 'estupendo' },
    { start: 13, end: 18, fix: 'encanta' },
  ],
};

it.each([
  ['Es bueno. Me gusta. Adiós.', 'Es estupendo. Me encanta. Adiós.'],
  ['Es bueno y barato. Me gusta.', 'Es estupendo y barato. Me encanta.'],
  ['Es malo. Me gusta.', 'Es malo. Me encanta.'],
])('keeps the changes that an edit to "%s" does not touch', (newText, expected) => {
  expect(applyFixes(newText, relocateChanges(IMPROVEMENT, newText))).toBe(expected);
});

it.each([
  [true, 'Es estupendo. Me encanta.'],
  [false, 'Es bueno. Me encanta.'],
])('keeps the later change when the first is settled with isAccepted %s', (isAccepted, expected) => {
  const { text, changes } = settleChange(IMPROVEMENT, 0, isAccepted);

  expect(applyFixes(text, changes)).toBe(expected);
});
