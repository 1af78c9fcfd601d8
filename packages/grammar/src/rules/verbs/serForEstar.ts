import {
  ANY_TOKEN,
  BOUNDARY,
  canBeParticiple,
  findCopulaComplement,
  findHeadNoun,
  findPreviousToken,
  findSubject,
  getLemma,
  hasHumanSubject,
  hasNextToken,
  hasTense,
  isAdjective,
  isAdverb,
  isAnyOf,
  isBoundary,
  isClauseBoundary,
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
  isUnambiguousSer,
  matchAfter,
  noneOf,
  type Token,
} from '../../analysis';
import { readMap } from '../../data/tables';
import { ADJECTIVES, ADVERBS, DETERMINERS, MARKERS, NOUNS, PREPOSITIONS, PRONOUNS } from '../../data/wordClasses';
import { replaceVerb } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

const STATE_PREPOSITIONS = readMap('tables/state-prepositions.tsv', 'adjective', 'preposition');

/** Whether verb may only put focus on its complement: es aquí donde vivo. */
function mayBeCleft(verb: Token): boolean {
  return hasNextToken(verb, PRONOUNS.cleft, 8);
}

function isStateAdjective(adjective: Token, verb: Token): boolean {
  const { next } = adjective;
  const lemma = getLemma(adjective);
  const isPassive = next.word === 'por' && canBeParticiple(adjective) && !hasTense(verb, 'present');
  if (!isAdjective(adjective) || isPassive) return false;
  if (isIn(adjective, ADJECTIVES.state)) return true;
  if (isIn(adjective, ADJECTIVES.personalState)) return hasHumanSubject(verb);
  if (isIn(adjective, ADJECTIVES.physicalState)) {
    const subjectHead = findSubject(verb)?.head ?? BOUNDARY;
    return hasTense(verb, 'present') && isClauseBoundary(next) && isIn(subjectHead, NOUNS.physicalObject);
  }
  if (lemma === 'junto') return hasHumanSubject(verb) && isClauseBoundary(next);
  // "Seguro de sí" is a trait, and a thing is "seguro de usar".
  if (lemma === 'seguro')
    return hasHumanSubject(verb) && isFollowedBy(adjective, 'de', noneOf(PRONOUNS.stressedReflexive));
  return STATE_PREPOSITIONS.get(lemma) === next.word;
}

/** Returns the words from complement on that name a state of the subject of verb. */
function findState(verb: Token, complement: Token): string | undefined {
  const { word, next } = complement;
  if (word === 'de' && next.word === 'acuerdo') return hasHumanSubject(verb) ? 'de acuerdo' : undefined;
  const isCondition = isClauseBoundary(next) && (word === 'bien' || (word === 'mal' && hasHumanSubject(verb)));
  return isCondition || isStateAdjective(complement, verb) ? word : undefined;
}

/** A state takes estar: soy cansado, somos bien. */
function checkSerWithState(verb: Token): Finding | undefined {
  if (!isFormOf(verb, 'ser') || verb.word === 'sé') return undefined;
  const complement = findCopulaComplement(verb);
  // "Fue" may be a form of ir (fue contento a casa) or open a passive (fue situado), unless the adjective is graded.
  const isGraded =
    complement.previous.word === 'muy' && isAdjective(complement) && !isIn(complement.next, PREPOSITIONS.direction);
  const state = isUnambiguousSer(verb) || isGraded ? findState(verb, complement) : undefined;
  return state ? createFinding('state', replaceVerb(verb, 'estar'), { state }) : undefined;
}

/** A question word before verb may be its predicate: ¿cómo eres en clase? */
function hasFrontedPredicate(verb: Token): boolean {
  const questionWord = findPreviousToken(verb, PRONOUNS.predicateInterrogative, 3);
  return !isBoundary(questionWord) && !isPreposition(questionWord.previous);
}

/** Returns the adverb or the noun of a complement of place that begins at firstToken. */
function findLocation(firstToken: Token): Token | undefined {
  const { word, next } = firstToken;
  if (isFollowedBy(firstToken, ANY_TOKEN, isNumeral)) return undefined;
  if (isIn(firstToken, ADVERBS.place)) return firstToken;
  if (word !== 'en' || isAnyOf(next, MARKERS.adverbialAfterEn, NOUNS.adverbialAfterEn)) return undefined;
  const [, adverbialNoun] = matchAfter(firstToken, DETERMINERS.definiteSingular, NOUNS.adverbialAfterEn);
  return adverbialNoun && adverbialNoun.word !== 'parte' ? undefined : (findHeadNoun(next) ?? next);
}

function opensPredicate(token: Token): boolean {
  return isIn(token, ADVERBS.degree) || (isPlainDeterminer(token) && !isInflectionOf(token, 'todo'));
}

function hasLocatableSubject(verb: Token, location: Token): boolean {
  const isTimeAtSchool =
    verb.word === 'era' && isPrecededBy(verb, isBoundary, 'cuando') && isIn(location, NOUNS.school);
  if (isTimeAtSchool || hasHumanSubject(verb)) return true;
  const subject = findSubject(verb);
  if (!subject) return false;
  const isPlaceName = isName(subject.head) && subject.firstToken === subject.head && isName(location);
  return isPlaceName || isIn(subject.head, NOUNS.locatable);
}

/** The location of a person or a thing takes estar: soy en casa, el banco es cerca. */
function checkSerWithLocation(verb: Token): Finding | undefined {
  if (!isUnambiguousSer(verb)) return undefined;
  const complement = findCopulaComplement(verb);
  const location = findLocation(complement);
  if (!location || !hasLocatableSubject(verb, location)) return undefined;
  const precedesAdjective = isAnyOf(location, isAdverb, isName) && isAdjective(location.next);
  if (precedesAdjective || opensPredicate(location.next) || mayBeCleft(verb) || hasFrontedPredicate(verb))
    return undefined;
  return createFinding('location', replaceVerb(verb, 'estar'), { complement });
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
