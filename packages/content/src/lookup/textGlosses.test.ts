import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findWordSpans } from '../glosses';
import { findTextGlosses } from './textGlosses';

/** Glosses the word that markedText has in square brackets. */
function glossMarkedWord(markedText) {
  const span = { start: markedText.indexOf('['), end: markedText.indexOf(']') - 1 };
  return findTextGlosses(markedText.replace(/[[\]]/g, ''), span);
}

it.each([
  ['Sin [embargo], no vino.', 'sin embargo'],
  ['[Sin] embargo, no vino.', 'sin embargo'],
  ['Se dio [cuenta] de todo.', 'darse cuenta'],
  ['Te [echo] mucho de menos.', 'echar de menos'],
  ['Salió a [pesar] del frío.', 'a pesar de'],
  ['Trabaja los [fines] de semana.', 'fin de semana'],
])('glosses "%s" as the phrase %s', (markedText, expected) => {
  expect(glossMarkedWord(markedText).glosses[0].entry.es).toBe(expected);
});

it('selects the whole phrase', () => {
  expect(glossMarkedWord('Y, sin [embargo], vino.').span).toEqual({ start: 3, end: 14 });
});

it('reads no phrase across punctuation', () => {
  expect(glossMarkedWord('Con o sin. [Embargo] total.').glosses[0].entry.es).toBe('embargo');
});

it.each([
  ['Me gusta el [vino].', 'vino', 'noun'],
  ['Bebe [vino].', 'vino', 'noun'],
  ['Quiero más [vino].', 'vino', 'noun'],
  ['Ayer [vino] tarde.', 'venir', 'verb'],
  ['Mi madre [vino] ayer.', 'venir', 'verb'],
  ['Pide la [cuenta].', 'cuenta', 'noun'],
  ['Me la [cuenta].', 'contar', 'verb'],
  ['Lo ha [hecho].', 'hacer', 'verb'],
  ['Es el jefe del [estado].', 'estado', 'noun'],
  ['Abre el [sobre].', 'sobre', 'noun'],
  ['Un cordial [saludo].', 'saludo', 'noun'],
  ['Vienen los [dos].', 'dos', 'number'],
  ['Ana [fue] al cine.', 'ir', 'verb'],
  ['Ana se [fue] al cine.', 'irse', 'verb'],
  ['Ana [fue] médica.', 'ser', 'verb'],
  ['Yo [como] pan.', 'comer', 'verb'],
  ['Se [despide] de Ana.', 'despedirse', 'verb'],
  ['Te [llamo] luego.', 'llamar', 'verb'],
  ['Vive en [Chile].', 'Chile', 'name'],
  ['[París] es grande.', 'París', 'name'],
  ['Mucho gusto, [Lucía].', 'Lucía', 'name'],
  ['El sol [lucía].', 'lucir', 'verb'],
])('reads "%s" as %s, a %s', (markedText, es, partOfSpeech) => {
  expect(glossMarkedWord(markedText).glosses[0].entry).toMatchObject({ es, partOfSpeech });
});

it('always selects a span that holds the word', () => {
  const token = fc.constantFrom('sin', 'embargo', 'se', 'dio', 'cuenta', 'de', 'la', '😀', ',', 'cafe\u0301', '\n');
  const property = fc.property(fc.array(token), fc.nat(), (tokens, index) => {
    const text = [...tokens, 'vino'].join(' ');
    const wordSpans = findWordSpans(text);
    const wordSpan = wordSpans[index % wordSpans.length];

    const { span } = findTextGlosses(text, wordSpan);

    return span.start <= wordSpan.start && wordSpan.end <= span.end;
  });

  fc.assert(property, { seed: 1 });
});
