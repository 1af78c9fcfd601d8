import {
  ANY_TOKEN,
  anyOf,
  canBeAdjective,
  canBeFormOf,
  continuesList,
  endsPhraseOf,
  findListStart,
  findNextClauseVerb,
  findPreviousToken,
  getIndefiniteArticle,
  hasObjectPronoun,
  hasPreviousToken,
  isAdjective,
  isAnyOf,
  isClauseBoundary,
  isDeterminer,
  isFollowedBy,
  isFormOf,
  isIn,
  isName,
  isNumeral,
  isPersonNoun,
  isPlural,
  isPrecededBy,
  isPreposition,
  isSingular,
  isVerb,
  matchBefore,
  mayQuantifySubject,
  noneOf,
  skipBackward,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, DETERMINERS, MARKERS, NOUNS, PHRASES, PREPOSITIONS, VERBS } from '../../data/wordClasses';
import { prependWord } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';
import { namesSomeOfKind, requireArticle, requireEitherArticle } from './findings';

/** A kind that is loved or hated takes an article: odio arañas. So does the period after "durante": durante verano. */
function checkBareComplement(noun: Token): Finding | undefined {
  const isPeriod =
    noun.previous.word === 'durante' && !isPlural(noun) && !isAnyOf(noun, NOUNS.timeUnit, NOUNS.partitive, 'tiempo');
  const needsArticle = isPeriod || (isIn(noun.previous, VERBS.withGenericObject) && !namesSomeOfKind(noun));
  const mayBeVocative = isIn(noun, NOUNS.bareSubject) || hasObjectPronoun(noun.previous);
  return needsArticle && !mayBeVocative && !canBeAdjective(noun) ? requireArticle(noun) : undefined;
}

/** An event takes an article after "antes de" and "después de": después de desayuno. */
function checkArticleBeforeEvent(noun: Token): Finding | undefined {
  const isTimeReference = isIn(noun, NOUNS.dailyEvent) && isPrecededBy(noun, ADVERBS.relativeTime, 'de');
  return isTimeReference ? requireArticle(noun) : undefined;
}

/** A noun after "todos" takes an article: todos días. */
function checkArticleAfterTodos(noun: Token): Finding | undefined {
  const [quantifier] = matchBefore(noun, DETERMINERS.allPlural);
  const mayBePredicate = canBeAdjective(noun) && !(isPersonNoun(noun) && findNextClauseVerb(noun));
  if (!quantifier || !isPlural(noun) || mayBePredicate || isIn(noun, NOUNS.bareAfterTodos)) return undefined;
  const mayBeSubject = !isDeterminer(quantifier) || isPrecededBy(quantifier, 'ser') || mayQuantifySubject(quantifier);
  return mayBeSubject ? undefined : requireArticle(noun);
}

/** Whether a bare noun after governor and "en" may name a kind of place: estudió en colegio público. */
function mayNameKind(noun: Token, governor: Token): boolean {
  if (isIn(noun, NOUNS.bareAfterEn) || isIn(governor, MARKERS.beforeField)) return true;
  if (hasPreviousToken(noun, (token) => canBeFormOf(token, VERBS.conversion))) return true;
  if (isIn(noun, NOUNS.sector)) return !isFormOf(governor, 'estar') && noun.next.word !== 'de';
  return isAdjective(noun.next) && !isIn(noun.next, ADJECTIVES.schoolLevel);
}

/** "A" opens a destination after a verb of motion, unless it closes a range: de isla a isla. */
function isDestination(noun: Token): boolean {
  const verb = findPreviousToken(noun, anyOf(isVerb, noun.word));
  return noun.previous.word === 'a' && (isIn(verb, VERBS.motion) || (isVerb(verb) && isIn(noun, NOUNS.school)));
}

/** A destination or a location takes an article: voy a playa, estudio en biblioteca. */
function checkArticleBeforePlace(noun: Token): Finding | undefined {
  if (!isIn(noun, NOUNS.place) || isAnyOf(skipForward(noun, PREPOSITIONS.formsOfDe), isName, isNumeral))
    return undefined;
  const [governor] = matchBefore(noun, noneOf(noun.word), 'en');
  if (governor ? mayNameKind(noun, governor) : !isDestination(noun)) return undefined;
  return isIn(noun, NOUNS.uniquePlace) ? requireArticle(noun) : requireEitherArticle(noun);
}

