import { findHeadNoun, findPhraseStart, findPreposition, isCoordinator } from '../analysis/nounPhrases';
import { findPreviousToken, isFormOf } from '../analysis/patterns';
import { findController, type Controller } from '../analysis/predicates';
import { getLemma, getNominal, isPersonNoun, listTokens, skipAdverbsBefore, type Token } from '../analysis/token';
import { findClauseVerb } from '../analysis/verbs';
import { SHORT_FORMS } from '../lexicon/functionWords';
import { inflectNominal } from '../lexicon/inflection';
import { SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { EPICENE_NOUNS } from '../lexicon/wordClasses';
import { inflectToAgree } from './agreement';
import type { Finding, Rule } from './rule';

/** Returns the verb that gives noun as a role of its subject: es actriz y escritora, trabaja como guía. */
function findRoleVerb(noun: Token): Token | undefined {
  const first = findPhraseStart(noun);
  const link = first.previous;
  if (link.word === 'como') return first === noun && isFormOf(link.previous, 'trabajar') ? link.previous : undefined;
  if (link.word === 'en') {
    const verb = link.previous;
    const isReflexive = verb.previous.word === 'se' || verb.word === 'convertirse';
    return isFormOf(verb, 'convertir') && isReflexive && !/^(niño|chico|muchacho)$/.test(getLemma(noun))
      ? verb
      : undefined;
  }

  const continuesList =
    first === noun && /^[,yeo]$/.test(link.word) && noun.next.tag !== 'name' && !findClauseVerb(noun);
  const isInsideList = (token: Token): boolean => isPersonNoun(token) || /^([,yeo]|una?)$/.test(token.word);
  const verb = continuesList ? findPreviousToken(first, (token) => !isInsideList(token)) : skipAdverbsBefore(first);
  // After a comma with no "y" to follow, the noun may address the listener: es médica, hijo.
  const mayBeVocative = link.word === ',' && !isCoordinator(noun.next);
  return isFormOf(verb, 'ser') && !mayBeVocative && !findPreposition({ head: noun, first }) ? verb : undefined;
}

/** Returns the subject of verb, with its gender only where that is the person's own. */
function findPersonSubject(verb: Token | undefined): Controller | undefined {
  const controller = verb && findController(verb);
  if (!controller) return undefined;
  const { head } = controller;
  const hasNaturalGender =
    SUBJECT_PRONOUNS.has(head.word) ||
    head.tag === 'name' ||
    (isPersonNoun(head) && !EPICENE_NOUNS.has(getLemma(head)));
  return hasNaturalGender && !controller.coordinationStart ? controller : { ...controller, gender: undefined };
}

/** mi hermana es abogado, ellos son estudiante */
function checkPredicateNoun(token: Token): Finding | undefined {
  const noun = isPersonNoun(token) ? token.entry.noun : undefined;
  const controller = noun && findPersonSubject(findRoleVerb(token));
  if (!noun || !controller) return undefined;

  const isListItem =
    controller.number === 'plural' &&
    [token.previous, token.next].some((other) => isCoordinator(other) || other.word === ',');
  if (isListItem || token.word === 'pareja') return undefined;
  const gender = noun.paradigm[0] === noun.paradigm[1] ? undefined : controller.gender;
  const number = findPhraseStart(token) === token && controller.number === 'plural' ? 'plural' : undefined;
  return inflectToAgree(token, noun, { head: controller.head, gender, number });
}

/** The group gives the gender, and not the subject: ella es el menor de mis problemas. */
function precedesGroup({ entry, next }: Token): boolean {
  return entry.adjective !== undefined && next.word === 'de' && getNominal(next.next)?.number === 'plural';
}

/** ella es un cantante: the noun has either gender, so the subject decides that of its modifier. */
function checkPredicateModifier(token: Token): Finding | undefined {
  const modifier = token.tag === 'noun' ? undefined : getNominal(token);
  const head = modifier && findHeadNoun(token);
  if (!modifier || !head || !isPersonNoun(head) || getNominal(head)?.gender || EPICENE_NOUNS.has(getLemma(head))) {
    return undefined;
  }
  // The masculine of a superlative may cover both sexes: ella es el mejor piloto.
  if ((head.previous.word === 'mejor' && head.word.endsWith('o')) || precedesGroup(head)) return undefined;
  const controller = findPersonSubject(findRoleVerb(head));
  const finding = controller && inflectToAgree(token, modifier, { head: controller.head, gender: controller.gender });
  return finding && { ...finding, replacement: SHORT_FORMS.get(finding.replacement ?? '') ?? finding.replacement };
}

/** ella es el mejor, mi hermana es el más alto */
function checkPredicateSuperlative(token: Token): Finding | undefined {
  const { word, entry, next } = token;
  const last = /^(más|menos)$/.test(next.word) ? next.next : next;
  const isSuperlative = last === next ? /^(mejor|peor|mayor|menor|únic[oa])$/.test(next.word) : last.entry.adjective;

  const lacksNoun = /^([.!?]?|del?|en|que|porque|pero)$/.test(last.next.word) && !precedesGroup(last);
  if (!/^(el|la)$/.test(word) || !entry.determiner || !isSuperlative || !lacksNoun) return undefined;

  const copula = skipAdverbsBefore(token);
  const subject = findPersonSubject(isFormOf(copula, 'ser') ? copula : undefined);
  const finding = subject?.gender && inflectToAgree(token, entry.determiner, subject);
  if (!subject || !finding) return undefined;
  const words = listTokens(next, last).map((other) =>
    other === last && other.entry.adjective ? inflectNominal(other.entry.adjective, subject) : other.word,
  );
  return words.at(-1) === last.word
    ? finding
    : { ...finding, last, replacement: [finding.replacement, ...words].join(' ') };
}

/** esta canción es mi favorito */
function checkPredicateFavorito(token: Token): Finding | undefined {
  const { entry, previous } = token;
  if (entry.adjective?.lemma !== 'favorito' || token.tag !== 'noun' || !/^(mi|tu|su)s?$/.test(previous.word)) {
    return undefined;
  }
  const controller = isFormOf(previous.previous, 'ser') ? findController(previous.previous) : undefined;
  return controller && inflectToAgree(token, entry.adjective, controller);
}

/** Runs before noun phrase agreement, so that the modifiers of a corrected noun follow it. */
export const predicateNounRules: Rule[] = [
  { check: checkPredicateNoun, tags: ['noun'] },
  { check: checkPredicateModifier, tags: ['determiner', 'adjective'] },
  { check: checkPredicateSuperlative, tags: ['determiner'] },
  { check: checkPredicateFavorito, tags: ['noun'] },
];
