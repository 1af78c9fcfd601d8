import {
  ANY_TOKEN,
  anyOf,
  areInAgreement,
  canBeAdjective,
  canBeCoreVerb,
  canBeSubjunctive,
  continuesList,
  findHeadNoun,
  findListStart,
  findOutermostPhrase,
  findPreposition,
  findPreverbalPhrase,
  findSubordinator,
  getDefiniteArticle,
  getFeatures,
  getPerson,
  getTense,
  hasNextToken,
  hasPreviousToken,
  isAdjective,
  isAdverb,
  isAnyOf,
  isBoundary,
  isClitic,
  isComparativeQue,
  isCourseName,
  isFirstToken,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isInflectionOf,
  isListed,
  isMentionedWord,
  isName,
  isNoun,
  isPersonNoun,
  isPrecededBy,
  isSingular,
  isVerb,
  matchAfter,
  noneOf,
  skipBackward,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, CONJUNCTIONS, DETERMINERS, MARKERS, NOUNS, VERBS } from '../../data/wordClasses';
import { getThirdPerson } from '../../lexicon/pronouns';
import { prependWord, replaceToken } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';
import { insertArticle, namesSomeOfKind, sharesArticle } from './findings';

/** In the conditional, a verb of liking makes a request, and its subject needs no article: me gustaría agua. */
function isRequest(verb: Token): boolean {
  return getTense(verb) === 'conditional';
}

/** Returns the verb of liking whose subject is noun, or a list that includes noun. */
function findLikingVerb(noun: Token): Token | undefined {
  const listStart = continuesList(noun) ? findListStart(noun) : noun;
  const verb = skipBackward(listStart, ADVERBS.largeQuantity);
  const isLiked =
    isIn(verb, VERBS.liking) || (isAnyOf(verb, 'interesar', 'fascinar') && isClitic(verb.previous) && isSingular(noun));
  const isIndependentItem = listStart === noun || !(canBeCoreVerb(noun) || sharesArticle(noun));
  return isLiked && isIndependentItem && !isRequest(verb) ? verb : undefined;
}

/** The subject of gustar takes an article: me gusta música, me gustan el cine y música. */
function checkArticleAfterGustar(noun: Token, { mode }: RuleContext): Finding | undefined {
  const verb = findLikingVerb(noun);
  if (!verb || isAnyOf(noun, namesSomeOfKind, NOUNS.extent, NOUNS.month, 'gracias')) return undefined;
  // After a subject, the word says how that is liked: el café me gusta negro.
  if (canBeAdjective(noun) && findPreverbalPhrase(verb)?.isHuman === false) return undefined;

  // The noun may be the verb of the next clause: lo que me gusta cuesta poco.
  const mayBeVerb = canBeCoreVerb(noun) && (mode === 'speech' || findSubordinator(verb) !== undefined);
  const mayBeVocative = mode === 'speech' && isPersonNoun(noun) && isSingular(noun);
  return mayBeVerb || mayBeVocative ? undefined : createFinding('subjectArticle', insertArticle(noun), { noun, verb });
}

/** The article of the subject of gustar precedes its adjective: me gusta buena música. */
function checkAdjectiveAfterGustar(adjective: Token): Finding | undefined {
  const { previous: verb, next: noun } = adjective;
  if (!isIn(verb, VERBS.liking) || !isIn(adjective, ADJECTIVES.prenominal) || !isSingular(noun)) return undefined;
  // "Buena parte" and "cierta música" are already determined.
  const isDetermined = isIn(noun, NOUNS.partitive) || isIn(adjective, ADJECTIVES.determining);
  if (isDetermined || isRequest(verb)) return undefined;
  if (!isListed(noun) || isIn(noun, NOUNS.stressedA) || !areInAgreement(adjective, noun)) return undefined;
  return createFinding('subjectArticle', prependWord(getDefiniteArticle(noun), adjective), { noun, verb });
}

/** A school subject is used like a name: Historia es mi asignatura favorita. */
function isUsedAsName(noun: Token): boolean {
  return isIn(noun, NOUNS.bareSubject) || (isCourseName(noun) && hasNextToken(noun, MARKERS.courseDescription, 5));
}

/** A term that is being defined takes no article: felicidad es tener amigos. */
function opensDefinition(verb: Token): boolean {
  const opensDescription = isAnyOf(verb.next, isAdjective, isAdverb, DETERMINERS.predicateOpening);
  const opensSuperlative =
    isFollowedBy(verb, ANY_TOKEN, ADVERBS.irregularComparative) ||
    isFollowedBy(verb, DETERMINERS.definite, isNoun, 'más');
  return isFormOf(verb, 'ser') && !opensDescription && !opensSuperlative;
}

