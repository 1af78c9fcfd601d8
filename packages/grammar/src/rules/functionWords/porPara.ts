import {
  anyOf,
  canBeParticiple,
  findPhraseEndingAt,
  findPreviousToken,
  getTense,
  hasNextToken,
  hasPreviousToken,
  isAdjective,
  isAdverb,
  isAnyOf,
  isDelimiter,
  isDeterminer,
  isFiniteVerb,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isInflectionOf,
  isNoun,
  isPartOfAmount,
  isPersonNoun,
  isPlural,
  isPrecededBy,
  isPronoun,
  isVerb,
  matchPhrase,
  noneOf,
  opensPersonPhrase,
  skipBackward,
  skipForward,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, DETERMINERS, MARKERS, NOUNS, PHRASES, PREPOSITIONS, VERBS } from '../../data/wordClasses';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

function opensReasonForThanks(preposition: Token): boolean {
  const followsThanks =
    isPrecededBy(preposition, noneOf('las'), 'gracias') ||
    isFormOf(skipBackward(preposition, isPersonNoun, isDeterminer, isAdverb, 'a'), 'agradecer');
  return (
    followsThanks &&
    !isFollowedBy(preposition, DETERMINERS.allPlural, isDelimiter) &&
    !isAnyOf(preposition.next, 'que', 'siempre')
  );
}

/** Before an infinitive, "para" may give a limit (muy triste para salir), unless the emotion is anticipation. */
function opensCauseOfEmotion(preposition: Token): boolean {
  const emotions = isInfinitive(preposition.next) ? ADJECTIVES.anticipation : ADJECTIVES.emotion;
  if (!isPrecededBy(preposition, noneOf('demasiado'), emotions) || isAnyOf(preposition.next, 'siempre', 'lo'))
    return false;
  return isFiniteVerb(findPreviousToken(preposition, anyOf('estar', 'sentir'), 4));
}

function opensDuration(preposition: Token): boolean {
  const unit = skipForward(preposition, isPartOfAmount);
  const isAmount = isAnyOf(unit, NOUNS.timeUnit, 'tiempo') && (unit !== preposition.next || isPlural(unit));
  const isLifetime = isFollowedBy(preposition, anyOf('toda', 'todo'), DETERMINERS.possessive, 'vida');
  if (!(isAmount || isLifetime) || isAnyOf(unit.next, isVerb, isAdjective)) return false;
  const verb = findPreviousToken(preposition, anyOf(isVerb, DETERMINERS.indefinite, isAdjective), 7);
  // A stay that is still going on may be planned for a period: estoy aquí para unos días.
  return isIn(verb, VERBS.durative) && !(isFormOf(verb, 'estar') && getTense(verb) === 'present');
}

/** A set phrase, a cause, a means and a duration take "por": para ejemplo, viví allí para dos años. */
function checkPara(preposition: Token): Finding | undefined {
  const { word, previous, next } = preposition;
  if (word !== 'para') return undefined;
  const edit = replaceToken(preposition, 'por');
  const phrase = isFormOf(previous, 'servir') ? undefined : matchPhrase(next, PHRASES.afterPor);
  if (phrase && !isAnyOf(phrase.lastToken.next, PREPOSITIONS.formsOfDe, 'que'))
    return createFinding('porInSetPhrase', edit, { phrase: phrase.text });
  if (opensReasonForThanks(preposition) && !matchPhrase(preposition, PHRASES.ordering))
    return createFinding('porForThanks', edit);
  if (opensCauseOfEmotion(preposition)) return createFinding('porForCause', edit, { emotion: previous });
  if (next.word === 'teléfono' && isIn(previous, VERBS.communication)) return createFinding('porForMeans', edit);
  return opensDuration(preposition) ? createFinding('porForDuration', edit) : undefined;
}

/** Whether por follows an object that is a means to an end: tengo tiempo por leer. */
function followsResource(preposition: Token): boolean {
  const phrase = findPhraseEndingAt(preposition.previous);
  if (!phrase || !isIn(phrase.head, NOUNS.resource)) return false;
  return isAnyOf(skipBackward(phrase.firstToken, isAdverb), 'tener', 'haber', 'necesitar', 'ser');
}

/** The person whom a thing is for takes "para": compré flores por mi madre, es fácil por ellos. */
function checkPorBeforeRecipient(preposition: Token): Finding | undefined {
  if (preposition.word !== 'por' || !opensPersonPhrase(preposition.next)) return undefined;
  // "Por mí mismo" means "unaided".
  if (hasNextToken(preposition, (token) => isInflectionOf(token, 'mismo'), 2)) return undefined;
  const object = findPhraseEndingAt(preposition.previous);
  const isNewObject =
    object &&
    isNoun(object.head) &&
    !isIn(object.firstToken, DETERMINERS.specific) &&
    !canBeParticiple(preposition.previous);
  const isGift = isNewObject && isIn(object.firstToken.previous, VERBS.providing);
  // A noun may give a cause instead: es difícil por los niños.
  const isEvaluation = isIn(preposition.previous, ADJECTIVES.relativeToPerson) && isPronoun(preposition.next);
  return isGift || isEvaluation ? createFinding('paraForBeneficiary', replaceToken(preposition, 'para')) : undefined;
}

/** Whether the words before preposition call for a purpose. Other infinitives may give a motive or a pending task. */
function awaitsPurpose(preposition: Token): boolean {
  const followsExcess = isPrecededBy(
    preposition,
    'demasiado',
    noneOf(ADJECTIVES.state, ADJECTIVES.mood, canBeParticiple),
  );
  if (followsExcess || isPrecededBy(preposition, noneOf('se'), MARKERS.purposeTaking)) return true;
  const governor = findPreviousToken(preposition, anyOf(isVerb, isAdjective, ADVERBS.only), 4);
  const followsEffort = isIn(governor, VERBS.goalDirected) && !isFormOf(preposition.previous, 'ser');
  return isIn(preposition.next, VERBS.goal) && (followsEffort || followsResource(preposition));
}

/** A purpose takes "para": estudio por ser médico, sirve por cortar. */
function checkPor(preposition: Token): Finding | undefined {
  const { word, previous: governor, next: verb } = preposition;
  if (word !== 'por' || !isInfinitive(verb) || !awaitsPurpose(preposition)) return undefined;
  // "Por ser" gives a cause (lo uso por ser gratis), unless it follows an effort.
  const mayBeCause = isIn(verb, VERBS.causeInfinitive) || (verb.word === 'ser' && !isIn(governor, MARKERS.effort));
  const isReduplication = hasPreviousToken(preposition, verb.word, 4);
  const blamesExcess = isAnyOf(verb.next, 'tanto', 'demasiado');
  if (mayBeCause || isReduplication || blamesExcess) return undefined;
  return createFinding('paraForPurpose', replaceToken(preposition, 'para'), { verb });
}

export const porParaRules: Rule[] = [
  { check: checkPara, tags: ['preposition'] },
  { check: checkPor, tags: ['preposition'] },
  { check: checkPorBeforeRecipient, tags: ['preposition'] },
];
