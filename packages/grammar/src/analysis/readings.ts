import type { PersonOrVos, Tense, VerbReading } from '@coach/spanish';
import { ADJECTIVES, WordClass } from '../data/wordClasses';
import { getGivenNameGender } from '../lexicon/names';
import { isThirdPerson, SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { isName } from './tags';
import type { Token, TokenPredicate } from './token';

// Predicates on the lexicon entry of a token. They ignore its tag, and so also hold before tagging.

export const canBeAdjective: TokenPredicate = ({ entry }) => entry.adjective !== undefined;
export const canBeAdverb: TokenPredicate = ({ entry }) => entry.partOfSpeech === 'adverb';
export const canBeClitic: TokenPredicate = ({ entry }) => entry.partOfSpeech === 'clitic';
export const canBeConjunction: TokenPredicate = ({ entry }) => entry.partOfSpeech === 'conjunction';
export const canBeDeterminer: TokenPredicate = ({ entry }) => entry.determiner !== undefined;
export const canBeNoun: TokenPredicate = ({ entry }) => entry.noun !== undefined;
export const canBeNumeral: TokenPredicate = ({ entry, kind }) => entry.partOfSpeech === 'numeral' || kind === 'number';
export const canBePersonNoun: TokenPredicate = ({ entry }) => entry.noun?.isPerson === true;
export const canBePreposition: TokenPredicate = ({ entry }) => entry.partOfSpeech === 'preposition';
export const canBeSingularNoun: TokenPredicate = ({ entry }) => entry.noun?.number === 'singular';
export const isInvariable: TokenPredicate = ({ entry }) => entry.partOfSpeech !== undefined;
export const isDerivedAdverb: TokenPredicate = ({ word }) => word.endsWith('mente');
export const isSubjectPronoun: TokenPredicate = ({ word }) => SUBJECT_PRONOUNS.has(word);
export const isGivenName: TokenPredicate = ({ word }) => getGivenNameGender(word) !== undefined;

/** Whether data/lexicon lists the word. The readings of any other word are guesses. */
export const isListed: TokenPredicate = ({ entry }) => entry.isListed;
export const hasKnownFeatures: TokenPredicate = ({ entry }) => entry.hasKnownFeatures;
export const isListedNoun: TokenPredicate = (token) => isListed(token) && canBeNoun(token);
export const isRare: TokenPredicate = ({ entry }) => entry.frequency === 'rare';
export const isUnrecognized: TokenPredicate = ({ entry }) => entry.frequency === 'unknown';

export const canBeVerb: TokenPredicate = ({ entry }) => entry.verbs.length > 0;
export const canBeCoreVerb: TokenPredicate = ({ entry }) => entry.hasCoreVerb;
export const canBeGerund: TokenPredicate = (token) => hasTense(token, 'gerund');
export const canBeInfinitive: TokenPredicate = (token) => hasTense(token, 'infinitive');
export const canBeParticiple: TokenPredicate = (token) => hasTense(token, 'pastParticiple');
/** The participle of a compound tense is always the masculine singular. */
export const canBePerfectParticiple: TokenPredicate = (token) => canBeParticiple(token) && token.word.endsWith('o');
export const canBeSubjunctive: TokenPredicate = ({ entry }) => entry.verbs.some(isSubjunctiveReading);
export const isLikelySubjunctive: TokenPredicate = ({ entry: { verbs } }) =>
  verbs[0] !== undefined && isSubjunctiveReading(verbs[0]);
export const canBeThirdPerson: TokenPredicate = ({ entry }) => entry.verbs.some(({ person }) => isThirdPerson(person));
export const canBeFinite: TokenPredicate = ({ entry }) => entry.isUnanalyzedVerb || entry.verbs.some(isFiniteReading);

export interface FiniteReading extends VerbReading {
  tense: Tense;
  person: PersonOrVos;
}

export function isFiniteReading(reading: VerbReading): reading is FiniteReading {
  return reading.person !== undefined;
}

export function isSubjunctiveReading({ tense }: Pick<VerbReading, 'tense'>): boolean {
  return tense.endsWith('Subjunctive');
}

/** Whether the form can give a command, as the imperative and the present subjunctive do. */
export function isCommandReading({ tense }: Pick<VerbReading, 'tense'>): boolean {
  return tense === 'presentSubjunctive' || tense.startsWith('imperative');
}

export function hasTense({ entry }: Token, tense: VerbReading['tense']): boolean {
  return entry.verbs.some((reading) => reading.tense === tense);
}

export function hasPerson({ entry }: Token, person: PersonOrVos): boolean {
  return entry.verbs.some((reading) => reading.person === person);
}

export function hasIndicativePerson({ entry }: Token, person: PersonOrVos): boolean {
  return entry.verbs.some((reading) => reading.person === person && !isCommandReading(reading));
}

/** Whether token is a form of the adjective or determiner whose masculine singular is lemma. */
export function isInflectionOf({ entry }: Token, lemma: string): boolean {
  return entry.adjective?.lemma === lemma || entry.determiner?.lemma === lemma;
}

/** Whether token has a reading as one of adjectives, which holds lemmas. */
export function canBeAdjectiveOf({ entry }: Token, adjectives: WordClass): boolean {
  return entry.adjective !== undefined && adjectives.has(entry.adjective.lemma);
}

export function canBeNationality(token: Token): boolean {
  return canBeAdjectiveOf(token, ADJECTIVES.nationality) || canBeAdjectiveOf(token, ADJECTIVES.language);
}

/** Whether token has no reading but that of a conjugated verb. */
export function isOnlyFinite(token: Token): boolean {
  const hasOtherReading = isListed(token) || (!canBeCoreVerb(token) && (canBeNoun(token) || canBeAdjective(token)));
  return !isName(token) && !hasOtherReading && token.entry.verbs.some(isFiniteReading);
}

export function canBeNominal(token: Token): boolean {
  return !isName(token) && !canBeDeterminer(token) && (canBeNoun(token) || canBeAdjective(token));
}

export function isLikelyNoun(token: Token): boolean {
  const isReliable = isListed(token) || (!canBeAdjective(token) && !canBeFinite(token));
  return canBeNominal(token) && canBeNoun(token) && !isInvariable(token) && isReliable;
}
