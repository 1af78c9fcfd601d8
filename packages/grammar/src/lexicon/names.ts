import { parseField, readTable } from '../data/tables';
import { GENDERS, type Gender } from './inflection';

const GENDERS_BY_NAME = new Map(
  readTable('lexicon/given-names.tsv', ['name', 'gender']).map(({ name, gender }) => [
    name,
    parseField(gender, GENDERS),
  ]),
);

/** Returns undefined for a word that is not a common given name. word is in lower case. */
export function getGivenNameGender(word: string): Gender | undefined {
  return GENDERS_BY_NAME.get(word);
}
