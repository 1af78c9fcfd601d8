import {
  ANY_TOKEN,
  anyOf,
  areInAgreement,
  canBeAdjective,
  canBeCoreVerb,
  canBeFormOf,
  findPhraseEndingAt,
  findSubject,
  findSubordinator,
  findVerbAfterAdverbial,
  getDefiniteArticle,
  getFeatures,
  getPerson,
  hasNextToken,
  hasObjectPronoun,
  hasPreviousToken,
  isAdjective,
  isAdverb,
  isAnyOf,
  isBoundary,
  isClauseBoundary,
  isCourseName,
  isDelimiter,
  isDeterminer,
  isFiniteVerb,
  isFirstToken,
  isFollowedBy,
  isFormOf,
  isIn,
  isInflectionOf,
  isListed,
  isName,
  isNoun,
  isPlural,
  isPrecededBy,
  isSentenceInitial,
  isSingular,
  isVerb,
  matchAfter,
  matchBefore,
  mayQuantifySubject,
  noneOf,
  skipBackward,
  skipForward,
  type Token,
} from '../../analysis';
import {
  ADJECTIVES,
  ADVERBS,
  CONJUNCTIONS,
  DETERMINERS,
  MARKERS,
  NOUNS,
  PREPOSITIONS,
  VERBS,
} from '../../data/wordClasses';
import { CONTRACTIONS } from '../../lexicon/functionWords';
import { inflectNominal } from '../../lexicon/inflection';
import { getThirdPerson } from '../../lexicon/pronouns';
import { getPhraseText, prependWord, replaceToken, type Edit } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

function insertArticle(noun: Token): Edit {
  const article = isListed(noun) ? getDefiniteArticle(noun) : undefined;
  const contraction = article === 'el' ? CONTRACTIONS.get(noun.previous.word) : undefined;
  return contraction ? replaceToken(noun.previous, contraction) : prependWord(article, noun);
}

function requireArticle(noun: Token): Finding | undefined {
  return createFinding('requiredArticle', insertArticle(noun), { noun, previousWord: noun.previous });
}

/** The subject of gustar takes an article: me gusta música, me gustan el cine y música. */
function checkArticleAfterGustar(noun: Token, { mode }: RuleContext): Finding | undefined {
  const [firstItemEnd] = isDelimiter(noun.next) ? matchBefore(noun, ANY_TOKEN, 'y') : [];
  const firstItem = firstItemEnd && findPhraseEndingAt(firstItemEnd);
  const verb = skipBackward(firstItem?.firstToken ?? noun, ADVERBS.largeQuantity);
  if (!isIn(verb, VERBS.liking)) return undefined;
  // The noun may be the verb of the next clause: lo que me gusta cuesta poco.
  if (canBeCoreVerb(noun) && (mode === 'speech' || firstItem || findSubordinator(verb))) return undefined;
  // Two nouns of the same gender and number may share an article.
  if (firstItem && getDefiniteArticle(noun) === firstItem.firstToken.word) return undefined;
  return createFinding('subjectArticle', insertArticle(noun), { noun, verb });
}

/** The article of the subject of gustar precedes its adjective: me gusta buena música. */
function checkAdjectiveAfterGustar(adjective: Token): Finding | undefined {
  const { previous: verb, next: noun } = adjective;
  if (!isIn(verb, VERBS.liking) || !isIn(adjective, ADJECTIVES.prenominal) || !isSingular(noun)) return undefined;
  // "Buena parte" and "cierta música" are already determined.
  const isDetermined = isIn(noun, NOUNS.partitive) || isIn(adjective, ADJECTIVES.determining);
  if (isDetermined || !isListed(noun) || isIn(noun, NOUNS.stressedA) || !areInAgreement(adjective, noun))
    return undefined;
  return createFinding('subjectArticle', prependWord(getDefiniteArticle(noun), adjective), { noun, verb });
}

