import { ADJECTIVES, DETERMINERS, NOUNS, PREPOSITIONS, PUNCTUATION, VERBS } from '../data/wordClasses';
import type { Features, GrammaticalNumber } from '../lexicon/inflection';
import { getThirdPerson, isPluralPerson } from '../lexicon/pronouns';
import { isClauseBoundary, isCoordinator, isDelimiter, isFirstToken } from './boundaries';
import { findNextClauseVerb, isVerbOrClauseBoundary } from './clauses';
import { isInsidePredicate } from './copulas';
import { findImpliedSubject } from './impliedSubjects';
import { continuesList, findListStart } from './lists';
import { isCourseName } from './nounFeatures';
import { findHeadNoun, isPlainDeterminer } from './nounPhrases';
import {
  ANY_TOKEN,
  anyOf,
  findPreviousToken,
  isAnyOf,
  isFollowedBy,
  isFormOf,
  isIn,
  isPrecededBy,
  matchAfter,
  matchBefore,
  skipBackward,
  skipForward,
} from './patterns';
import { hasPerson, isSubjectPronoun } from './readings';
import { analyzeSubject, findAntecedent, findPreverbalPhrase, findSubject } from './subjects';
import { isAdjective, isAdverb, isBoundary, isDeterminer, isName, isNumeral, isVerb } from './tags';
import { BOUNDARY, getFeatures, listTokens, type Token } from './token';
import { findConjugatedVerb, findPreverbalToken, getPerson, isFiniteVerb, isGerund, isInfinitive } from './verbs';

/** The word that another one must agree with, and its features. */
export interface Controller extends Features {
  head: Token;
  /** The start of a coordination that ends in head. */
  coordinationStart?: Token;
}

/** Returns the conjugated verb that has the same subject as copula: tratan de ser, sigue siendo. */
function findGoverningVerb(copula: Token): Token | undefined {
  if (isGerund(copula)) return matchBefore(copula, VERBS.progressive)[0];
  if (!isInfinitive(copula)) return findConjugatedVerb(copula);
  const auxiliary =
    matchBefore(copula, VERBS.periphrasticWithA, 'a')[0] ?? matchBefore(copula, VERBS.periphrasticWithDe, 'de')[0];
  const modal = skipBackward(copula, isAdverb);
  return findConjugatedVerb(auxiliary ?? (isIn(modal, VERBS.modal) ? modal : copula));
}

/** Returns the subject that follows the predicate of verb: es muy bonita tu casa, son necesarias más casas. */
function findPostposedSubject(verb: Token): Controller | undefined {
  const firstToken = skipForward(verb, isInsidePredicate);
  const head = findHeadNoun(firstToken);
  const opener = findPreverbalToken(verb);
  if (!head || isIn(head, NOUNS.time)) return undefined;
  if (head === firstToken) {
    const isQuantified = isPrecededBy(head, isAdjective, 'más') && isDelimiter(opener) && !findNextClauseVerb(head);
    return isQuantified ? analyzeSubject({ firstToken, head }) : undefined;
  }

  const opensClause =
    isAnyOf(opener, isBoundary, PUNCTUATION.inverted) || (opener.word === 'que' && isFiniteVerb(opener.previous));
  if (!opensClause || !isAdjective(firstToken.previous) || !isIn(firstToken, DETERMINERS.identifying)) return undefined;
  const endsClause = isAnyOf(head.next, isDelimiter, 'porque') && head.next.word !== ',';
  return endsClause && !isAnyOf(head, NOUNS.partitive, 'verdad') ? analyzeSubject({ firstToken, head }) : undefined;
}

/** Returns the complement of a fraction, which a plural predicate agrees with: la mayoría de las casas son viejas. */
function findPartitiveComplement(verb: Token): Controller | undefined {
  const quantity = findPreverbalPhrase(verb);
  if (!quantity || quantity.isCoordinated || !isIn(quantity.head, NOUNS.fraction)) return undefined;
  const [, firstToken = BOUNDARY] = matchAfter(quantity.head, 'de', ANY_TOKEN);
  const head = findHeadNoun(firstToken);
  if (!head || isIn(head, NOUNS.epicene) || listTokens(head, verb).some(isCoordinator)) return undefined;
  return analyzeSubject({ firstToken, head });
}

