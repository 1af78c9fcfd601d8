import fc from 'fast-check';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { createEvent } from '../test/events';
import { eventSchema } from './events';
import { applyProgressEvents, EMPTY_PROGRESS } from './progress';
import { listSavedTexts, normalizePastedText, splitParagraphs } from './savedTexts';

const saveText = (text) => createEvent('2027-01-01', { type: 'textSaved', text });
const listTitles = (events) =>
  listSavedTexts(applyProgressEvents(EMPTY_PROGRESS, events).savedTexts).map(({ title }) => title);

it.each([
  ['El faro\nHabía una vez un faro.', 'El faro'],
  [`Llueve. ${'Hace mucho frío y '.repeat(9)}`, 'Llueve.'],
  ['palabra, '.repeat(9), 'palabra, palabra, palabra, palabra, palabra, palabra…'],
])('titles a text by its start', (text, expected) => {
  expect(listTitles([saveText(text)])).toEqual([expected]);
});

it('keeps a text removed when its removal arrives first', () => {
  const event = saveText('Hola');

  expect(listTitles([createEvent('2027-01-02', { type: 'textRemoved', textId: event.id }), event])).toEqual([]);
});

it('does not list an erased text before its removal arrives', () => {
  expect(listTitles([saveText('')])).toEqual([]);
});

it('makes any pasted text storable', () => {
  const text = fc.string({ unit: fc.constantFrom('a', '\0', '\t', '\r', '\n', '\uD83D', '😀', ' ', '\u00AD') });

  fc.assert(
    fc.property(text, (pastedText) => v.is(eventSchema, saveText(normalizePastedText(pastedText)))),
    { seed: 1 },
  );
});

it('rejects a text with control characters, whose JSON could exceed a page of sync', () => {
  expect(v.is(eventSchema, saveText('\u0001'))).toBe(false);
});

it('splits any text into short paragraphs that lose nothing', () => {
  const text = fc.array(fc.constantFrom('sol ', 'mar. ', '😀'.repeat(200), 'a'.repeat(401), '\n'), { size: 'medium' });
  const property = fc.property(text, (parts) => {
    const paragraphs = splitParagraphs(parts.join('')).filter(
      (paragraph) => paragraph.length <= 600 && paragraph.isWellFormed(),
    );

    expect(paragraphs.join('').replace(/\s/g, '')).toBe(parts.join('').replace(/\s/g, ''));
  });

  fc.assert(property, { seed: 1 });
});
