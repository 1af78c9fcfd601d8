import { getFeminine, getPlural } from '@coach/spanish';

export type Gender = 'masculine' | 'feminine';
export type GrammaticalNumber = 'singular' | 'plural';

/** An undefined feature agrees with either value. */
export interface Features {
  gender?: Gender;
  number?: GrammaticalNumber;
}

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

export function differsInGender(first: Features, second: Features): boolean {
  return first.gender !== undefined && second.gender !== undefined && first.gender !== second.gender;
}

export function differsInNumber(first: Features, second: Features): boolean {
  return first.number !== undefined && second.number !== undefined && first.number !== second.number;
}

export function agreesWith(first: Features, second: Features): boolean {
  return !differsInGender(first, second) && !differsInNumber(first, second);
}
