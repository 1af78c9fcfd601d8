import { REFLEXIVE_PRONOUNS } from '@coach/spanish';
import {
  findHeadNoun,
  findPhraseEndingAt,
  findPhraseStart,
  findPreposition,
  isCoordinator,
} from '../analysis/nounPhrases';
import { describePhrase, findAntecedent, findSubject } from '../analysis/subjects';
import {
  findAfter,
  findBefore,
  getLemma,
  getNominal,
  isPersonNoun,
  skipAdverbsBefore,
  type Token,
} from '../analysis/token';
import {
  findBeforeVerbGroup,
  findConjugatedVerb,
  getFiniteReading,
  isFormOf,
  isFormOfAny,
  isInfinitive,
  isUnambiguousSer,
} from '../analysis/verbs';
import { SHORT_FORMS } from '../lexicon/functionWords';
import { isPluralPerson, SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { COLORS, LIKING_VERBS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { inflectToAgree, type Controller } from './agreement';
import type { Finding, Rule } from './rule';

const COPULAS = createWordSet('ser estar parecer quedar resultar permanecer');
const REFLEXIVE_COPULAS = createWordSet('sentir poner volver ver hacer encontrar mantener');
const ADVERBIAL_PREDICATES = createWordSet('mejor peor igual junto debido medio primero mal');
/** Their grammatical gender says nothing about the person. */
const EPICENE_NOUNS = createWordSet(
  'persona víctima pareja celebridad criatura personaje individuo genio ángel ídolo héroe bebé miembro modelo',
);

function isCopula(verb: Token): boolean {
  if (isFormOfAny(verb, COPULAS) || /^sentir(me|te|se|nos)$/.test(verb.word)) return true;
  const person = getFiniteReading(verb)?.person;
  return (
    isFormOfAny(verb, REFLEXIVE_COPULAS) && person !== undefined && verb.previous.word === REFLEXIVE_PRONOUNS[person]
  );
}

/** Returns the subject carried over from the clause before: ella es alta y es simpática, me gusta el té porque es sano. */
function findImpliedSubject(verb: Token): Controller | undefined {
  const conjunction = findBeforeVerbGroup(verb);
  const clauseEnd = conjunction.previous.word === ',' ? conjunction.previous.previous : conjunction.previous;
  const predicateEnd = findAfter(verb, (token) => !isInsidePredicate(token));
  if (!/^[.!]?$/.test(predicateEnd.word)) return undefined;

  if (conjunction.word === 'y') {
    const copula =
      clauseEnd.tag === 'adjective' ? findBefore(clauseEnd, (token) => !isInsidePredicate(token)) : undefined;
    return copula && isCopula(copula) ? findSubject(copula) : undefined;
  }
  const theme = conjunction.word === 'porque' ? findPhraseEndingAt(clauseEnd) : undefined;
  const likingVerb = theme && skipAdverbsBefore(theme.first);
  const isOnlyCandidate =
    likingVerb && isFormOfAny(likingVerb, LIKING_VERBS) && /^(me|nos|te)$/.test(likingVerb.previous.word);
  return theme && isOnlyCandidate ? describePhrase(theme) : undefined;
}

function findController(copula: Token): Controller | undefined {
  const verb = findConjugatedVerb(copula);
  const person = verb && getFiniteReading(verb)?.person;
  if (!verb || !person) return undefined;

  const number = isPluralPerson(person) ? 'plural' : 'singular';
  const subject = findSubject(verb);
  // An infinitive after the adjective is the subject: una cosa que es necesario hacer.
  const hasClauseSubject = isInfinitive(findAfter(copula, (token) => !isInsidePredicate(token)));
  const controller = hasClauseSubject ? undefined : (subject ?? findAntecedent(verb) ?? findImpliedSubject(verb));
  const hasPerson = verb.entry.verbs.some(
    (reading) => reading.person === (subject?.person ?? (number === 'plural' ? '3p' : '3s')),
  );
  const isReliable = controller?.number === number && hasPerson && !(subject?.mayBeCoordinated && number === 'plural');
  if (!isReliable || /^(majestad|alteza|excelencia|señoría|santidad)$/.test(controller.head.word)) {
    return { head: verb, number };
  }
  return subject?.isCoordinated ? { ...controller, head: verb } : controller;
}

function isInsidePredicate(token: Token): boolean {
  const isSeparator = token.word === ',' || isCoordinator(token);
  const followsAdjective = token.previous.tag === 'adjective' || (token.previous.word === ',' && token.word !== ',');
  return token.tag === 'adverb' || token.tag === 'adjective' || (isSeparator && followsAdjective);
}

/** With no gender in the subject, one feminine adjective shows it for the rest: soy alta y delgado. */
function findFeminineSibling(copula: Token): Token | undefined {
  const isFeminine = (token: Token): boolean => token.tag === 'adjective' && getNominal(token)?.gender === 'feminine';
  const sibling = findAfter(copula, (token) => isFeminine(token) || !isInsidePredicate(token));
  return isFeminine(sibling) && !findHeadNoun(sibling) && sibling.next.tag !== 'determiner' ? sibling : undefined;
}

/** la casa es bonito, estamos cansado */
function checkPredicateAdjective(token: Token): Finding | undefined {
  const adjective = token.tag === 'adjective' ? token.entry.adjective : undefined;
  if (!adjective || ADVERBIAL_PREDICATES.has(token.word) || findHeadNoun(token) || token.previous.tag === 'adjective') {
    return undefined;
  }

  const copula = findBefore(token, (other) => !isInsidePredicate(other));
  const takesPredicate = isCopula(copula) || (isFormOf(copula, 'vivir') && /^(feliz|contento)$/.test(adjective.lemma));
  const controller = takesPredicate ? findController(copula) : undefined;
  if (!controller) return undefined;

  const mayBeAdverb =
    (!isFormOf(copula, 'estar') && !isUnambiguousSer(copula) && /^(rápido|directo|derecho|lento)$/.test(token.word)) ||
    (/^(claro|seguro|bueno|cierto)$/.test(token.word) && token.previous.word === ',');
  const isCompoundColor = COLORS.has(token.word) && ['adjective', 'noun'].includes(token.next.tag);
  const isProfession = token.entry.noun?.isPerson && !token.entry.noun.gender && adjective.number === controller.number;
  const isDoublet = token.next.next.entry.adjective?.lemma === adjective.lemma;
  const isFeminineNoun =
    token.entry.isListed &&
    token.entry.noun?.lemma === token.word &&
    adjective.gender === 'feminine' &&
    token.previous === copula &&
    isUnambiguousSer(copula);
  if (isFeminineNoun || mayBeAdverb || isCompoundColor || isProfession || isDoublet || token.next.word === '/') {
    return undefined;
  }

  const sibling = controller.gender ? undefined : findFeminineSibling(copula);
  return inflectToAgree(
    token,
    adjective,
    sibling && sibling !== token ? { ...controller, head: sibling, gender: 'feminine' } : controller,
  );
}

/** Returns the subject that a noun for a person is said of, with its gender only where that is the person's own. */
function findPersonController(noun: Token): Controller | undefined {
  const copula = skipAdverbsBefore(findPhraseStart(noun));
  const controller =
    isFormOf(copula, 'ser') && !findPreposition({ head: noun, first: findPhraseStart(noun) })
      ? findController(copula)
      : undefined;
  if (!controller) return undefined;
  const { head } = controller;
  const hasNaturalGender =
    SUBJECT_PRONOUNS.has(head.word) ||
    head.tag === 'name' ||
    (isPersonNoun(head) && !EPICENE_NOUNS.has(getLemma(head)));
  return hasNaturalGender ? controller : { ...controller, gender: undefined };
}

/** mi hermana es abogado, ellos son estudiante */
function checkPredicateNoun(token: Token): Finding | undefined {
  const noun = isPersonNoun(token) ? token.entry.noun : undefined;
  const controller = noun && findPersonController(token);
  if (!noun || !controller) return undefined;

  const isListItem = controller.number === 'plural' && (isCoordinator(token.next) || token.next.word === ',');
  if (isListItem || token.word === 'pareja') return undefined;
  const gender = noun.paradigm[0] === noun.paradigm[1] ? undefined : controller.gender;
  const number = findPhraseStart(token) === token && controller.number === 'plural' ? 'plural' : undefined;
  return inflectToAgree(token, noun, { head: controller.head, gender, number });
}

/** ella es un cantante: the noun has either gender, so the subject decides that of its modifier. */
function checkPredicateModifier(token: Token): Finding | undefined {
  const modifier = token.tag === 'noun' ? undefined : getNominal(token);
  const head = modifier && findHeadNoun(token);
  if (!modifier || !head || !isPersonNoun(head) || getNominal(head)?.gender || EPICENE_NOUNS.has(getLemma(head))) {
    return undefined;
  }
  const controller = findPersonController(head);
  const finding = controller && inflectToAgree(token, modifier, { head: controller.head, gender: controller.gender });
  return finding && { ...finding, replacement: SHORT_FORMS.get(finding.replacement ?? '') ?? finding.replacement };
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
  { check: checkPredicateFavorito, tags: ['noun'] },
];

export const predicateAdjectiveRules: Rule[] = [{ check: checkPredicateAdjective, tags: ['adjective'] }];
