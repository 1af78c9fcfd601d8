import {
  anyOf,
  BOUNDARY,
  canBeAdjectiveOf,
  canBeCoreVerb,
  canBeDeterminer,
  canBeVerb,
  findHeadNoun,
  findNextToken,
  findPreviousToken,
  hasNextToken,
  isAdverb,
  isAnyOf,
  isBoundary,
  isClitic,
  isConjunction,
  isDelimiter,
  isDeterminer,
  isFiniteVerb,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isListed,
  isName,
  isNoun,
  isPlainDeterminer,
  isPrecededBy,
  isPreposition,
  isPronoun,
  isSentenceInitial,
  isSubjectPronoun,
  isUnknown,
  isUnrecognized,
  isVerb,
  skipBackward,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, MARKERS, VERBS } from '../../data/wordClasses';
import { capitalize } from '../../text/orthography';
import { appendWord, replaceToken, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

/** Words in hie- and hia- begin with a consonant sound: agua y hielo. */
const INITIAL_I_SOUND = /^h?[ií](?![aeoáéó])/;
const POSSIBLE_INITIAL_I_SOUND = /^h?[iíy]/;
const INITIAL_O_SOUND = /^h?[oó]/;
const POSSIBLE_ASPIRATED_H = /^(hip|hobb)/;

/** The "h" of a name or a loanword may be pronounced. */
function hasKnownInitialSound(token: Token): boolean {
  if (isName(token))
    return token.text === capitalize(token.word) && token.word.length > 1 && !token.word.startsWith('h');
  return !isUnrecognized(token) && !POSSIBLE_ASPIRATED_H.test(token.word);
}

/** "Y" and "o" become "e" and "u" before their own sound, unless they open a sentence: padres y hijos. */
function checkEuphony(conjunction: Token): Finding | undefined {
  const { word, next: nextWord } = conjunction;
  const repeatsSound =
    word === 'y' ? INITIAL_I_SOUND.test(nextWord.word) : word === 'o' && INITIAL_O_SOUND.test(nextWord.word);
  if (!repeatsSound || !hasKnownInitialSound(nextWord) || isSentenceInitial(conjunction)) return undefined;
  const edit = replaceToken(conjunction, word === 'y' ? 'e' : 'u');
  return createFinding('euphony', edit, { nextWord, sound: word === 'y' ? 'i' : 'o' });
}

/** "E" replaces "y" only before the sound "i", unlike the Portuguese "e": pan e queso. */
function checkUnneededE(conjunction: Token): Finding | undefined {
  const { word, previous, next: nextWord } = conjunction;
  if (word !== 'e' || isAnyOf(nextWord, isUnrecognized, isUnknown) || POSSIBLE_INITIAL_I_SOUND.test(nextWord.word))
    return undefined;
  const mayNameLetter = isAnyOf(previous, canBeDeterminer, isDelimiter, isPreposition, MARKERS.beforeLetterName);
  return mayNameLetter ? undefined : createFinding('unneededE', replaceToken(conjunction, 'y'), { nextWord });
}

/** Whether the word after conjunction replaces the complement of a negated verb: no es médico pero profesor. */
function opensReplacement(conjunction: Token): boolean {
  const { previous, next } = conjunction;
  const verb = findPreviousToken(conjunction, isFiniteVerb, 5);
  if (verb.previous.word !== 'no') return false;
  const isColor = (token: Token): boolean => canBeAdjectiveOf(token, ADJECTIVES.color);
  if (verb.next === previous && isColor(previous) && isFollowedBy(conjunction, isColor, isDelimiter)) return true;
  const isParallel = verb.next.tag === next.tag && isAnyOf(next, isNoun, isDeterminer, isPreposition);
  // "Sí" and "tampoco" stand for the verb of a second clause: pero la de mi tía sí.
  const opensClause = hasNextToken(conjunction, anyOf(isVerb, canBeCoreVerb, 'sí', 'tampoco'));
  return isFormOf(verb, 'ser') && isParallel && !opensClause;
}

/** What replaces or extends a negated term takes "sino": no solo canta pero también baila. */
function checkPeroForSino(conjunction: Token): Finding | undefined {
  if (conjunction.word !== 'pero') return undefined;
  const isCorrelative =
    conjunction.next.word === 'también' && isPrecededBy(findPreviousToken(conjunction, ADVERBS.only), 'no');
  if (!isCorrelative && !opensReplacement(conjunction)) return undefined;
  const opensClause = isFiniteVerb(skipForward(conjunction, isAdverb, isClitic, isPronoun));
  return createFinding('sino', replaceToken(conjunction, opensClause ? 'sino que' : 'sino'));
}

/** A clause after "desde" or an opening "creo" needs "que". Its verb follows at once, so this holds in speech too. */
function checkQueBeforeVerb(token: Token): Finding | undefined {
  const opensOpinion = isIn(token, VERBS.ownOpinion) && isBoundary(skipBackward(token, 'yo'));
  if (token.word !== 'desde' && !opensOpinion) return undefined;
  const verb = skipForward(token, isClitic, 'no', 'yo');
  if (!isFiniteVerb(verb) || isFormOf(verb, 'hacer')) return undefined;
  return createFinding('queBeforeVerb', appendWord(token, 'que'), { verb });
}

/** An obligation takes "tener que": tengo estudiar. */
function checkQueAfterTener(verb: Token, { mode }: RuleContext): Finding | undefined {
  const infinitive = verb.next;
  if (!isInfinitive(infinitive) || isListed(infinitive) || !isFormOf(verb, 'tener') || !isFiniteVerb(verb))
    return undefined;
  // Later in a sentence, the infinitive may be the subject: ¿qué sentido tiene esperar?
  const opensSentence = isBoundary(skipBackward(verb, isAdverb, isSubjectPronoun));
  if (!opensSentence || (mode === 'speech' && isIn(verb.previous, ADVERBS.answer))) return undefined;
  return createFinding('tenerQue', appendWord(verb, 'que'), { infinitive });
}

/** A cause with no verb takes "por": no fui porque la lluvia, no fui porque de la lluvia. */
function checkPorqueBeforeNoun(conjunction: Token, { mode }: RuleContext): Finding | undefined {
  const firstToken = conjunction.word === 'porque' ? skipForward(conjunction, 'de') : BOUNDARY;
  const head = isPlainDeterminer(firstToken) ? findHeadNoun(firstToken) : undefined;
  if (mode === 'speech' || !head) return undefined;
  const phraseEnd = findNextToken(head, anyOf(isDelimiter, canBeVerb, isUnknown, isConjunction));
  if (phraseEnd.word !== '.' || phraseEnd.next.word === '.') return undefined;
  return createFinding('porForReason', replaceTokens(conjunction, firstToken.previous, 'por'));
}

export const conjunctionRules: Rule[] = [
  { check: checkEuphony, tags: ['conjunction'] },
  { check: checkUnneededE, tags: ['conjunction'] },
  { check: checkPeroForSino, tags: ['conjunction'] },
  { check: checkQueBeforeVerb, tags: ['preposition', 'verb'] },
  { check: checkQueAfterTener, tags: ['verb'] },
  { check: checkPorqueBeforeNoun, tags: ['conjunction'] },
];
