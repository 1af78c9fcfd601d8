import { describe, expect, it } from 'vitest';
import reasonEntries from '../../data/reasons.json';
import { parseField, readMap, readTable } from './tables';

function listPlaceholders(text) {
  return new Set(text.match(/\{\w+\}/g));
}

describe('tables', () => {
  it('rejects a column that the file lacks', () => {
    expect(() => readTable('tables/contractions.tsv', ['article'])).toThrow('must have a column "article"');
  });

  it('omits the rows with an empty value from a map', () => {
    const comitatives = readMap('lexicon/personal-pronouns.tsv', 'subject', 'comitative');

    expect(Object.fromEntries(comitatives)).toEqual({ yo: 'conmigo', tú: 'contigo' });
  });

  it('rejects a field outside its allowed values', () => {
    expect(() => parseField('neuter', ['masculine', 'feminine'])).toThrow('received "neuter"');
  });
});

describe('reasons', () => {
  it.each(Object.entries(reasonEntries))('gives %s the same placeholders in every language', (_, { en, es, pt }) => {
    expect([es, pt].map(listPlaceholders)).toEqual([listPlaceholders(en), listPlaceholders(en)]);
  });
});
