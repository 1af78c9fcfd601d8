import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ENTRY_TAGS, findEntries, listEntries, listEntryLines, PARTS_OF_SPEECH } from './entries';
import { removeVulgarSenses } from './senses';

const lines = listEntryLines();
const entries = listEntries();

describe('entries.json', () => {
  it('is sorted and has no repeated line', () => {
    expect(lines.filter((line, index) => index > 0 && line <= lines[index - 1])).toEqual([]);
  });

  it('has five fields a line, of which only the tags may be empty', () => {
    expect(lines.filter((line) => !/^[^|]+\|[^|]+\|[^|]*\|[^|]+\|[^|]+$/.test(line))).toEqual([]);
  });

  it('uses only known parts of speech', () => {
    expect(new Set(entries.map(({ partOfSpeech }) => partOfSpeech))).toEqual(new Set(PARTS_OF_SPEECH));
  });

  it('uses only known tags', () => {
    expect(new Set(entries.flatMap(({ tags }) => tags))).toEqual(new Set(ENTRY_TAGS));
  });

  it('gives a gender to every noun and to nothing else', () => {
    expect(entries.filter(({ partOfSpeech, gender }) => (partOfSpeech === 'noun') !== Boolean(gender))).toEqual([]);
  });

  it('labels a vulgar sense in both languages', () => {
    expect(entries.filter(({ en, pt }) => /(vulgar|offensive)\)/.test(en) !== /(vulgar|ofensivo)\)/.test(pt))).toEqual(
      [],
    );
  });
});

describe('findEntries', () => {
  it('finds any entry by its headword', () => {
    const property = fc.property(fc.nat(entries.length - 1), (index) => {
      expect(findEntries(entries[index].es)).toContainEqual(entries[index]);
    });

    fc.assert(property, { seed: 1, examples: [[0], [entries.length - 1]] });
  });

  it.each(['', 'perr', 'perro|noun'])('finds nothing for "%s"', (headword) => {
    expect(findEntries(headword)).toEqual([]);
  });

  it.each([
    ['desahucio', 'el'],
    ['mezquita', 'la'],
    ['águila', 'el'],
    ['afueras', 'las'],
    ['accionista', 'el/la'],
    ['capital', undefined],
  ])('gives %s the article %s', (headword, article) => {
    expect(findEntries(headword)).toMatchObject([{ article }]);
  });
});

describe('removeVulgarSenses', () => {
  it('keeps the other senses', () => {
    expect(findEntries('huevo').map(removeVulgarSenses)).toMatchObject([{ en: 'egg', pt: 'ovo' }]);
  });

  it('drops an entry that has no other sense', () => {
    expect(findEntries('mierda').map(removeVulgarSenses)).toEqual([undefined]);
  });
});
