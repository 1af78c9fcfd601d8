import { attachPronouns, getVerbForms, type PersonOrVos, type Tense, type VerbReading } from '@coach/spanish';
import { MODAL_VERBS } from '../lexicon/wordClasses';
import { findNextToken, findPreviousToken, hasPreviousToken, isFormOf } from './patterns';
import { isClauseBoundary, type Token } from './token';

export interface FiniteReading extends VerbReading {
  tense: Tense;
  person: PersonOrVos;
}

export function isFiniteReading(reading: VerbReading): reading is FiniteReading {
  return reading.person !== undefined;
}

/** Whether token has a conjugated reading, whatever its tag. */
export function canBeFinite({ entry }: Token): boolean {
  return entry.isUnanalyzedVerb || entry.verbs.some(isFiniteReading);
}

/** Whether token has no reading but that of a conjugated verb, which is known before tagging. */
export function isOnlyFinite({ entry, tag }: Token): boolean {
  const hasOtherReading = entry.isListed || (!entry.hasCoreVerb && (entry.noun ?? entry.adjective) !== undefined);
  return tag !== 'name' && !hasOtherReading && entry.verbs.some(isFiniteReading);
}

export function hasTense({ entry }: Token, tense: VerbReading['tense']): boolean {
  return entry.verbs.some((reading) => reading.tense === tense);
}

/** Returns the most likely reading of a token tagged as a conjugated verb. */
export function getFiniteReading(token: Token): FiniteReading | undefined {
  if (token.tag !== 'verb' || isPerfectParticiple(token)) return undefined;
  // Ser and ir share their preterite, and only ir is followed by "a".
  const isIr = (token.next.word === 'a' || token.next.word === 'al') && isFormOf(token, 'ir');
  return token.entry.verbs.find(
    (reading): reading is FiniteReading => isFiniteReading(reading) && (!isIr || reading.infinitive === 'ir'),
  );
}

export function isFiniteVerb(token: Token): boolean {
  return token.tag === 'verb' && canBeFinite(token) && !isPerfectParticiple(token);
}

export function isInfinitive(token: Token): boolean {
  return token.tag === 'verb' && hasTense(token, 'infinitive');
}

export function isGerund(token: Token): boolean {
  return token.tag === 'verb' && hasTense(token, 'gerund');
}

/** Whether token is the participle of a compound tense. */
export function isPerfectParticiple(token: Token): boolean {
  const { previous, word } = token;
  return (
    hasTense(token, 'pastParticiple') && word.endsWith('o') && isFormOf(previous, 'haber') && previous.word !== 'hay'
  );
}

export function isFormOfAny(token: Token, infinitives: ReadonlySet<string>): boolean {
  return token.tag === 'verb' && token.entry.verbs.some((reading) => infinitives.has(reading.infinitive));
}

/** Whether token is a form of ser that ir does not share. */
export function isUnambiguousSer(token: Token): boolean {
  return isFormOf(token, 'ser') && !isFormOf(token, 'ir') && token.word !== 'sé';
}

export function isPastTense(token: Token): boolean {
  const tense = getFiniteReading(token)?.tense;
  return tense === 'preterite' || tense === 'imperfect';
}

export function hasAttachedPronoun({ entry }: Token): boolean {
  return (entry.verbs[0]?.pronouns.length ?? 0) > 0;
}

/** Whether lo, la, le or one of their plurals leads the verb group of verb. */
export function followsThirdPersonClitic(verb: Token): boolean {
  return hasPreviousToken(verb, ({ word, tag }) => tag === 'clitic' && word.startsWith('l'), 3);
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

/** Keeps the pronouns that are attached to verb. */
export function getInfinitiveForm(verb: Token): string | undefined {
  const [reading] = verb.entry.verbs;
  return reading && attachPronouns(reading.infinitive, reading.pronouns);
}

/** Returns the conjugated verb before origin in its clause, or else the boundary of that clause. */
export function findClauseVerbBefore(origin: Token): Token {
  return findPreviousToken(origin, (token) => isFiniteVerb(token) || isClauseBoundary(token));
}

/** Returns the token before verb and the pronouns and adverbs that lead it. */
export function findBeforeVerbGroup(verb: Token): Token {
  return findPreviousToken(verb, ({ tag }) => tag !== 'clitic' && tag !== 'adverb');
}

/** Returns the first conjugated verb after origin, unless another clause begins first. */
export function findClauseVerb(origin: Token): Token | undefined {
  const token = findNextToken(
    origin,
    (candidate) =>
      candidate.tag === 'verb' ||
      candidate.tag === 'punctuation' ||
      candidate.tag === 'unknown' ||
      (candidate.tag === 'conjunction' && candidate.word !== 'y') ||
      candidate.word.startsWith('quien'),
  );
  return isFiniteVerb(token) ? token : undefined;
}

/** Returns the conjugated verb of the group that ends in verb: han sido, pueden ser, van a estar. */
export function findConjugatedVerb(verb: Token): Token | undefined {
  const { previous } = verb;
  if (isPerfectParticiple(verb)) return previous;
  if (!isInfinitive(verb)) return verb;
  if (isFormOfAny(previous, MODAL_VERBS)) return previous;
  const auxiliary = previous.word === 'a' ? 'ir' : previous.word === 'que' ? 'tener' : '';
  return isFormOf(previous.previous, auxiliary) ? previous.previous : undefined;
}