function opensSubordinateClause(noun: Token): boolean {
  const opener = skipBackward(noun, ADVERBS.sentential);
  return (
    isIn(opener, CONJUNCTIONS.beforeSubject) || (isPrecededBy(noun, noneOf('y'), 'que') && !isComparativeQue(opener))
  );
}

/** Whether only an adverbial precedes noun in its sentence: hoy, gente viaja más. */
function opensSentence(noun: Token): boolean {
  const opener = skipBackward(noun, ADVERBS.sentential);
  if (opener.word !== ',') return isBoundary(opener);
  const phrase = findOutermostPhrase(opener.previous);
  return (
    !hasPreviousToken(noun, isVerb) &&
    (!phrase || findPreposition(phrase) !== undefined) &&
    !isPersonNoun(opener.previous)
  );
}

/** A verb with no complement of its own may have the thing before it as its object: carne no come, miedo me da. */
function mayBeFrontedObject(noun: Token, verb: Token): boolean {
  if (isIn(verb, VERBS.light)) return true;
  const hasInfinitive = isInfinitive(verb.next) || isFollowedBy(verb, anyOf('a', 'que'), isInfinitive);
  const object = isIn(verb.next, DETERMINERS.contracted) ? undefined : findHeadNoun(verb.next);
  const hasObject = object !== undefined && !isAnyOf(object, isPersonNoun, NOUNS.sentient, NOUNS.time);
  const isAgent = isAnyOf(noun, isPersonNoun, NOUNS.genericPeople) && !isAnyOf(verb, 'tener', 'necesitar', 'querer');
  return !hasInfinitive && !hasObject && !isAgent;
}

/** The capital that opens a sentence may hide a name: Canela duerme mucho. */
function mayBeName(noun: Token): boolean {
  return !isListed(noun) || (isFirstToken(noun) && isSingular(noun) && !isAnyOf(noun, NOUNS.mass, NOUNS.school));
}

/** Whether the predicate of verb fits a person, a pet or a title: Coco es una película. */
function describesNamedThing(verb: Token): boolean {
  return hasNextToken(verb, anyOf(isPersonNoun, NOUNS.named, ADJECTIVES.personal, ADJECTIVES.personalState), 3);
}

/** A subject before its verb takes an article: escuela es importante. With an adjective, a plural may omit it. */
function checkBareSubject(noun: Token, { mode }: RuleContext): Finding | undefined {
  const isSubordinate = opensSubordinateClause(noun);
  if (!isSubordinate && !(mode === 'writing' && opensSentence(noun))) return undefined;
  const mayBeAdjective =
    canBeAdjective(noun) && !isIn(noun, ADJECTIVES.language) && !(isPersonNoun(noun) && isListed(noun));
  const mayBeVerb = canBeCoreVerb(noun) || (isSubordinate && canBeSubjunctive(noun) && !isIn(noun, NOUNS.count));
  if (mayBeAdjective || mayBeVerb || isUsedAsName(noun) || isMentionedWord(noun)) return undefined;

  const verb = skipForward(noun, isAdjective, isClitic, ADVERBS.preverbal);
  if (getPerson(verb) !== getThirdPerson(getFeatures(noun).number)) return undefined;
  const needsArticle = isIn(verb, VERBS.generic)
    ? !opensDefinition(verb) && !(mayBeName(noun) && describesNamedThing(verb))
    : !isAdjective(noun.next) && !mayBeName(noun) && !mayBeFrontedObject(noun, verb);
  return needsArticle ? createFinding('subjectArticle', insertArticle(noun), { noun, verb }) : undefined;
}

/** A title takes an article, unless it addresses the person: Señor García es mi jefe. */
function checkArticleBeforeTitle(title: Token): Finding | undefined {
  if (!isIn(title, NOUNS.title) || !isFirstToken(title) || hasNextToken(title, MARKERS.address)) return undefined;
  const opensPredicate = anyOf('mi', DETERMINERS.indefiniteSingular, (token) => isInflectionOf(token, 'nuestro'));
  const [, verb] = matchAfter(title, isName, anyOf('es', 'era'), opensPredicate);
  const edit = replaceToken(title, `${title.word.endsWith('a') ? 'la' : 'el'} ${title.word}`);
  return verb && createFinding('subjectArticle', edit, { noun: title.word, verb });
}

export const subjectArticleRules: Rule[] = [
  { check: checkArticleAfterGustar, tags: ['noun'] },
  { check: checkAdjectiveAfterGustar, tags: ['adjective'] },
  { check: checkBareSubject, tags: ['noun'] },
  { check: checkArticleBeforeTitle, tags: ['noun', 'name'] },
];
