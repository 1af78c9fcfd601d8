import {
  ANY_TOKEN,
  anyOf,
  BOUNDARY,
  canBeParticiple,
  findCopulaComplement,
  findFollowingNoun,
  findHeadNoun,
  findNextToken,
  findPreverbalToken,
  findPreviousToken,
  findSubject,
  getLemma,
  getTense,
  hasHumanSubject,
  hasPreviousToken,
  hasTense,
  isAdjective,
  isAdverb,
  isAnyOf,
  isBoundary,
  isClauseBoundary,
  isClitic,
  isDeterminer,
  isFollowedBy,
  isFormOf,
  isGerund,
  isIn,
  isInflectionOf,
  isName,
  isNumeral,
  isPersonNoun,
  isPlainDeterminer,
  isPrecededBy,
  isPreposition,
  isSubjectPronoun,
  isUnambiguousSer,
  matchAfter,
  matchPhrase,
  matchSequence,
  noneOf,
  skipBackward,
  type Subject,
  type Token,
} from '../../analysis';
import { findLikedTheme } from '../../analysis/impliedSubjects';
import { readMap } from '../../data/tables';
import {
  ADJECTIVES,
  ADVERBS,
  CONJUNCTIONS,
  DETERMINERS,
  MARKERS,
  NOUNS,
  PHRASES,
  PREPOSITIONS,
  PRONOUNS,
} from '../../data/wordClasses';
import { removeContractedArticle } from '../../lexicon/functionWords';
import { getPhraseText, replaceVerb } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

const STATE_PREPOSITIONS = readMap('tables/state-prepositions.tsv', 'adjective', 'preposition');

/** Whether verb may only put focus on its complement: es aquí donde vivo. */
function mayBeCleft(verb: Token): boolean {
  const token = findNextToken(verb, anyOf(PRONOUNS.cleft, CONJUNCTIONS.contrastOrCause, 'así', 'ya'), 8);
  return isIn(token, PRONOUNS.cleft);
}

/** Whether the tense, a time adverb or a cause ties the predicate of verb to one occasion. */
function isLimitedInTime(verb: Token, adjective: Token): boolean {
  const hasTimeAdverb = hasPreviousToken(verb, ADVERBS.presentMoment, 3) || isIn(adjective.next, ADVERBS.presentMoment);
  return getTense(verb) === 'preterite' || hasTimeAdverb || isFollowedBy(adjective, 'por', isDeterminer);
}

function isStateAdjective(adjective: Token, verb: Token): boolean {
  const { next } = adjective;
  const lemma = getLemma(adjective);
  const isPassive = next.word === 'por' && canBeParticiple(adjective) && !hasTense(verb, 'present');
  if (!isAdjective(adjective) || isPassive) return false;
  // A graded adjective may name a trait: es muy listo para su edad, la casa es muy abierta.
  if (isIn(adjective, ADJECTIVES.traitWhenGraded) && isIn(adjective.previous, ADVERBS.degree)) return false;
  if (isIn(adjective, ADJECTIVES.state)) return !isIn(next, ADJECTIVES.classifying);
  if (isIn(adjective, ADJECTIVES.personalState)) return hasHumanSubject(verb);
  if (isIn(adjective, ADJECTIVES.physicalState)) {
    const subjectHead = findSubject(verb)?.head ?? BOUNDARY;
    return hasTense(verb, 'present') && isClauseBoundary(next) && isIn(subjectHead, NOUNS.physicalObject);
  }
  if (isIn(adjective, ADJECTIVES.passingMood)) return isLimitedInTime(verb, adjective) && hasHumanSubject(verb);
  if (lemma === 'junto') return hasHumanSubject(verb) && isClauseBoundary(next);
  // "Seguro de sí" is a trait, and a thing is "seguro de usar" or "aburrido de leer".
  if (isIn(adjective, ADJECTIVES.personalStateWithDe))
    return hasHumanSubject(verb) && isFollowedBy(adjective, 'de', noneOf(PRONOUNS.stressedReflexive));

  return STATE_PREPOSITIONS.get(lemma) === removeContractedArticle(next.word);
}

/** Returns the words from complement on that name a state of the subject of verb. */
function findState(verb: Token, complement: Token): string | undefined {
  const { word, next } = complement;
  if (word === 'de' && next.word === 'acuerdo') return hasHumanSubject(verb) ? 'de acuerdo' : undefined;
  const isCondition =
    isClauseBoundary(next) &&
    complement.previous.word !== 'más' &&
    (word === 'bien' || (word === 'mal' && hasHumanSubject(verb)));
  return isCondition || isStateAdjective(complement, verb) ? word : undefined;
}

/** A state takes estar: soy cansado, somos bien. */
function checkSerWithState(verb: Token): Finding | undefined {
  if (!isFormOf(verb, 'ser') || verb.word === 'sé') return undefined;
  const complement = findCopulaComplement(verb);
  // "Fue" may be a form of ir (fue contento a casa) or open a passive (fue situado), unless the adjective is graded.
  const isGraded = isIn(complement.previous, ADVERBS.degree) && !isIn(complement.next, PREPOSITIONS.direction);
  const isCopula = isUnambiguousSer(verb) || (isAdjective(complement) && isGraded && !isClitic(verb.previous));
  const state = isCopula ? findState(verb, complement) : undefined;
  return state ? createFinding('state', replaceVerb(verb, 'estar'), { state }) : undefined;
}

