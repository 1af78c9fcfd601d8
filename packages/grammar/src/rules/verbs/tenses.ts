import type { Tense } from '@coach/spanish';
import {
  anyOf,
  canBeParticiple,
  findNextClauseVerb,
  findNextToken,
  findPreviousToken,
  findVerbAfterAdverbial,
  getFiniteReading,
  getTense,
  hasNextToken,
  hasTense,
  isAdjective,
  isAnyOf,
  isBoundary,
  isClauseBoundary,
  isConjunction,
  isDeterminer,
  isFiniteReading,
  isFirstToken,
  isFollowedBy,
  isFormOf,
  isIn,
  isNoun,
  isPastTense,
  isPerfectAuxiliary,
  isPrecededBy,
  isPreposition,
  isSentenceEnd,
  isSubjectPronoun,
  isVerb,
  matchPhrase,
  reconjugateVerb,
  skipBackward,
  skipForward,
  type Token,
} from '../../analysis';
import { ADVERBS, DETERMINERS, NOUNS, PHRASES, PREPOSITIONS, VERBS } from '../../data/wordClasses';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** A time phrase modifies no verb beyond a clause boundary or another time adverb. */
function endsTimeScope(token: Token): boolean {
  return isAnyOf(token, isVerb, isClauseBoundary, 'hoy', 'ahora');
}

/** Returns the verb that a time phrase at the start or the end of a clause modifies. */
function findModifiedVerb(firstToken: Token, lastToken: Token): Token | undefined {
  if (isAnyOf(firstToken.previous, isBoundary, 'pero')) {
    return findNextToken(lastToken.next.word === ',' ? lastToken.next : lastToken, endsTimeScope, 7);
  }
  if (!isSentenceEnd(lastToken.next) || isAnyOf(firstToken.previous, isPreposition, isConjunction, isDeterminer))
    return undefined;
  // The phrase may date a participle: tengo el libro comprado ayer.
  if (isPrecededBy(firstToken, isNoun, (token) => isAdjective(token) && canBeParticiple(token))) return undefined;
  const verb = findPreviousToken(firstToken, anyOf(endsTimeScope, PREPOSITIONS.formsOfDe), 6);
  return isIn(verb, VERBS.timeObjectTaking) ? undefined : verb;
}

/** Offers verb in each of tenses, the likeliest first. */
function requireTense(verb: Token, tenses: Tense[], phrase: string): Finding | undefined {
  const reading = getFiniteReading(verb);
  if (!reading || isPerfectAuxiliary(verb)) return undefined;
  const [form, ...alternatives] = tenses.flatMap((tense) => reconjugateVerb(reading, { tense }) ?? []);
  return createFinding(tenses.includes('future') ? 'futureTime' : 'pastTime', replaceToken(verb, form, alternatives), {
    phrase,
  });
}

/** An intention to go takes the imperfect (iba a ir), and a state either past tense. */
function listPastTenses(verb: Token): Tense[] {
  if (isFormOf(verb, 'ir') && isFollowedBy(verb, 'a', 'ir')) return ['imperfect'];
  return isAnyOf(verb, 'estar', 'haber', 'tener') ? ['preterite', 'imperfect'] : ['preterite'];
}

/** A past time phrase takes a past tense: ayer voy al cine. */
function checkPastTimePhrase(token: Token): Finding | undefined {
  const phrase = matchPhrase(token, PHRASES.pastTime);
  const verb = phrase && findModifiedVerb(token, phrase.lastToken);
  if (!phrase || !verb || hasTense(verb, 'preterite') || verb.next.word === 'haber') return undefined;
  // The phrase may date a later verb: ayer creo que llovió.
  if (isIn(verb, VERBS.framing) && hasNextToken(verb, isPastTense)) return undefined;
  const tense = getTense(verb);
  return tense === 'present' || tense === 'future' ? requireTense(verb, listPastTenses(verb), phrase.text) : undefined;
}

/** A future time phrase takes no preterite: mañana fui al cine. */
function checkFutureTimePhrase(token: Token): Finding | undefined {
  const phrase = matchPhrase(token, PHRASES.futureTime);
  const verb = phrase && findModifiedVerb(token, phrase.lastToken);
  if (!phrase || !verb || getTense(verb) !== 'preterite' || hasTense(verb, 'present')) return undefined;
  return isIn(verb, VERBS.planning) ? undefined : requireTense(verb, ['future'], phrase.text);
}

/** A clause set in a past age of life takes the imperfect: Cuando era niño, juego mucho. */
function checkPresentAfterPastPeriod(conjunction: Token): Finding | undefined {
  const copula =
    conjunction.word === 'cuando' && isFirstToken(conjunction) ? findNextClauseVerb(conjunction) : undefined;
  if (!copula || !isFormOf(copula, 'ser') || !hasTense(copula, 'imperfect')) return undefined;
  const age = findNextToken(copula, NOUNS.youth, 3);
  const verb = findVerbAfterAdverbial(age);
  // The conditional is a calque of the habitual "would".
  if (!verb || !(getTense(verb) === 'present' || getTense(verb) === 'conditional') || hasTense(verb, 'preterite'))
    return undefined;
  // The present may comment on the memory: cuando era niño, recuerdo que…
  if (isIn(verb, VERBS.framing) || hasNextToken(verb, isPastTense)) return undefined;
  return requireTense(verb, ['imperfect'], `cuando ${copula.word} ${age.word}`);
}

/** An age of life is the background of a story, and takes the imperfect: cuando fui niño. */
function checkPreteriteOfPastPeriod(copula: Token): Finding | undefined {
  const reading = copula.entry.verbs
    .filter(isFiniteReading)
    .find(({ infinitive, tense }) => infinitive === 'ser' && tense === 'preterite');
  if (!reading || skipBackward(copula, isSubjectPronoun).word !== 'cuando') return undefined;
  const age = skipForward(copula, ADVERBS.degree, DETERMINERS.indefiniteSingular);
  const edit = replaceToken(copula, reconjugateVerb(reading, { tense: 'imperfect' }));
  return isIn(age, NOUNS.youth) && !isAnyOf(age.next, 'a', 'al', 'de') ? createFinding('pastPeriod', edit) : undefined;
}

export const tenseRules: Rule[] = [
  { check: checkPastTimePhrase, tags: ['adverb', 'determiner'] },
  { check: checkFutureTimePhrase, tags: ['adverb', 'determiner', 'noun', 'adjective'] },
  { check: checkPresentAfterPastPeriod, tags: ['conjunction'] },
  { check: checkPreteriteOfPastPeriod, tags: ['verb'] },
];
