import { PERSONS, type PersonOrVos } from '@coach/spanish';
import { parseField, readMap, readTable } from '../data/tables';
import { createParadigm, GENDERS, type Features, type GrammaticalNumber } from './inflection';

interface SubjectPronoun extends Features {
  person: PersonOrVos;
  dative: string;
}

const PRONOUN_TABLE = 'lexicon/personal-pronouns.tsv';
const PRONOUN_ROWS = readTable(PRONOUN_TABLE, ['subject', 'person', 'gender', 'stressed', 'dative', 'comitative']);

export const SUBJECT_PRONOUNS: ReadonlyMap<string, SubjectPronoun> = new Map(
  PRONOUN_ROWS.map((row): [string, SubjectPronoun] => {
    const person = parseField(row.person, [...PERSONS, 'vos'] as const);
    const gender = row.gender ? parseField(row.gender, GENDERS) : undefined;
    return [
      row.subject,
      { person, number: isPluralPerson(person) ? 'plural' : 'singular', gender, dative: row.dative },
    ];
  }),
);

export const ACCUSATIVE_PARADIGM = createParadigm('lo', 'la');
export const DATIVES_BY_PERSON = readMap(PRONOUN_TABLE, 'person', 'dative');
/** A stressed pronoun is the form that follows a preposition. */
export const STRESSED_PRONOUNS_BY_SUBJECT = readMap(PRONOUN_TABLE, 'subject', 'stressed');
export const DATIVES_BY_STRESSED_PRONOUN = readMap(PRONOUN_TABLE, 'stressed', 'dative');
export const ACCUSATIVES_BY_STRESSED_PRONOUN = readMap(PRONOUN_TABLE, 'stressed', 'accusative');

export function getDativePerson(clitic: string): PersonOrVos | undefined {
  return [...SUBJECT_PRONOUNS.values()].find(({ dative }) => dative === clitic)?.person;
}

/** Returns the forms after a preposition of "yo" or "tú", given any form of either. */
export function findSpecialForms(word: string): { stressed: string; comitative: string } | undefined {
  return PRONOUN_ROWS.find((row) => row.comitative !== '' && [row.subject, row.dative, row.stressed].includes(word));
}

export function getThirdPerson(number: GrammaticalNumber | undefined): PersonOrVos {
  return number === 'plural' ? '3p' : '3s';
}

export function isFirstPerson(person: PersonOrVos | undefined): boolean {
  return person === '1s' || person === '1p';
}

export function isThirdPerson(person: PersonOrVos | undefined): boolean {
  return person === '3s' || person === '3p';
}

export function isPluralPerson(person: PersonOrVos | undefined): boolean {
  return person?.endsWith('p') === true;
}