/** "Así" or a question word before verb may be its predicate: ¿cómo eres en clase? */
function hasFrontedPredicate(verb: Token): boolean {
  if (verb.previous.word === 'así') return true;
  const questionWord = findPreviousToken(verb, PRONOUNS.predicateInterrogative, 3);
  return !isBoundary(questionWord) && !isPreposition(questionWord.previous);
}

/** Whether the phrase at firstToken names a companion and ends the predicate: soy con mis amigos. */
function opensCompany(firstToken: Token): boolean {
  const companion = firstToken.word === 'con' ? (findHeadNoun(firstToken.next) ?? firstToken.next) : BOUNDARY;
  return (
    isAnyOf(companion, isSubjectPronoun, isPersonNoun, NOUNS.humanGroup) &&
    isIn(findPreverbalToken(firstToken.previous), CONJUNCTIONS.temporal)
  );
}

/** Returns the adverb or the noun of a complement of place that begins at firstToken. */
function findLocation(firstToken: Token): Token | undefined {
  const { word, next } = firstToken;
  if (matchPhrase(firstToken, PHRASES.location) || matchSequence(firstToken, ['a', isNumeral, NOUNS.distanceUnit]))
    return firstToken;
  if (isFollowedBy(firstToken, ANY_TOKEN, isNumeral)) return undefined;
  if (isIn(firstToken, ADVERBS.place)) return firstToken;
  if (opensCompany(firstToken)) return findHeadNoun(next) ?? next;

  if (word !== 'en' || isAnyOf(next, MARKERS.adverbialAfterEn, NOUNS.adverbialAfterEn)) return undefined;
  const [, adverbialNoun] = matchAfter(firstToken, DETERMINERS.definiteSingular, NOUNS.adverbialAfterEn);
  return adverbialNoun && adverbialNoun.word !== 'parte' ? undefined : (findHeadNoun(next) ?? next);
}

function opensPredicate(token: Token): boolean {
  return isIn(token, ADVERBS.degree) || (isPlainDeterminer(token) && !isInflectionOf(token, 'todo'));
}

/** Returns the place that is liked in the clause before verb: me gusta mi barrio, pero es lejos. */
function findTopic(verb: Token): Subject | undefined {
  const conjunction = findPreverbalToken(verb);
  return isIn(conjunction, CONJUNCTIONS.contrastOrCause) ? findLikedTheme(skipBackward(conjunction, ',')) : undefined;
}

function hasLocatableSubject(verb: Token, location: Token): boolean {
  const isTimeAtSchool =
    verb.word === 'era' && isPrecededBy(verb, isBoundary, 'cuando') && isIn(location, NOUNS.school);
  if (isTimeAtSchool || hasHumanSubject(verb)) return true;
  const subject = findSubject(verb) ?? findTopic(verb);
  // A place may stand for what is held there: el colegio es en inglés, el campamento es en julio.
  if (!subject || isAnyOf(location, NOUNS.time, ADJECTIVES.language, 'línea')) return false;
  const isPlaceName =
    isName(subject.head) &&
    subject.firstToken === subject.head &&
    (isName(location) || isIn(subject.head, NOUNS.placeName));
  return isPlaceName || isIn(subject.head, NOUNS.locatable);
}

/** The location of a person or a thing takes estar: soy en casa, el banco es cerca. */
function checkSerWithLocation(verb: Token): Finding | undefined {
  if (!isUnambiguousSer(verb)) return undefined;
  const complement = findCopulaComplement(verb);
  const location = findLocation(complement);
  if (!location || !hasLocatableSubject(verb, location)) return undefined;
  const precedesAdjective = isAnyOf(location, isAdverb, isName) && isAdjective(location.next);
  const precedesPredicate = precedesAdjective || (!isPreposition(location) && opensPredicate(location.next));
  if (precedesPredicate || mayBeCleft(verb) || hasFrontedPredicate(verb)) return undefined;
  const lastToken =
    matchPhrase(complement, PHRASES.location)?.lastToken ?? findFollowingNoun(location, isNumeral) ?? location;
  return createFinding('location', replaceVerb(verb, 'estar'), { complement: getPhraseText(complement, lastToken) });
}

/** A question about the location of a person or a thing takes estar: ¿dónde es mi libro? */
function checkSerInWhereQuestion(verb: Token): Finding | undefined {
  if (!isUnambiguousSer(verb) || !isPrecededBy(verb, noneOf(isPreposition), 'dónde')) return undefined;
  const isLocatable =
    hasHumanSubject(verb) || isAnyOf(findHeadNoun(verb.next) ?? BOUNDARY, isPersonNoun, NOUNS.locatable);
  return isLocatable ? createFinding('location', replaceVerb(verb, 'estar'), { complement: 'dónde' }) : undefined;
}

/** The progressive takes estar: soy estudiando. */
function checkSerWithGerund(verb: Token): Finding | undefined {
  const gerund = verb.next;
  if (!isGerund(gerund) || !isUnambiguousSer(verb)) return undefined;
  // The gerund may name a method: la mejor manera es practicando.
  const mayNameMethod = !hasHumanSubject(verb) && (!isAnyOf(verb.previous, isBoundary, 'y') || mayBeCleft(verb));
  return mayNameMethod ? undefined : createFinding('serWithGerund', replaceVerb(verb, 'estar'), { gerund });
}

export const serForEstarRules: Rule[] = [
  { check: checkSerWithState, tags: ['verb'] },
  { check: checkSerWithLocation, tags: ['verb'] },
  { check: checkSerInWhereQuestion, tags: ['verb'] },
  { check: checkSerWithGerund, tags: ['verb'] },
];
