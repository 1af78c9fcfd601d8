import { ADVERBS, CONJUNCTIONS, NOUNS, PRONOUNS } from '../data/wordClasses';
import { agreesWith } from '../lexicon/inflection';
import { SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { isDelimiter } from './boundaries';
import { followsClauseVerb } from './clauses';
import { getPhraseFeatures } from './nounFeatures';
import { findPhraseStart, findPreposition } from './nounPhrases';
import { isAnyOf, isIn, isPrecededBy, noneOf, skipBackward } from './patterns';
import {
  canBeAdjective,
  canBeCoreVerb,
  canBeDeterminer,
  canBeInfinitive,
  canBeNoun,
  canBeNumeral,
  canBePerfectParticiple,
  canBeThirdPerson,
  hasPerson,
  hasTense,
  isLikelyNoun,
  isListed,
  isOnlyFinite,
  isRare,
} from './readings';
import { followsCopula, followsSubjectPronoun, precedesClauseVerb } from './taggingCues';
import { isAdjective, isClitic, isDeterminer, isName, isNoun, isNumeral, isPreposition, isVerb } from './tags';
import { isSingular, isWord, type Token } from './token';

/** After a noun, a first or second person with no object is an adjective that fails to agree: los ríos largas. */
function isDisagreeingAdjective(token: Token): boolean {
  const { previous: noun, next } = token;
  if (!isListed(token) || !canBeAdjective(token) || canBeThirdPerson(token)) return false;
  if (!isNoun(noun) || isIn(noun, NOUNS.time) || findPreposition({ head: noun, firstToken: findPhraseStart(noun) }))
    return false;
  return isAnyOf(next, isDelimiter, 'de', CONJUNCTIONS.chaining);
}

function isAgreeingAdjective({ entry: { adjective }, previous }: Token): boolean {
  return isNoun(previous) && adjective !== undefined && agreesWith(adjective, getPhraseFeatures(previous));
}

function isListItem({ previous, next }: Token): boolean {
  const continuesList =
    isAnyOf(previous, ',', CONJUNCTIONS.listing, 'ni') && isAnyOf(skipBackward(previous, ','), isNoun, isAdjective);
  return continuesList && isAnyOf(next, isDelimiter, CONJUNCTIONS.listing, 'de');
}

function isInNominalPosition(token: Token): boolean {
  const followsPrenominalAdjective = canBeNoun(token) && isPrecededBy(token, noneOf(isNoun), isAdjective);
  return (
    isAnyOf(token.previous, isPreposition, isNumeral, isVerb, 'lo', ADVERBS.degree) ||
    (token.previous.word === 'qué' && isIn(token, NOUNS.exclaimed)) ||
    followsCopula(token) ||
    followsPrenominalAdjective
  );
}

function opensVerbComplement(token: Token): boolean {
  return isAnyOf(token, canBeDeterminer, canBeInfinitive) ? token.word !== 'del' : isWord(token) && canBeNumeral(token);
}

/** Whether token is the only possible verb between a subject and an object: ese hombre oculta algo. */
function linksSubjectToObject(token: Token): boolean {
  const { previous, next } = token;
  const followsSubject = isName(previous) || (isNoun(previous) && isSingular(previous));
  if (!followsSubject || !hasPerson(token, '3s')) return false;
  return isAnyOf(next, PRONOUNS.neuterObject, isLikelyNoun, 'a') && !precedesClauseVerb(token);
}

/** Decides whether a word that is both a conjugated verb and a noun or adjective is the verb. */
export function isVerbInContext(token: Token): boolean {
  const { entry, previous, next } = token;
  if (isClitic(previous)) return true;
  if (isDeterminer(previous) || (isNoun(previous) && isIn(token, NOUNS.appositive))) return false;
  if (entry.verbs[0]?.infinitive === 'haber' && canBePerfectParticiple(next)) return true;
  if (!isListed(token) && canBeCoreVerb(token)) return !isPreposition(previous);
  if (isInNominalPosition(token)) return false;

  const subject = followsSubjectPronoun(token) ? SUBJECT_PRONOUNS.get(previous.word) : undefined;
  if (subject) return canBeCoreVerb(token) || hasPerson(token, subject.person);
  if (previous.word === 'no') return canBeCoreVerb(token) || !followsClauseVerb(token);
  if (isOnlyFinite(next) || isAnyOf(token, isAgreeingAdjective, followsClauseVerb, isDisagreeingAdjective))
    return false;

  if (opensVerbComplement(next) || (previous.word === 'que' && hasTense(token, 'presentSubjunctive'))) return true;
  if (linksSubjectToObject(token)) return true;
  if (isNoun(previous) || isName(previous)) return canBeCoreVerb(token) || !isListed(token) || !canBeAdjective(token);
  if (!canBeCoreVerb(token)) return !isListed(token) && !isRare(token);
  return previous.word !== 'qué' && !isListItem(token);
}
