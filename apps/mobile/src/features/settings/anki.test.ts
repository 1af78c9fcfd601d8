import { parseWordList } from '@coach/lists';
import fc from 'fast-check';
import Papa from 'papaparse';
import { buildAnkiText } from './anki';

const parseNotes = (text) => Papa.parse(text, { delimiter: '\t', newline: '\n', comments: '#' }).data;
const createOwnCard = (prompt, es) => ({ id: es, added: { ownCard: { source: 'word', prompt, es } } });

it("keeps the learner's text in its field", () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'ñ', '"', '\t', '\n', '#', '<', ';') }).map((tail) => `#${tail}`);

  fc.assert(
    fc.property(text, text, (prompt, es) => {
      expect(parseNotes(buildAnkiText([createOwnCard(prompt, es)], 'en'))).toEqual([[prompt, es, 'word']]);
    }),
    { seed: 1 },
  );
});

it.each([
  ['=1+1', "'=1+1"],
  ['-1+1', "'-1+1"],
  ['-mente', '-mente'],
])('exports %s as %s', (prompt, expected) => {
  expect(parseNotes(buildAnkiText([createOwnCard(prompt, 'dos')], 'en'))).toEqual([[expected, 'dos', 'word']]);
});

it('can be imported again', () => {
  const text = buildAnkiText(
    [{ id: 'perro' }, createOwnCard('eviction', 'el desahucio'), createOwnCard('=1+1', 'dos')],
    'en',
  );

  expect(parseWordList(text)).toMatchObject({
    words: [
      { es: 'el perro', meaning: 'dog' },
      { es: 'el desahucio', meaning: 'eviction' },
      { es: 'dos', meaning: '=1+1' },
    ],
    problems: [],
  });
});
