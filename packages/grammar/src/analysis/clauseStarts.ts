import { ADVERBS, CONJUNCTIONS, DETERMINERS, MARKERS, NOUNS, PRONOUNS, VERBS } from '../data/wordClasses';
import { isFirstPerson } from '../lexicon/pronouns';
import { isDelimiter, isFirstToken } from './boundaries';
import { findPreviousClauseVerb } from './clauses';
import { findOutermostPhrase, findPreposition, type NounPhrase } from './nounPhrases';
import {
  anyOf,
  findPreviousToken,
  hasPreviousToken,
  isAnyOf,
  isFormOf,
  isIn,
  isPrecededBy,
  skipBackward,
} from './patterns';
import { isAdverb, isConjunction, isName, isNoun, isVerb } from './tags';
import type { Token } from './token';
import { getPerson, isFiniteVerb } from './verbs';

export function isComparativeQue(token: Token): boolean {
  if (token.word !== 'que') return false;
  const isComparison = anyOf(MARKERS.comparative, MARKERS.equality);
  return token.previous.word === 'yo' || isComparison(findPreviousToken(token, anyOf(isComparison, isVerb), 5));
}

function opensClause(token: Token): boolean {
  const impliesQue = isVerb(token) && isIn(token, VERBS.ownOpinion);
  return isDelimiter(token) || impliesQue || (isIn(token, CONJUNCTIONS.clausal) && !isComparativeQue(token));
}

/** Whether the words before conjunction all belong to a main verb, so that a verb after it opens another clause. */
export function followsMainClause(conjunction: Token): boolean {
  const verb = findPreviousClauseVerb(conjunction.previous.word === ',' ? conjunction.previous : conjunction);
  const mayBeSubordinate = hasPreviousToken(verb, anyOf(isConjunction, PRONOUNS.personalRelative));
  return isFiniteVerb(verb) && !isIn(verb, VERBS.bareClauseTaking) && !mayBeSubordinate;
}

/** Whether the adverbial that opens at firstToken begins a clause. */
function opensWithAdverbial(firstToken: Token): boolean {
  const opener = skipBackward(firstToken, isAdverb);
  return opensClause(opener) || (opener.word === 'y' && (isFirstToken(opener) || followsMainClause(opener)));
}

/** Whether only adverbs or an opening adverbial (en verano, y por eso) separate token from the start of a clause. */
export function startsClause(token: Token): boolean {
  const adverbialEnd = skipBackward(token, isAdverb);
  const followsPorEso = isPrecededBy(adverbialEnd.next, 'y', 'por', 'eso');
  const followsPorAndAdverb = isAdverb(token.previous) && isPrecededBy(adverbialEnd.next, 'y', 'por');
  if (opensClause(adverbialEnd) || followsPorEso || followsPorAndAdverb) return true;
  if (isNoun(token) || isName(token)) return false;
  if (isIn(token.previous, ADVERBS.sentential) && opensWithAdverbial(token)) return true;

  const adverbial = findOutermostPhrase(adverbialEnd);
  const preposition = adverbial && findPreposition(adverbial);
  if (!adverbial || !(preposition || isIn(adverbial.head, NOUNS.time))) return false;
  return opensWithAdverbial(preposition ?? adverbial.firstToken);
}

/** Whether the phrase follows a complete clause with nothing between them: tengo quince años mi casa es grande. */
export function startsRunOnClause({ firstToken, head }: NounPhrase, verb: Token): boolean {
  if (!isAnyOf(firstToken, DETERMINERS.possessive, DETERMINERS.definite) || !isNoun(head) || !isFiniteVerb(verb))
    return false;
  const complement = findOutermostPhrase(firstToken.previous);
  if (!complement || findPreposition(complement) || !isNoun(complement.head)) return false;

  // After a verb in the third person, the phrase may be its subject.
  const earlierVerb = complement.firstToken.previous;
  const isObject = !isIn(complement.head, NOUNS.time) || isFormOf(earlierVerb, 'tener');
  return isFirstPerson(getPerson(earlierVerb)) && isObject && followsMainClause(firstToken);
}