/** An article with no noun shows the features of the subject: las dos son altas, la de mi hermano es nueva. */
function findArticleSubject(verb: Token): Controller | undefined {
  const article = findPreviousToken(verb, isFirstToken);
  if (!isIn(article, DETERMINERS.definite) || !isDeterminer(article)) return undefined;

  const [, link = BOUNDARY, ...complement] = listTokens(article, findPreverbalToken(verb));
  const verbCount = complement.filter(isVerb).length;
  const isCounted = isNumeral(link) && complement.length === 0;
  const hasComplement = link.word === 'que' ? verbCount === 1 : isIn(link, PREPOSITIONS.formsOfDe) && verbCount === 0;
  if (!(isCounted || hasComplement) || complement.some(isClauseBoundary)) return undefined;
  const { gender, number } = getFeatures(article);
  return { head: article, gender, number };
}

/** Whether the subject of copula is an infinitive or a clause after its predicate: es cierto que sorprende. */
export function precedesSubjectClause(copula: Token): boolean {
  const isComparison = isIn(copula.next, ADJECTIVES.irregularComparative);
  return (
    isInfinitive(skipForward(copula, isInsidePredicate)) ||
    (isFollowedBy(copula, isInsidePredicate, 'que') && !isComparison)
  );
}

/** Whether a phrase after the predicate may be the subject of verb: una vergüenza que esté sucio el río. */
function mayPrecedeSubject(verb: Token): boolean {
  const firstToken = skipForward(verb, isVerb, isInsidePredicate);
  const isTimePhrase = isIn(findHeadNoun(firstToken) ?? BOUNDARY, NOUNS.time);
  return (
    isAdjective(firstToken.previous) &&
    isAnyOf(firstToken, isPlainDeterminer, isName, isSubjectPronoun) &&
    !isTimePhrase
  );
}

function inferSubject(verb: Token, number: GrammaticalNumber): Controller | undefined {
  const antecedent = mayPrecedeSubject(verb) ? undefined : findAntecedent(verb);
  const subject = antecedent ?? findArticleSubject(verb) ?? findImpliedSubject(verb) ?? findPostposedSubject(verb);
  return subject ?? (number === 'plural' ? findPartitiveComplement(verb) : undefined);
}

/** Returns what a predicate of copula agrees with: its subject, or else the verb, which gives only the number. */
export function findController(copula: Token): Controller | undefined {
  const verb = findGoverningVerb(copula);
  if (!verb || !getPerson(verb)) return undefined;

  const number = isPluralPerson(getPerson(verb)) ? 'plural' : 'singular';
  const verbController: Controller = { head: verb, number };
  if (precedesSubjectClause(copula)) return verbController;

  const subject = findSubject(verb);
  const controller = subject ?? inferSubject(verb, number);
  if (controller?.number !== number || !hasPerson(verb, subject?.person ?? getThirdPerson(number)))
    return verbController;
  if ((subject?.mayBeCoordinated && number === 'plural') || isIn(controller.head, NOUNS.honorific))
    return verbController;
  return subject?.isCoordinated ? { ...controller, coordinationStart: subject.firstToken } : controller;
}

/** Returns "favorito" when the predicate at firstToken names a favourite thing: mi deporte favorito es… */
export function findFavorite(firstToken: Token): Token | undefined {
  const copula = (continuesList(firstToken) ? findListStart(firstToken) : firstToken).previous;
  if (!isFormOf(copula, 'ser')) return undefined;
  const favorite = findPreviousToken(copula, anyOf(ADJECTIVES.favorite, isVerbOrClauseBoundary), 4);
  const hasCategory = [favorite.previous, favorite.next].some(anyOf(NOUNS.category));
  const lacksNoun =
    isIn(favorite.previous, DETERMINERS.possessive) && favorite.next === copula && !isCourseName(firstToken);
  return isIn(favorite, ADJECTIVES.favorite) && (hasCategory || lacksNoun) ? favorite : undefined;
}