/** A kind that is loved or hated takes an article: odio arañas. So does the period after "durante": durante verano. */
function checkBareComplement(noun: Token): Finding | undefined {
  const isPeriod =
    noun.previous.word === 'durante' && !isPlural(noun) && !isAnyOf(noun, NOUNS.timeUnit, NOUNS.partitive, 'tiempo');
  const needsArticle = isPeriod || isIn(noun.previous, VERBS.withGenericObject);
  const mayBeVocative = isIn(noun, NOUNS.bareSubject) || hasObjectPronoun(noun.previous);
  return needsArticle && !mayBeVocative && !canBeAdjective(noun) ? requireArticle(noun) : undefined;
}

/** A school subject is used like a name: Historia es mi asignatura favorita. */
function isUsedAsName(noun: Token): boolean {
  return isIn(noun, NOUNS.bareSubject) || (isCourseName(noun) && hasNextToken(noun, MARKERS.courseDescription, 5));
}

/** A term that is being defined takes no article: felicidad es tener amigos. */
function opensDefinition(verb: Token): boolean {
  const opensDescription = isAnyOf(verb.next, isAdjective, isAdverb, DETERMINERS.predicateOpening);
  return isFormOf(verb, 'ser') && !opensDescription && !isFollowedBy(verb, ANY_TOKEN, ADVERBS.irregularComparative);
}

function opensSubordinateClause(token: Token): boolean {
  return isIn(token.previous, CONJUNCTIONS.beforeSubject) || isPrecededBy(token, isVerb, 'que');
}

/** The subject of a general statement takes an article: escuela es importante. A headline may omit it elsewhere. */
function checkBareSubject(noun: Token, { mode }: RuleContext): Finding | undefined {
  if (!opensSubordinateClause(noun) && !(isSentenceInitial(noun) && mode === 'writing')) return undefined;
  const mayBeAdjective = canBeAdjective(noun) && !isIn(noun, ADJECTIVES.language);
  if (mayBeAdjective || canBeCoreVerb(noun) || isUsedAsName(noun)) return undefined;

  const verb = skipForward(noun, isAdjective, 'no');
  if (getPerson(verb) !== getThirdPerson(getFeatures(noun).number)) return undefined;
  const isAboutPeople = isIn(noun, NOUNS.genericPeople) && !isAdjective(noun.next) && verb.word !== 'hay';
  const isGeneric = isAboutPeople || (isIn(verb, VERBS.generic) && !opensDefinition(verb));
  return isGeneric ? createFinding('subjectArticle', insertArticle(noun), { noun, verb }) : undefined;
}

/** A favourite that is named in one word takes an article: mi deporte favorito es tenis. */
function checkArticleAfterFavorito(noun: Token): Finding | undefined {
  const [, copula] = matchBefore(noun, ADJECTIVES.favorite, 'ser');
  const subject = copula && isClauseBoundary(noun.next) && !canBeAdjective(noun) ? findSubject(copula) : undefined;
  return subject && isIn(subject.head, NOUNS.category) ? requireArticle(noun) : undefined;
}

/** An event takes an article after "antes de" and "después de": después de desayuno. */
function checkArticleBeforeEvent(noun: Token): Finding | undefined {
  const isTimeReference = isIn(noun, NOUNS.dailyEvent) && isPrecededBy(noun, ADVERBS.relativeTime, 'de');
  return isTimeReference ? requireArticle(noun) : undefined;
}

function opensMainClause({ previous }: Token): boolean {
  return isAnyOf(previous, isBoundary, CONJUNCTIONS.contrastOrCause);
}

/** Returns the noun of a two-word time phrase that modifies a clause, and so is no heading: semana pasada. */
function findRelativePeriod(firstToken: Token): Token | undefined {
  const lastToken = firstToken.next;
  const noun = isInflectionOf(firstToken, 'próximo') ? lastToken : firstToken;
  if (!isIn(noun, NOUNS.calendarUnit) || (noun === firstToken && !isInflectionOf(lastToken, 'pasado')))
    return undefined;
  if (opensMainClause(firstToken)) return findVerbAfterAdverbial(lastToken) && noun;
  const endsClause = isAnyOf(firstToken.previous, isVerb, isNoun, isName) && isDelimiter(lastToken.next);
  return endsClause && hasPreviousToken(firstToken, isFiniteVerb) ? noun : undefined;
}

