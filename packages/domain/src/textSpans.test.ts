import { expect, it } from 'vitest';
import { MAX_EVENT_TEXT_LENGTH } from './events';
import { getCorrectedSentence } from './textSpans';

it('applies every fix in the sentence of a span', () => {
  const fixes = [
    { start: 6, end: 8, fix: 'La' },
    { start: 17, end: 23, fix: 'bonita' },
  ];

  expect(getCorrectedSentence('Hola. El casa es bonito. Adiós.', fixes, fixes[1])).toEqual({
    text: 'El casa es bonito.',
    correctedText: 'La casa es bonita.',
  });
});

it('fits text with no punctuation into an event', () => {
  const fix = { start: 5000, end: 5001, fix: 'y' };

  expect(getCorrectedSentence('x'.repeat(10_000), [fix], fix).text.length).toBeLessThan(MAX_EVENT_TEXT_LENGTH);
});
