import {
  anyOf,
  findPreviousToken,
  getLemma,
  isAdjective,
  isAnyOf,
  isDelimiter,
  isDeterminer,
  isFiniteVerb,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isNumeral,
  isPlural,
  isPrecededBy,
  isVerb,
  matchPhrase,
  noneOf,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, DETERMINERS, MARKERS, NOUNS, PHRASES, PREPOSITIONS, VERBS } from '../../data/wordClasses';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

function opensReasonForThanks(preposition: Token): boolean {
  return (
    isPrecededBy(preposition, noneOf('las'), 'gracias') &&
    !isFollowedBy(preposition, DETERMINERS.allPlural, isDelimiter)
  );
}

function opensCauseOfEmotion(preposition: Token): boolean {
  if (!isPrecededBy(preposition, noneOf('demasiado'), ADJECTIVES.emotion) || preposition.next.word === 'siempre')
    return false;
  return isFiniteVerb(findPreviousToken(preposition, 'estar', 3));
}

function isPartOfAmount(token: Token): boolean {
  return isAnyOf(token, isNumeral, ADVERBS.approximation, DETERMINERS.amount);
}

function opensDuration(preposition: Token): boolean {
  const unit = skipForward(preposition, isPartOfAmount);
  const isQuantified = unit !== preposition.next || isPlural(unit);
  if (!isQuantified || !isAnyOf(unit, NOUNS.timeUnit, 'tiempo') || isAnyOf(unit.next, isVerb, isAdjective))
    return false;
  return isIn(findPreviousToken(preposition, anyOf(isVerb, isDeterminer, isAdjective), 4), VERBS.durative);
}

/** A set phrase, a cause, a means and a duration take "por": para ejemplo, viví allí para dos años. */
function checkPara(preposition: Token): Finding | undefined {
  const { word, previous, next } = preposition;
  if (word !== 'para') return undefined;
  const edit = replaceToken(preposition, 'por');
  const phrase = isFormOf(previous, 'servir') ? undefined : matchPhrase(next, PHRASES.afterPor);
  if (phrase && !isAnyOf(phrase.lastToken.next, PREPOSITIONS.formsOfDe, 'que'))
    return createFinding('porInSetPhrase', edit, { phrase: phrase.text });
  if (opensReasonForThanks(preposition)) return createFinding('porForThanks', edit);
  if (opensCauseOfEmotion(preposition)) return createFinding('porForCause', edit, { emotion: previous });
  if (next.word === 'teléfono' && isIn(previous, VERBS.communication)) return createFinding('porForMeans', edit);
  return opensDuration(preposition) ? createFinding('porForDuration', edit) : undefined;
}

/** A purpose takes "para": estudio por ser médico, sirve por cortar. */
function checkPor(preposition: Token): Finding | undefined {
  const { word, previous: governor, next: verb } = preposition;
  if (word !== 'por' || !isInfinitive(verb) || !isPrecededBy(preposition, noneOf('se'), MARKERS.purposeTaking))
    return undefined;
  // "Por ser" gives a cause (lo uso por ser gratis), unless it follows an effort.
  const mayBeCause = isIn(verb, VERBS.causeInfinitive) || (verb.word === 'ser' && !isIn(governor, MARKERS.effort));
  const isReduplication = getLemma(governor) === verb.word;
  if (mayBeCause || isReduplication) return undefined;
  return createFinding('paraForPurpose', replaceToken(preposition, 'para'), { verb });
}

export const porParaRules: Rule[] = [
  { check: checkPara, tags: ['preposition'] },
  { check: checkPor, tags: ['preposition'] },
];
