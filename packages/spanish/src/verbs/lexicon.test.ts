import { describe, expect, it } from 'vitest';
import { getDictionaryForm, getVerb, isDrillable, listEntries, listVerbs, USAGE_TAGS } from './lexicon';
import { VERB_MODELS } from './models';
import verbRows from './verbs.json';

describe('verbs.json', () => {
  it('has at least 3,000 verbs', () => {
    expect(listVerbs().length).toBeGreaterThanOrEqual(3000);
  });

  it('lists each infinitive once', () => {
    expect(listVerbs().filter((verb) => getVerb(verb.infinitive) !== verb)).toEqual([]);
  });

  it('uses only known tags', () => {
    const tags = new Set(verbRows.flatMap((row) => row[1]?.split(' ') ?? []));

    expect(tags).toEqual(new Set([...Object.keys(VERB_MODELS), ...USAGE_TAGS]));
  });

  it('gives each verb only models that fit its stem', () => {
    const mismatchedEntries = listEntries().filter(({ verb, models }) => {
      const stem = verb.infinitive.slice(0, -2);
      return models.some((model) => !stem.endsWith(model.root ?? '') || !stem.includes(model.stemChange?.from ?? ''));
    });

    expect(mismatchedEntries).toEqual([]);
  });

  it('gives a model to every verb whose ending implies one', () => {
    const irregularEndingPattern = /([aeiou]c[ei]r|[^gq]uir|[^cg]uar|tener|poner|venir|traer|olver|scribir|ferir|ír)$/;
    const regularVerbs = listVerbs().filter(
      (verb) => irregularEndingPattern.test(verb.infinitive) && !verb.isIrregular,
    );

    expect(regularVerbs.map((verb) => verb.infinitive)).toEqual(['mecer']);
  });
});

describe('getVerb', () => {
  it('resolves a reflexive infinitive to its verb', () => {
    expect(getVerb('quejarse')).toMatchObject({ infinitive: 'quejar', isPronominal: true });
  });
});

describe('getDictionaryForm', () => {
  it('adds se to pronominal verbs only', () => {
    expect(listVerbs().map(getDictionaryForm)).toEqual(expect.arrayContaining(['quejarse', 'hablar']));
  });
});

describe('isDrillable', () => {
  it.each([
    ['hablar', true],
    ['joder', false],
    ['suicidar', false],
    ['llover', false],
    ['soler', false],
    ['perar', false],
  ])('for %s is %s', (infinitive, expected) => {
    expect(
      listVerbs()
        .filter((verb) => verb.infinitive === infinitive)
        .map(isDrillable),
    ).toEqual([expected]);
  });
});
