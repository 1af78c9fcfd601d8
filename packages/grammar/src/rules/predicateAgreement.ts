import { findCopula, isInsidePredicate } from '../analysis/copulas';
import {
  findHeadNoun,
  findPhraseEndingAt,
  findPreposition,
  getPhraseFeatures,
  isCentralDeterminer,
  isCoordinator,
} from '../analysis/nounPhrases';
import { findNextToken, findPreviousToken, isFormOf } from '../analysis/patterns';
import { findController, type Controller } from '../analysis/predicates';
import { describePhrase } from '../analysis/subjects';
import {
  getLemma,
  getNominal,
  isClauseBoundary,
  isDelimiter,
  listTokens,
  skipAdverbsBefore,
  type Token,
} from '../analysis/token';
import {
  findBeforeVerbGroup,
  followsThirdPersonClitic,
  getFiniteReading,
  hasTense,
  isFormOfAny,
  isInfinitive,
  isUnambiguousSer,
} from '../analysis/verbs';
import { createNominal, createParadigm, differsInNumber } from '../lexicon/inflection';
import { COLORS, EPICENE_NOUNS, LANGUAGES, LIKING_VERBS, TIME_NOUNS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import { inflectToAgree } from './agreement';
import type { Finding, Rule } from './rule';

const ADVERBIAL_PREDICATES = createWordSet('mejor peor igual junto debido medio primero mal mismo');

const LANGUAGE_CATEGORIES = createWordSet('asignatura materia clase lengua carrera especialidad optativa');
// Nouns that are spelled like an adjective.
const DISHES = createWordSet('helado cocido asado tinto');
const COSMETICS = createWordSet('protector bronceador repelente hidratante');
const ABSTRACT_NOUNS = createWordSet('derecho objetivo secreto blanco');
const SOLITARY_VERBS = createWordSet('vivir viajar ir venir salir caminar dormir trabajar estudiar jugar cenar');

/** With no gender in the subject, one feminine adjective shows it for the rest: soy alta y delgado. */
function findFeminineSibling(copula: Token): Token | undefined {
  const isFeminine = (token: Token): boolean => token.tag === 'adjective' && getNominal(token)?.gender === 'feminine';
  const sibling = findNextToken(copula, (token) => isFeminine(token) || !isInsidePredicate(token));
  return isFeminine(sibling) && !findHeadNoun(sibling) && sibling.next.tag !== 'determiner' ? sibling : undefined;
}

function findLikelySubject(copula: Token, { number }: Controller): Controller | undefined {
  const phrase = findPhraseEndingAt(findBeforeVerbGroup(copula));
  if (!phrase || findPreposition(phrase) || isCoordinator(phrase.first.previous)) return undefined;
  const subject = describePhrase(phrase);
  return subject?.number === number ? subject : undefined;
}

/** Whether token may name what the subject is, and not a quality of it: mi clase es inglés, es secreto de Estado. */
function mayBeNoun(token: Token, copula: Token, subject: Controller): boolean {
  const { word, entry, previous, next } = token;
  if (previous !== copula) return false;
  if (!isFormOf(copula, 'ser')) return isFormOf(copula, 'poner') && COSMETICS.has(word);
  if (LANGUAGES.has(word)) return LANGUAGE_CATEGORIES.has(getLemma(subject.head));
  if (DISHES.has(word)) return true;
  if (ABSTRACT_NOUNS.has(word)) return /^del?$/.test(next.word) || next.entry.adjective !== undefined;
  const isFeminineNoun =
    entry.isListed && /as?$/.test(entry.noun?.lemma ?? '') && entry.adjective?.gender === 'feminine';
  return isFeminineNoun && isUnambiguousSer(copula);
}

/** ella es puro nervio */
function mayModifyNextNoun(token: Token): boolean {
  return /^(puro|mero)$/.test(getLemma(token)) && token.next.tag === 'noun';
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
    (!isFormOf(copula, 'estar') &&
      !isUnambiguousSer(copula) &&
      /^(rápido|directo|derecho|recto|lento)$/.test(token.word)) ||
    (/^(claro|seguro|bueno|cierto)$/.test(token.word) && token.previous.word === ',');
  const isCompoundColor = COLORS.has(token.word) && ['adjective', 'noun'].includes(token.next.tag);
  const isProfession = token.entry.noun?.isPerson && !token.entry.noun.gender && adjective.number === controller.number;
  const isDoublet = token.next.next.entry.adjective?.lemma === adjective.lemma;
  if (
    mayBeNoun(token, copula, controller) ||
    mayModifyNextNoun(token) ||
    mayBeAdverb ||
    isCompoundColor ||
    isProfession ||
    isDoublet ||
    token.next.word === '/'
  ) {
    return undefined;
  }

  if (controller.gender) return inflectToAgree(token, adjective, controller);

  const sibling = findFeminineSibling(copula);
  if (sibling && sibling !== token)
    return inflectToAgree(token, adjective, { number: controller.number, head: sibling, gender: 'feminine' });
  // A likely subject cannot prove an error, but it gives the gender of a word that must change anyway.
  const likelySubject = differsInNumber(adjective, controller) ? findLikelySubject(copula, controller) : undefined;
  return inflectToAgree(token, adjective, likelySubject ?? controller);
}

/** ellas están vestido. The lexicon has this participle only as a noun, which cannot follow estar. */
function checkParticipleHomograph(token: Token): Finding | undefined {
  const copula = skipAdverbsBefore(token);
  if (!isFormOf(copula, 'estar') || !token.word.endsWith('o') || !hasTense(token, 'pastParticiple')) return undefined;
  const controller = findController(copula);
  return controller && inflectToAgree(token, createNominal(token.word, createParadigm(token.word)), controller);
}

/** ellas viven juntos, queremos viajar junto */
function checkJuntos(token: Token): Finding | undefined {
  const { entry, word, next } = token;
  const isPreposition = word === 'junto' && !isClauseBoundary(next);
  if (!entry.adjective || !/^juntos?$/.test(word) || isPreposition) return undefined;

  const verb = findPreviousToken(
    token,
    (other) => other.tag === 'verb' || other.tag === 'conjunction' || isDelimiter(other),
  );
  const controller = verb.tag === 'verb' ? findController(verb) : undefined;
  if (controller?.number !== 'plural') return undefined;

  // It may describe an object instead: guardan los libros juntos, lo pagan todo junto.
  const mayBeDescribed = (other: Token): boolean =>
    other.tag === 'name' ||
    (other.tag === 'pronoun' && (other.word !== 'todo' || word === 'junto')) ||
    (other.tag === 'noun' && other.word !== 'tiempo' && getNominal(other)?.gender !== 'feminine');
  const hasObjectPronoun = followsThirdPersonClitic(verb) || /los?$/.test(verb.word);
  const hasOtherNos = verb.previous.word === 'nos' && getFiniteReading(verb)?.person !== '1p';
  if (hasObjectPronoun || hasOtherNos || listTokens(verb, token).some(mayBeDescribed)) return undefined;
  return inflectToAgree(token, entry.adjective, controller);
}

/** mi abuela vive solo. Before other words, solo may mean "only". */
function checkSolo(token: Token): Finding | undefined {
  const { word, entry, previous, next } = token;
  if (
    word !== 'solo' ||
    !/^(|[.!?]|y|pero)$/.test(next.word) ||
    /^\.$|mente$/.test(next.next.word) ||
    !isFormOfAny(previous, SOLITARY_VERBS)
  )
    return undefined;
  const controller = findController(previous);
  return entry.adjective && controller && inflectToAgree(token, entry.adjective, controller);
}

/** ella habla de sí mismo */
function checkSiMismo(token: Token): Finding | undefined {
  const { entry, previous } = token;
  if (entry.adjective?.lemma !== 'mismo' || previous.word !== 'sí') return undefined;
  const verb = findPreviousToken(previous.previous, (other) => !isInsidePredicate(other));
  const hasObject = followsThirdPersonClitic(verb);
  const controller = verb.tag === 'verb' && !hasObject ? findController(verb) : undefined;
  return controller?.gender && inflectToAgree(token, entry.adjective, controller);
}

/** Returns the pronoun that adjective is said of: nos hace felices, me hacen sentir útil, les gusta estar solos. */
function findDescribedClitic(adjective: Token): Token | undefined {
  const verb = findPreviousToken(adjective, (token) => !isInsidePredicate(token));
  const { previous } = verb;
  if (isFormOf(verb, 'hacer')) return adjective.entry.adjective?.lemma === 'feliz' ? previous : undefined;
  const isCaused = verb.word === 'sentir' && isFormOf(previous, 'hacer');
  const isLiked = /^(ser|estar)$/.test(verb.word) && isFormOfAny(previous, LIKING_VERBS);
  return isCaused || isLiked ? previous.previous : undefined;
}

/** Le takes its gender from the person that it repeats: a mi hermana le gusta estar sola. */
function describeClitic(clitic: Token): Controller {
  const number = clitic.word.endsWith('s') ? 'plural' : 'singular';
  const phrase = /^les?$/.test(clitic.word) ? findPhraseEndingAt(skipAdverbsBefore(clitic)) : undefined;
  const opensSentence = phrase?.first.previous.word === 'a' && phrase.first.previous.previous.tag === 'boundary';
  const person = opensSentence ? describePhrase(phrase) : undefined;
  if (person?.isHuman && person.number === number && !EPICENE_NOUNS.has(getLemma(person.head))) return person;
  return { head: clitic, gender: /^las?$/.test(clitic.word) ? 'feminine' : undefined, number };
}

function checkAdjectiveOfClitic(token: Token): Finding | undefined {
  const { word, entry, previous, next } = token;
  const mayModifyOtherWord =
    next.tag === 'determiner' || next.tag === 'noun' || next.tag === 'verb' || previous.word === ',';
  const clitic = mayModifyOtherWord || ADVERBIAL_PREDICATES.has(word) ? undefined : findDescribedClitic(token);
  if (!entry.adjective || clitic?.tag !== 'clitic' || clitic.word === 'se') return undefined;
  return inflectToAgree(token, entry.adjective, describeClitic(clitic));
}

/** es divertida nadar */
function checkAdjectiveBeforeInfinitive(token: Token): Finding | undefined {
  const { entry, next } = token;

  if (entry.adjective?.gender !== 'feminine' || !isInfinitive(next) || (entry.isListed && entry.noun)) return undefined;
  const copula = skipAdverbsBefore(token);
  const opener = findBeforeVerbGroup(copula);
  const lacksSubject = isDelimiter(opener) || /^(y|pero|porque)$/.test(opener.word);
  if (!isFormOf(copula, 'ser') || getFiniteReading(copula)?.person !== '3s' || !lacksSubject) return undefined;
  return inflectToAgree(token, entry.adjective, { head: next, gender: 'masculine', number: 'singular' });
}

/** ¡Qué bonito es tu casa! */
function checkExclamation(token: Token): Finding | undefined {
  const { entry, previous, next: copula } = token;
  if (previous.word !== 'qué' || previous.previous.word !== '¡' || !entry.adjective) return undefined;
  const first = copula.next;
  const isCopula = isUnambiguousSer(copula) || isFormOf(copula, 'estar');
  const head = isCopula && isCentralDeterminer(first) ? findHeadNoun(first) : undefined;
  if (head?.next.word !== '!' || TIME_NOUNS.has(getLemma(head)) || findPreposition({ first, head })) return undefined;
  return inflectToAgree(token, entry.adjective, { head, ...getPhraseFeatures(head) });
}

export const predicateAdjectiveRules: Rule[] = [
  { check: checkPredicateAdjective, tags: ['adjective'] },
  { check: checkParticipleHomograph, tags: ['noun'] },
  { check: checkJuntos, tags: ['adjective'] },
  { check: checkSolo, tags: ['adverb'] },
  { check: checkSiMismo, tags: ['adjective', 'noun'] },
  { check: checkAdjectiveOfClitic, tags: ['adjective'] },
  { check: checkAdjectiveBeforeInfinitive, tags: ['adjective'] },
  { check: checkExclamation, tags: ['adjective', 'noun'] },
];
