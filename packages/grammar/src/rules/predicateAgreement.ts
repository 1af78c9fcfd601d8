import { findHeadNoun, findPhraseStart, findPreposition, isCoordinator } from '../analysis/nounPhrases';
import { findController, findCopula, isInsidePredicate, type Controller } from '../analysis/predicates';
import {
  existsBefore,
  findAfter,
  findBefore,
  getLemma,
  getNominal,
  isDelimiter,
  isPersonNoun,
  listTokens,
  skipAdverbsBefore,
  type Token,
} from '../analysis/token';
import { getFiniteReading, isFormOf, isUnambiguousSer } from '../analysis/verbs';
import { SHORT_FORMS } from '../lexicon/functionWords';
import { SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { COLORS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { inflectToAgree } from './agreement';
import type { Finding, Rule } from './rule';

const ADVERBIAL_PREDICATES = createWordSet('mejor peor igual junto debido medio primero mal mismo');
/** Their grammatical gender says nothing about the person. */
const EPICENE_NOUNS = createWordSet(
  'persona víctima pareja celebridad criatura personaje individuo genio ángel ídolo héroe bebé miembro modelo',
);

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

  const copula = findCopula(token);
  const controller = copula && findController(copula);
  if (!copula || !controller) return undefined;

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

/** ellas viven juntos, queremos viajar junto */
function checkJuntos(token: Token): Finding | undefined {
  const { entry, word, next } = token;
  const isPreposition = word === 'junto' && !isDelimiter(next) && next.tag !== 'conjunction';
  if (!entry.adjective || !/^juntos?$/.test(word) || isPreposition) return undefined;

  const verb = findBefore(token, (other) => other.tag === 'verb' || other.tag === 'conjunction' || isDelimiter(other));
  const controller = verb.tag === 'verb' ? findController(verb) : undefined;
  if (controller?.number !== 'plural') return undefined;

  // It may describe an object instead: guardan los libros juntos, lo pagan todo junto.
  const mayBeDescribed = (other: Token): boolean =>
    other.tag === 'name' ||
    (other.tag === 'pronoun' && (other.word !== 'todo' || word === 'junto')) ||
    (other.tag === 'noun' && other.word !== 'tiempo' && getNominal(other)?.gender !== 'feminine');
  const hasObjectPronoun =
    existsBefore(verb, ({ word, tag }) => tag === 'clitic' && word.startsWith('l'), 3) || /los?$/.test(verb.word);
  const hasOtherNos = verb.previous.word === 'nos' && getFiniteReading(verb)?.person !== '1p';
  if (hasObjectPronoun || hasOtherNos || listTokens(verb, token).some(mayBeDescribed)) return undefined;
  return inflectToAgree(token, entry.adjective, controller);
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

export const predicateAdjectiveRules: Rule[] = [
  { check: checkPredicateAdjective, tags: ['adjective'] },
  { check: checkJuntos, tags: ['adjective'] },
];