function findUniqueNoun(firstToken: Token): Token | undefined {
  const { word, previous, next } = firstToken;
  if (word === 'mayoría')
    return opensMainClause(firstToken) && isFollowedBy(firstToken, 'de', isDeterminer) ? firstToken : undefined;
  if (isInflectionOf(firstToken, 'mismo')) return isVerb(previous) && !isFormOf(previous, 'ser') ? next : undefined;
  return findRelativePeriod(firstToken);
}

/** A phrase with a unique referent takes an article: semana pasada, misma edad, mayoría de mis amigos. */
function checkDefinitePhrase(token: Token): Finding | undefined {
  const noun = findUniqueNoun(token);
  const article = noun && getDefiniteArticle(noun);
  if (!article) return undefined;
  const { adjective } = token.entry;
  const form = adjective && token !== noun ? inflectNominal(adjective, getFeatures(noun)) : token.word;
  const phrase = getPhraseText(token, token.next);
  return createFinding('definitePhrase', replaceToken(token, `${article} ${form}`), { phrase });
}

/** A title takes an article, unless it addresses the person: Señor García es mi jefe. */
function checkArticleBeforeTitle(title: Token): Finding | undefined {
  if (!isIn(title, NOUNS.title) || !isFirstToken(title) || hasNextToken(title, MARKERS.address)) return undefined;
  const opensPredicate = anyOf('mi', DETERMINERS.indefiniteSingular, (token) => isInflectionOf(token, 'nuestro'));
  const [, verb] = matchAfter(title, isName, anyOf('es', 'era'), opensPredicate);
  const edit = replaceToken(title, `${title.word.endsWith('a') ? 'la' : 'el'} ${title.word}`);
  return verb && createFinding('subjectArticle', edit, { noun: title.word, verb });
}

/** A noun after "todos" takes an article: todos días. */
function checkArticleAfterTodos(noun: Token): Finding | undefined {
  const [quantifier] = matchBefore(noun, DETERMINERS.allPlural);
  if (!quantifier || !isPlural(noun) || isAnyOf(noun, canBeAdjective, NOUNS.bareAfterTodos)) return undefined;
  const mayBeSubject = !isDeterminer(quantifier) || isPrecededBy(quantifier, 'ser') || mayQuantifySubject(quantifier);
  return mayBeSubject ? undefined : requireArticle(noun);
}

/** Whether a bare noun after governor and "en" may name a kind of place: estudió en colegio público. */
function mayNameKind(noun: Token, governor: Token): boolean {
  if (isAnyOf(noun, 'ciudad', 'futuro') || canBeFormOf(governor, VERBS.conversion)) return true;
  if (isIn(noun, NOUNS.sector)) return !isFormOf(governor, 'estar');
  return isAdjective(noun.next) && !isIn(noun.next, ADJECTIVES.schoolLevel);
}

/** A destination or a location takes an article: voy a playa, estudio en biblioteca. */
function checkArticleBeforePlace(noun: Token): Finding | undefined {
  if (!isIn(noun, NOUNS.place) || isName(skipForward(noun, PREPOSITIONS.formsOfDe))) return undefined;
  const [governor] = matchBefore(noun, noneOf(noun.word), 'en');
  const isSpecificPlace = governor ? !mayNameKind(noun, governor) : isPrecededBy(noun, VERBS.motion, 'a');
  return isSpecificPlace ? requireArticle(noun) : undefined;
}

export const missingArticleRules: Rule[] = [
  { check: checkArticleAfterGustar, tags: ['noun'] },
  { check: checkAdjectiveAfterGustar, tags: ['adjective'] },
  { check: checkBareComplement, tags: ['noun'] },
  { check: checkBareSubject, tags: ['noun'] },
  { check: checkArticleAfterFavorito, tags: ['noun'] },
  { check: checkArticleBeforeEvent, tags: ['noun'] },
  { check: checkDefinitePhrase, tags: ['noun', 'adjective'] },
  { check: checkArticleBeforeTitle, tags: ['noun', 'name'] },
  { check: checkArticleAfterTodos, tags: ['noun'] },
  { check: checkArticleBeforePlace, tags: ['noun'] },
];
