import { REFLEXIVE_PRONOUNS } from '@coach/spanish';
import { PERSONAL_ADJECTIVES } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { isCoordinator } from './nounPhrases';
import { findNextToken, findPreviousToken, isFormOf } from './patterns';
import { getLemma, type Token } from './token';
import { findConjugatedVerb, getFiniteReading, hasAttachedPronoun, isFiniteVerb, isFormOfAny } from './verbs';

const COPULAS = createWordSet('ser estar parecer quedar resultar permanecer');
const CONTINUATION_VERBS = createWordSet('seguir continuar');
const REFLEXIVE_COPULAS = createWordSet('sentir poner volver ver hacer encontrar mantener');
/** Verbs that are often followed by the state of their subject. */
const STATE_VERBS = createWordSet(
  'vivir llegar regresar volver salir venir entrar terminar acabar seguir andar nacer sentir',
);
const MOOD_ADJECTIVES = createWordSet(
  'feliz triste cansado agotado mareado asustado entusiasmado satisfecho tranquilo borracho herido mojado cómodo',
);

function isCopula(verb: Token): boolean {
  // With an object, seguir means "to follow".
  if (isFormOfAny(verb, CONTINUATION_VERBS)) return isFiniteVerb(verb) && verb.previous.tag !== 'clitic';
  if (isFormOfAny(verb, COPULAS) || /^sentir(me|te|se|nos)$/.test(verb.word)) return true;
  const conjugatedVerb = isFormOfAny(verb, REFLEXIVE_COPULAS) ? findConjugatedVerb(verb) : undefined;
  const person = conjugatedVerb && getFiniteReading(conjugatedVerb)?.person;
  return person !== undefined && conjugatedVerb?.previous.word === REFLEXIVE_PRONOUNS[person];
}

export function isInsidePredicate(token: Token): boolean {
  const isSeparator = token.word === ',' || isCoordinator(token);
  const followsAdjective = token.previous.tag === 'adjective' || (token.previous.word === ',' && token.word !== ',');
  return (
    token.tag === 'adverb' || token.tag === 'adjective' || token.word === 'ni' || (isSeparator && followsAdjective)
  );
}

/** llegó cansada, viven felices. With an object, the adjective may describe that instead: la sentí triste. */
function isStateOfSubject(adjective: Token, verb: Token): boolean {
  const lemma = getLemma(adjective);
  if (!(PERSONAL_ADJECTIVES.has(lemma) || MOOD_ADJECTIVES.has(lemma)) || !isFormOfAny(verb, STATE_VERBS)) return false;
  const hasPronoun = (findConjugatedVerb(verb) ?? verb).previous.tag === 'clitic' || hasAttachedPronoun(verb);
  return (
    !hasPronoun &&
    !adjective.next.entry.determiner &&
    adjective.next.word !== 'o' &&
    !(isFormOf(verb, 'sentir') && adjective.next.word === 'a')
  );
}

/** Returns the verb that links adjective to a subject. */
export function findCopula(adjective: Token): Token | undefined {
  const verb = findPreviousToken(adjective, (token) => !isInsidePredicate(token));
  return isCopula(verb) || isStateOfSubject(adjective, verb) ? verb : undefined;
}

export function findAfterPredicate(copula: Token): Token {
  return findNextToken(copula, (token) => !isInsidePredicate(token));
}
