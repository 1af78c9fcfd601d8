import { POSSESSIVES } from '../lexicon/functionWords';
import { TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { findPhraseEndingAt, findPreposition, listPhraseChain, type NounPhrase } from './nounPhrases';
import { findPreviousToken, hasPreviousToken, isFormOf } from './patterns';
import { getLemma, isDelimiter, skipAdverbsBefore, type Token } from './token';
import { findClauseVerbBefore, getFiniteReading, isFiniteVerb, isFormOfAny } from './verbs';

const SUBORDINATORS = createWordSet('que porque cuando si aunque mientras donde pero pues');
const COMPARATIVES = createWordSet('más menos mejor peor mayor menor igual mismo misma mayores menores antes después');
/** Another subject may follow these with no conjunction: hace un mes Ana y Luis llegaron. */
const CLAUSE_OPENING_VERBS = createWordSet('hacer decir creer pensar saber parecer esperar rogar');

export function isComparativeQue(token: Token): boolean {
  if (token.word !== 'que') return false;
  if (token.previous.word === 'yo') return true;
  const anchor = findPreviousToken(token, (other) => COMPARATIVES.has(other.word) || other.tag === 'verb', 5);
  return COMPARATIVES.has(anchor.word);
}

function opensClause(token: Token): boolean {
  // Learners leave out que after these: creo la casa es vieja.
  const lacksQue = /^(creo|pienso)$/.test(token.word) && token.tag === 'verb';
  return isDelimiter(token) || lacksQue || (SUBORDINATORS.has(token.word) && !isComparativeQue(token));
}

/** Whether the words before conjunction all belong to a main verb, so that a verb after it opens another clause. */
export function followsMainClause(conjunction: Token): boolean {
  const verb = findClauseVerbBefore(conjunction.previous.word === ',' ? conjunction.previous : conjunction);
  return (
    isFiniteVerb(verb) &&
    !isFormOfAny(verb, CLAUSE_OPENING_VERBS) &&
    !hasPreviousToken(verb, ({ word, tag }) => tag === 'conjunction' || word.startsWith('quien'))
  );
}

/** Whether only adverbs or an introductory phrase (en verano, cada día) separate first from the start of a clause. */
export function startsClause(first: Token): boolean {
  const before = skipAdverbsBefore(first);
  if (opensClause(before)) return true;
  // y por eso, y por dentro
  const por = before.word === 'eso' ? before.previous : before;
  if (por.word === 'por' && por.next !== first && por.previous.word === 'y') return true;

  const nearest = findPhraseEndingAt(before);
  const introduction = nearest && listPhraseChain(nearest).at(-1);
  if (!introduction || first.tag === 'noun' || first.tag === 'name') return false;
  const preposition = findPreposition(introduction);
  const isAdverbial = preposition !== undefined || TIME_NOUNS.has(getLemma(introduction.head));
  const opener = skipAdverbsBefore(preposition ?? introduction.first);
  return isAdverbial && (opensClause(opener) || (opener.word === 'y' && followsMainClause(opener)));
}

/** Whether the phrase follows a complete clause with nothing between them: tengo quince años mi casa es grande. */
export function startsRunOnClause({ first, head }: NounPhrase, verb: Token): boolean {
  const isDefinite = POSSESSIVES.has(first.word) || /^(el|l[ao]s?)$/.test(first.word);
  const complementEnd =
    isDefinite && head.tag === 'noun' && isFiniteVerb(verb) ? findPhraseEndingAt(first.previous) : undefined;
  const complement = complementEnd && listPhraseChain(complementEnd).at(-1);
  if (!complement || findPreposition(complement) || complement.head.tag !== 'noun') return false;
  // After a verb in the third person, the phrase may be its subject.
  const person = getFiniteReading(complement.first.previous)?.person;
  const isObject = !TIME_NOUNS.has(getLemma(complement.head)) || isFormOf(complement.first.previous, 'tener');
  return (person === '1s' || person === '1p') && isObject && followsMainClause(first);
}
