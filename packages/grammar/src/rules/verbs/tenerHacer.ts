import type { Tense } from '@coach/spanish';
import {
  anyOf,
  findPreverbalToken,
  findSubject,
  findSubordinator,
  getFiniteReading,
  getTense,
  hasHumanSubject,
  hasNextToken,
  hasObjectPronoun,
  isAdjective,
  isAnyOf,
  isClauseBoundary,
  isDelimiter,
  isFiniteVerb,
  isFollowedBy,
  isFormOf,
  isIn,
  isName,
  isNumeral,
  isSerOrEstar,
  isUnambiguousSer,
  reconjugateVerb,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, MARKERS, NOUNS, VERBS } from '../../data/wordClasses';
import { replaceToken, replaceVerb } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** In these tenses, years after a copula are a duration: estuve dos años. */
const DURATION_TENSES = new Set<Tense>(['preterite', 'future', 'conditional']);

function precedesAge(verb: Token): boolean {
  const unit = skipForward(verb, isNumeral, 'y');
  if (!isNumeral(verb.next) || unit.word !== 'años' || isAnyOf(unit.next, ADJECTIVES.sizeComparative, 'más'))
    return false;
  const endsAge = isAnyOf(unit.next, isDelimiter, MARKERS.afterAge) || isFollowedBy(unit, 'de', 'edad');
  return endsAge || findPreverbalToken(verb).word === 'cuando';
}

/** An age takes tener: soy veinte años. */
function checkAge(verb: Token): Finding | undefined {
  const tense = isSerOrEstar(verb) ? getTense(verb) : undefined;
  if (!tense || DURATION_TENSES.has(tense) || !precedesAge(verb)) return undefined;
  const isAboutPerson = hasHumanSubject(verb) || (isIn(verb, VERBS.ageCopula) && !findSubject(verb)?.number);
  return isAboutPerson ? createFinding('age', replaceVerb(verb, 'tener')) : undefined;
}

/** A sensation that is a noun takes tener: estoy hambre. */
function checkSensation(verb: Token): Finding | undefined {
  if (!isSerOrEstar(verb)) return undefined;
  const noun = skipForward(verb, MARKERS.intensity);
  const isSensation =
    (isIn(noun, NOUNS.sensation) && isFormOf(verb, 'estar')) ||
    (isIn(noun, NOUNS.personalCondition) && hasHumanSubject(verb));
  return isSensation ? createFinding('sensation', replaceVerb(verb, 'tener'), { noun }) : undefined;
}

/** "Frío" is also an adjective, so it needs a quantifier or a setting to name the weather. */
function isWeatherNoun(noun: Token, verb: Token): boolean {
  if (isName(noun) || isAdjective(noun.next)) return false;
  if (noun.word !== 'frío') return isIn(noun, NOUNS.weather);
  const hasSetting = [verb.previous, noun.next].some(anyOf('hoy', 'afuera'));
  return noun.previous.word === 'mucho' || (isUnambiguousSer(verb) && hasSetting);
}

/** The weather takes hacer: es calor, está mucho frío. */
function checkWeather(verb: Token): Finding | undefined {
  const reading = isSerOrEstar(verb) ? getFiniteReading(verb) : undefined;
  // After a verb, the subject is a clause: lo que necesito es sol.
  if (!reading || reading.person === '2s' || isFiniteVerb(verb.previous)) return undefined;
  const noun = skipForward(verb, MARKERS.intensity);
  if (!isWeatherNoun(noun, verb) || findSubject(verb)) return undefined;
  const form = reconjugateVerb(reading, { infinitive: 'hacer', person: '3s' });
  return createFinding('weather', replaceToken(verb, form), { noun });
}

/** A state that is an adjective takes estar: tengo cansado. With an object pronoun, tener is correct: me tiene harto. */
function checkTenerWithState(verb: Token): Finding | undefined {
  if (!isFormOf(verb, 'tener') || hasObjectPronoun(verb)) return undefined;
  const adjective = skipForward(verb, ADVERBS.degree);
  const isState = isAdjective(adjective) && isAnyOf(adjective, ADJECTIVES.mood, ADJECTIVES.emotion);
  if (!isState || !isClauseBoundary(adjective.next)) return undefined;

  // The object may be a relative (el pie que tengo mojado), or follow a second adjective.
  const mayHaveObject = findSubordinator(verb)?.word === 'que' || hasNextToken(adjective, 'a', 3);
  return mayHaveObject ? undefined : createFinding('state', replaceVerb(verb, 'estar'), { state: adjective });
}

export const tenerHacerRules: Rule[] = [
  { check: checkAge, tags: ['verb'] },
  { check: checkSensation, tags: ['verb'] },
  { check: checkWeather, tags: ['verb'] },
  { check: checkTenerWithState, tags: ['verb'] },
];
