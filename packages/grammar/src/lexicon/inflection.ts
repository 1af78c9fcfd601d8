import { getFeminine, getPlural } from '@coach/spanish';

export const GENDERS = ['masculine', 'feminine'] as const;
export type Gender = (typeof GENDERS)[number];
export type GrammaticalNumber = 'singular' | 'plural';

/** An undefined feature agrees with either value. */
export interface Features {
  gender?: Gender;
  number?: GrammaticalNumber;
}

/** The features that agree with a clause, an infinitive or a neuter pronoun. */
export const MASCULINE_SINGULAR: Features = { gender: 'masculine', number: 'singular' };

export type Paradigm = readonly [masculine: string, feminine: string, masculinePlural: string, femininePlural: string];

/** One form of a noun, an adjective or a determiner. */
export interface Nominal extends Features {
  lemma: string;
  paradigm: Paradigm;
}

export function createParadigm(masculine: string, feminine: string = getFeminine(masculine)): Paradigm {
  return [masculine, feminine, getPlural(masculine), getPlural(feminine)];
}

/** Derives the features of form from the cells of paradigm that it fills. */
export function createNominal(form: string, paradigm: Paradigm): Nominal {
  const [masculine, feminine, masculinePlural, femininePlural] = paradigm;
  const isMasculine = form === masculine || form === masculinePlural;
  const isFeminine = form === feminine || form === femininePlural;
  const isSingular = form === masculine || form === feminine;
  const isPlural = form === masculinePlural || form === femininePlural;
  const gender = isMasculine ? 'masculine' : 'feminine';
  const number = isSingular ? 'singular' : 'plural';
  return {
    lemma: masculine,
    paradigm,
    gender: isMasculine === isFeminine ? undefined : gender,
    number: isSingular === isPlural ? undefined : number,
  };
}

/** Returns the form of nominal with the given features, keeping its own where they are undefined. */
export function inflectNominal(
  nominal: Nominal,
  { gender = nominal.gender, number = nominal.number }: Features,
): string {
  const [masculine, feminine, masculinePlural, femininePlural] = nominal.paradigm;
  if (number === 'plural') return gender === 'feminine' ? femininePlural : masculinePlural;
  return gender === 'feminine' ? feminine : masculine;
}

export function inflectsForGender({ paradigm: [masculine, feminine] }: Nominal): boolean {
  return masculine !== feminine;
}

export function differsInGender(left: Features, right: Features): boolean {
  return left.gender !== undefined && right.gender !== undefined && left.gender !== right.gender;
}

export function differsInNumber(left: Features, right: Features): boolean {
  return left.number !== undefined && right.number !== undefined && left.number !== right.number;
}

export function agreesWith(left: Features, right: Features): boolean {
  return !differsInGender(left, right) && !differsInNumber(left, right);
}