/** School and university take an article after a preposition: tarea para escuela. After "de" they may name a kind. */
function checkArticleBeforeSchool(noun: Token): Finding | undefined {
  const isSchool = isIn(noun, NOUNS.school) && isIn(noun, NOUNS.place);
  const followsPreposition = isIn(noun.previous, PREPOSITIONS.beforeSchool) || isIn(noun.previous, VERBS.schooling);
  return isSchool && followsPreposition ? requireArticle(noun) : undefined;
}

/** What a position refers to takes an article: cerca de estación, al final de película. */
function checkArticleAfterPosition(noun: Token): Finding | undefined {
  if (!isPrecededBy(noun, ANY_TOKEN, 'de') || !isSingular(noun) || isIn(noun, NOUNS.bareAfterPosition))
    return undefined;
  const isReference = isAnyOf(noun, NOUNS.count, NOUNS.place) && endsPhraseOf(noun.previous, PHRASES.position);
  return isReference && !isName(noun.next) ? requireArticle(noun) : undefined;
}

/** What is feared is a whole kind, and takes an article: tengo miedo de arañas. */
function checkFearedKind(noun: Token): Finding | undefined {
  const isKind = isPlural(noun) && isClauseBoundary(noun.next) && !isAnyOf(noun.next, 'que', 'como');
  return isKind && isPrecededBy(noun, NOUNS.fear, anyOf('de', 'a')) ? requireArticle(noun) : undefined;
}

/** An indefinite article does not cover a later noun for another person: tengo una hermana y hermano. */
function checkCoordinatedPerson(noun: Token): Finding | undefined {
  if (!isIn(noun, NOUNS.kin) || !isSingular(noun) || noun.next.word === 'de' || !continuesList(noun)) return undefined;
  const listStart = findListStart(noun);
  if (!isIn(listStart, DETERMINERS.indefiniteSingular) || !isFormOf(listStart.previous, 'tener')) return undefined;
  return createFinding('requiredArticle', prependWord(getIndefiniteArticle(noun), noun), {
    noun,
    previousWord: noun.previous,
  });
}

/** A part of the body takes an article after a verb with its owner's pronoun: me duele cabeza, me lavo manos. */
function checkArticleBeforeBodyPart(noun: Token): Finding | undefined {
  const verb = skipBackward(noun, ADVERBS.largeQuantity);
  const isOwned = isIn(noun, NOUNS.bodyPart) && isIn(verb, VERBS.bodily) && hasObjectPronoun(verb);
  // A pair of nouns may omit both articles: se lavó cara y manos.
  return isOwned && !isFollowedBy(noun, 'y', NOUNS.bodyPart) ? requireArticle(noun) : undefined;
}

/** A title takes an article after a preposition: hablé con señor García. */
function checkTitleAfterPreposition(title: Token): Finding | undefined {
  return isIn(title, NOUNS.title) && isPreposition(title.previous) && isName(title.next)
    ? requireArticle(title)
    : undefined;
}

/** One thing that is counted takes an article: leí libro, tengo perro muy grande. A possession alone may omit it. */
function checkBareCountNoun(noun: Token): Finding | undefined {
  if (!isIn(noun, NOUNS.count) || !isSingular(noun) || isAnyOf(noun, NOUNS.bareObject, NOUNS.time)) return undefined;
  const verb = noun.previous;
  const isDescribed = isIn(verb, VERBS.describedObject) && isFollowedBy(noun, 'muy', isAdjective);
  if (!isDescribed && !isIn(verb, VERBS.specificObject)) return undefined;
  const isReduplicated = isFollowedBy(noun, ANY_TOKEN, noun.word);
  return isReduplicated || hasPreviousToken(verb, MARKERS.negativeContext, 3) ? undefined : requireEitherArticle(noun);
}

export const complementArticleRules: Rule[] = [
  { check: checkBareComplement, tags: ['noun'] },
  { check: checkArticleBeforeEvent, tags: ['noun'] },
  { check: checkArticleAfterTodos, tags: ['noun'] },
  { check: checkArticleBeforePlace, tags: ['noun'] },
  { check: checkArticleBeforeSchool, tags: ['noun'] },
  { check: checkArticleAfterPosition, tags: ['noun'] },
  { check: checkFearedKind, tags: ['noun'] },
  { check: checkCoordinatedPerson, tags: ['noun'] },
  { check: checkArticleBeforeBodyPart, tags: ['noun'] },
  { check: checkTitleAfterPreposition, tags: ['noun'] },
  { check: checkBareCountNoun, tags: ['noun'] },
];
