import type { Features } from '../lexicon/inflection';
import { isPluralPerson } from '../lexicon/pronouns';
import {
  EPICENE_NOUNS,
  LIKING_VERBS,
  MODAL_VERBS,
  NATIONALITIES,
  PARTITIVE_NOUNS,
  PERSONAL_ADJECTIVES,
  TIME_NOUNS,
} from '../lexicon/wordClasses';
import { createWordMap, createWordSet } from '../text/wordLists';
import { findAfterPredicate, findCopula } from './copulas';
import { findHeadNoun, findPhraseEndingAt, isCoordinator } from './nounPhrases';
import { findPreviousToken, isFormOf } from './patterns';
import { describePhrase, findAntecedent, findPreverbalPhrase, findSubject } from './subjects';
import {
  getLemma,
  getNominal,
  isClauseBoundary,
  isDelimiter,
  listTokens,
  skipAdverbsAfter,
  skipAdverbsBefore,
  skipCommaBefore,
  type Token,
} from './token';
import {
  findBeforeVerbGroup,
  findClauseVerb,
  findConjugatedVerb,
  getFiniteReading,
  isFiniteVerb,
  isFormOfAny,
  isGerund,
  isInfinitive,
} from './verbs';

/** The word that another one must agree with, and its features. */
export interface Controller extends Features {
  head: Token;
  /** The start of a coordination that ends in head. */
  coordinationStart?: Token;
}

/** Verbs that share their subject with an infinitive after this preposition. */
const INFINITIVE_LINKS = createWordMap('empezar:a comenzar:a llegar:a volver:a aprender:a tratar:de dejar:de');
const TRAIT_ADJECTIVES = createWordSet(
  'alto bajo bajito gordo flaco listo estudioso generoso estricto hablador extrovertido introvertido',
);
const REFERRING_TAGS = createWordSet('noun name pronoun clitic unknown');

/** Returns the conjugated verb that has the same subject as copula: tratan de ser, sigue siendo. */
function findGoverningVerb(copula: Token): Token | undefined {
  const { previous } = copula;
  if (isGerund(copula)) return isFormOf(previous, 'estar') || isFormOf(previous, 'seguir') ? previous : undefined;
  if (!isInfinitive(copula)) return findConjugatedVerb(copula);
  if (INFINITIVE_LINKS.get(getLemma(previous.previous)) === previous.word) return findConjugatedVerb(previous.previous);
  const modal = skipAdverbsBefore(copula);
  return isFormOfAny(modal, MODAL_VERBS) ? findConjugatedVerb(modal) : findConjugatedVerb(copula);
}

/** me gusta el té porque es sano */
function findLikedTheme(clauseEnd: Token): Controller | undefined {
  const theme = findPhraseEndingAt(clauseEnd);
  const verb = theme && skipAdverbsBefore(theme.first);
  const isOnlyCandidate = verb && isFormOfAny(verb, LIKING_VERBS) && /^(me|nos|te)$/.test(verb.previous.word);
  return theme && isOnlyCandidate ? describePhrase(theme) : undefined;
}

/** A name, an age or a feature of the subject is no other referent: se llama Ana, tiene diez años. */
function isReferent({ word, tag, previous, next }: Token): boolean {
  const givesName =
    (word === 'se' && isFormOf(next, 'llamar')) || (previous.previous.word === 'se' && isFormOf(previous, 'llamar'));
  return REFERRING_TAGS.has(tag) && !givesName && !/^(años|pelo|ojos)$/.test(word);
}

/** ella trabaja mucho y está contenta: the clause before names no one else. */
function findOnlyPerson(conjunction: Token): Controller | undefined {
  const subject = findSubject(findPreviousToken(conjunction, isFiniteVerb));
  if (!subject?.isHuman || EPICENE_NOUNS.has(getLemma(subject.head))) return undefined;
  return listTokens(subject.head.next, conjunction).some(isReferent) ? undefined : subject;
}

/** Whether the predicate of verb can only be said of a person. */
function hasPersonalPredicate(verb: Token): boolean {
  const lemma = getLemma(skipAdverbsAfter(verb));
  const isTrait = TRAIT_ADJECTIVES.has(lemma) || NATIONALITIES.has(lemma);
  return PERSONAL_ADJECTIVES.has(lemma) || (isTrait && isFormOf(verb, 'ser'));
}

/** Returns the subject carried over from the clause before: ella es alta y es simpática. */
function findImpliedSubject(verb: Token): Controller | undefined {
  const conjunction = findBeforeVerbGroup(verb);
  if (!/^(y|pero|porque)$/.test(conjunction.word)) return undefined;

  const clauseEnd = skipCommaBefore(conjunction);
  const isPersonal = hasPersonalPredicate(verb);
  const mayBeImpersonal = !isPersonal && getFiniteReading(verb)?.person !== '3p';
  const afterPredicate = findAfterPredicate(verb);
  // The verb may have its own subject after it: ella llegó y está contento mi padre.
  const opensPhrase = /^(determiner|name|pronoun)$/.test(afterPredicate.tag) && !/^(al|del)$/.test(afterPredicate.word);
  if (opensPhrase && afterPredicate.previous.tag === 'adjective') return undefined;
  const endsSentence = /^[.!]?$/.test(afterPredicate.word);
  if (mayBeImpersonal && (!endsSentence || conjunction.word === 'pero')) return undefined;
  // Era and estaba may have the writer as their subject.
  if (isPersonal && verb.entry.verbs.some(({ person }) => person === '1s')) return undefined;

  const earlierCopula = clauseEnd.tag === 'adjective' && conjunction.word !== 'porque' && findCopula(clauseEnd);
  if (earlierCopula) return findSubject(earlierCopula);
  const theme = conjunction.word === 'porque' ? findLikedTheme(clauseEnd) : undefined;
  return theme ?? (isPersonal ? findOnlyPerson(conjunction) : undefined);
}

