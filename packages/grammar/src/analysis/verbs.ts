import { attachPronouns, getVerbForms, type PersonOrVos, type Tense } from '@coach/spanish';
import { PREPOSITIONS, PRONOUNS, VERBS } from '../data/wordClasses';
import { isAnyOf, isFormOf, isIn, matchBefore, skipBackward } from './patterns';
import {
  canBeFinite,
  canBeGerund,
  canBeInfinitive,
  canBePerfectParticiple,
  isFiniteReading,
  isOnlyFinite,
  isRare,
  type FiniteReading,
} from './readings';
import { isAdverb, isClitic, isVerb } from './tags';
import type { Token } from './token';

/** Returns the most likely reading of a token tagged as a conjugated verb. */
export function getFiniteReading(token: Token): FiniteReading | undefined {
  if (!isVerb(token) || isPerfectParticiple(token)) return undefined;
  // Ser and ir share their preterite, and only ir is followed by "a".
  const isIr = isIn(token.next, PREPOSITIONS.formsOfA) && isFormOf(token, 'ir');
  return token.entry.verbs.find(
    (reading): reading is FiniteReading => isFiniteReading(reading) && (!isIr || reading.infinitive === 'ir'),
  );
}

export function getPerson(verb: Token): PersonOrVos | undefined {
  return getFiniteReading(verb)?.person;
}

export function getTense(verb: Token): Tense | undefined {
  return getFiniteReading(verb)?.tense;
}

export function isFiniteVerb(token: Token): boolean {
  return isVerb(token) && canBeFinite(token) && !isPerfectParticiple(token);
}

/** Whether token is a conjugated form of a frequent verb, and has no other reading. */
export function isUnambiguousFiniteVerb(token: Token): boolean {
  return isFiniteVerb(token) && isOnlyFinite(token) && !isRare(token);
}

export function isInfinitive(token: Token): boolean {
  return isVerb(token) && canBeInfinitive(token);
}

export function isGerund(token: Token): boolean {
  return isVerb(token) && canBeGerund(token);
}

export function isPerfectAuxiliary(token: Token): boolean {
  return isFormOf(token, 'haber') && token.word !== 'hay';
}

/** Whether token is the participle of a compound tense. */
export function isPerfectParticiple(token: Token): boolean {
  return isPerfectAuxiliary(token.previous) && canBePerfectParticiple(token);
}

/** Whether token is a form of ser that neither ir nor saber shares. */
export function isUnambiguousSer(token: Token): boolean {
  return isFormOf(token, 'ser') && !isFormOf(token, 'ir') && token.word !== 'sé';
}

export function isSerOrEstar(token: Token): boolean {
  return isUnambiguousSer(token) || isFormOf(token, 'estar');
}

export function isPastTense(token: Token): boolean {
  const tense = getTense(token);
  return tense === 'preterite' || tense === 'imperfect';
}

export function listAttachedPronouns({ entry }: Token): string[] {
  return entry.verbs[0]?.pronouns ?? [];
}

export function hasAttachedPronoun(verb: Token): boolean {
  return listAttachedPronouns(verb).length > 0;
}

export function hasObjectPronoun(verb: Token): boolean {
  return isClitic(verb.previous) || hasAttachedPronoun(verb);
}

export function isThirdPersonClitic(token: Token): boolean {
  return isClitic(token) && isAnyOf(token, PRONOUNS.accusative, PRONOUNS.thirdPersonDative);
}

type VerbChanges = Partial<Pick<FiniteReading, 'infinitive' | 'tense' | 'person'>>;

/** Returns the form of reading with its verb, tense or person changed. */
export function reconjugateVerb(reading: FiniteReading, changes: VerbChanges): string | undefined {
  const { infinitive, tense, person } = { ...reading, ...changes };
  // The last word is the verb, since a pronominal verb is conjugated with its pronoun.
  return getVerbForms(infinitive, tense, person)[0]?.split(' ').at(-1);
}

/** Returns infinitive in the tense and person of token, or unchanged when token is itself an infinitive. */
export function substituteVerb(token: Token, infinitive: string): string | undefined {
  if (isInfinitive(token)) return infinitive;
  const reading = getFiniteReading(token);
  return reading && reconjugateVerb(reading, { infinitive });
}

/** Returns the infinitive of verb, with the pronouns that are attached to verb. */
export function getInfinitiveForm(verb: Token): string | undefined {
  const [reading] = verb.entry.verbs;
  return reading && attachPronouns(reading.infinitive, reading.pronouns);
}

/** Returns the token before verb and the pronouns and adverbs that lead it. */
export function findPreverbalToken(verb: Token): Token {
  return skipBackward(verb, isClitic, isAdverb);
}

/** Returns the conjugated verb of the group that ends in verb: han sido, pueden ser, van a estar. */
export function findConjugatedVerb(verb: Token): Token | undefined {
  if (isPerfectParticiple(verb)) return verb.previous;
  if (!isInfinitive(verb)) return verb;
  return matchBefore(verb, VERBS.modal)[0] ?? matchBefore(verb, 'ir', 'a')[0] ?? matchBefore(verb, 'tener', 'que')[0];
}