/** Es muy bonita tu casa. */
function findPostposedSubject(verb: Token): Controller | undefined {
  const first = findAfterPredicate(verb);
  // son necesarias más casas
  if (
    first.tag === 'noun' &&
    first.previous.word === 'más' &&
    first.previous.previous.tag === 'adjective' &&
    isDelimiter(findBeforeVerbGroup(verb))
  ) {
    return TIME_NOUNS.has(getLemma(first)) || findClauseVerb(first)
      ? undefined
      : describePhrase({ first, head: first });
  }
  const before = findBeforeVerbGroup(verb);
  const opensClause = /^[¿¡]?$/.test(before.word) || (before.word === 'que' && isFiniteVerb(before.previous));
  const head =
    opensClause && first.previous.tag === 'adjective' && /^(el|l[ao]s?|[mts][iu]s?)$/.test(first.word)
      ? findHeadNoun(first)
      : undefined;
  if (!head || TIME_NOUNS.has(getLemma(head)) || PARTITIVE_NOUNS.has(head.word) || head.word === 'verdad')
    return undefined;
  const endsClause = (isDelimiter(head.next) && head.next.word !== ',') || head.next.word === 'porque';
  return endsClause ? describePhrase({ first, head }) : undefined;
}

/** la mayoría de las casas son viejas */
function findPartitiveComplement(verb: Token): Controller | undefined {
  const quantity = findPreverbalPhrase(verb);
  if (
    !quantity ||
    quantity.isCoordinated ||
    !/^(mayoría|mitad|resto|parte)$/.test(quantity.head.word) ||
    quantity.head.next.word !== 'de'
  )
    return undefined;
  const first = quantity.head.next.next;
  const head = findHeadNoun(first);
  const isOnlyNoun = head && !listTokens(head, verb).some(isCoordinator);
  return isOnlyNoun && !EPICENE_NOUNS.has(getLemma(head)) ? describePhrase({ first, head }) : undefined;
}

/** An article with no noun shows the features of the subject: las dos son altas, la de mi hermano es nueva. */
function findArticleSubject(verb: Token): Controller | undefined {
  const article = findPreviousToken(verb, ({ previous }) => previous.tag === 'boundary');
  if (!/^(el|la|los|las)$/.test(article.word) || article.tag !== 'determiner') return undefined;

  const { next } = article;
  const last = findBeforeVerbGroup(verb);
  const complement = listTokens(article, last).slice(2);
  const verbCount = complement.filter(({ tag }) => tag === 'verb').length;
  const isSubject =
    (next.tag === 'numeral' && next === last) ||
    (/^del?$/.test(next.word) && verbCount === 0) ||
    (next.word === 'que' && verbCount === 1);
  if (!isSubject || complement.some(isClauseBoundary)) return undefined;
  return { head: article, gender: getNominal(article)?.gender, number: getNominal(article)?.number };
}

/** una cosa que es necesario hacer, una noticia que es cierto que sorprende */
function precedesSubjectClause(copula: Token): boolean {
  const opener = findAfterPredicate(copula);
  return (
    isInfinitive(opener) ||
    (opener.word === 'que' && opener === copula.next.next && !/^(mejor|peor|mayor|menor)/.test(copula.next.word))
  );
}

/** Returns what a predicate of copula agrees with: its subject, or else the verb, which gives only the number. */
export function findController(copula: Token): Controller | undefined {
  const verb = findGoverningVerb(copula);
  const person = verb && getFiniteReading(verb)?.person;
  if (!verb || !person) return undefined;

  const number = isPluralPerson(person) ? 'plural' : 'singular';
  const subject = findSubject(verb);
  const controller = precedesSubjectClause(copula)
    ? undefined
    : (subject ??
      findAntecedent(verb) ??
      findArticleSubject(verb) ??
      findImpliedSubject(verb) ??
      findPostposedSubject(verb) ??
      (number === 'plural' ? findPartitiveComplement(verb) : undefined));
  const hasPerson = verb.entry.verbs.some(
    (reading) => reading.person === (subject?.person ?? (number === 'plural' ? '3p' : '3s')),
  );
  const isReliable = controller?.number === number && hasPerson && !(subject?.mayBeCoordinated && number === 'plural');
  if (!isReliable || /^(majestad|alteza|excelencia|señoría|santidad)$/.test(controller.head.word)) {
    return { head: verb, number };
  }
  return subject?.isCoordinated ? { ...controller, coordinationStart: subject.first } : controller;
}
