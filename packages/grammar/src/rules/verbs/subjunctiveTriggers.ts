import {
  anyOf,
  findAntecedent,
  findHeadNoun,
  findPreverbalToken,
  findPreviousToken,
  findSubject,
  getTense,
  hasNextToken,
  hasObjectPronoun,
  hasPreviousToken,
  isAdverb,
  isAnyOf,
  isDelimiter,
  isDeterminer,
  isFiniteVerb,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isLikelySubjunctive,
  isPrecededBy,
  isVerb,
  matchAfter,
  matchBefore,
  matchPhrase,
  mayOpenQuestion,
  noneOf,
  skipBackward,
  skipForward,
  type Token,
} from '../../analysis';
import {
  ADJECTIVES,
  ADVERBS,
  DETERMINERS,
  MARKERS,
  NOUNS,
  PHRASES,
  PREPOSITIONS,
  PRONOUNS,
  VERBS,
} from '../../data/wordClasses';

export interface Trigger {
  firstToken: Token;
  lastToken: Token;
  /** The verb whose tense decides that of the subjunctive. */
  mainVerb: Token;
}

function findConjunctionTrigger(token: Token): Trigger | undefined {
  const conjunction = matchPhrase(token, PHRASES.subjunctiveTrigger);
  if (!conjunction) return undefined;
  // "Para que" may be the question "para qué" without its accent.
  const mayBeQuestion =
    token.previous.word === ',' ? mayOpenQuestion(token) : isAnyOf(token.previous, isDelimiter, 'saber');
  const isLeadingQuestion = token.word === 'no' && hasNextToken(token, '?');

  if ((token.word === 'para' && mayBeQuestion) || isLeadingQuestion || endsRelativeClause(token)) return undefined;
  return { firstToken: token, lastToken: conjunction.lastToken, mainVerb: findPreviousToken(token, isFiniteVerb) };
}

/** When verb may have another object, "que" may describe addressee: lo recomiendo a los jóvenes que viajan. */
function mayHaveRelativeClause(addressee: Token, verb: Token): boolean {
  const hasOtherObject =
    isIn(verb.previous, PRONOUNS.accusative) || hasNextToken(addressee.next, anyOf('que', isInfinitive));
  return hasOtherObject || isIn(addressee, NOUNS.genericPeople);
}

/** Returns the token that may open the clause of verb, after its preposition or the person that it addresses. */
function findClauseOpener(verb: Token): Token {
  if (isFormOf(verb, 'alegrar')) return skipForward(verb, 'de');
  const isAddressed = isIn(verb, VERBS.influence) && isIn(verb.next, PREPOSITIONS.formsOfA);
  const addressee = isAddressed ? findHeadNoun(skipForward(verb, 'a')) : undefined;
  return addressee && !mayHaveRelativeClause(addressee, verb)
    ? addressee.next
    : skipForward(verb, ADVERBS.largeQuantity);
}

/** "Que" after hacer may instead follow a time or a comparison: ¿cuánto hace que vives aquí? */
function isCausativeHacer(verb: Token): boolean {
  if (verb.next.word !== 'que' || !isFormOf(verb, 'hacer') || hasObjectPronoun(verb)) return false;
  return !hasPreviousToken(verb, anyOf(PRONOUNS.interrogative, MARKERS.comparative, NOUNS.time, 'que'), 4);
}

/** Whether "que" after verb may open a reason (no molestes que estudio) or a result (tanto la quiero que lloro). */
function mayPrecedeReasonOrResult(verb: Token): boolean {
  const isCommand = getTense(verb) === 'presentSubjunctive' && isDelimiter(findPreverbalToken(verb));
  return isCommand || isIn(verb, VERBS.waitCommand) || hasPreviousToken(verb, 'tanto', 2);
}

/** A second relative may follow the verb of a first one: una canción que me gusta que se llama así. */
function endsRelativeClause(verb: Token): boolean {
  const relative = findPreverbalToken(verb);
  return relative.word === 'que' && (relative.previous.word === 'lo' || findAntecedent(verb) !== undefined);
}

function findVerbTrigger(verb: Token): Trigger | undefined {
  const lastToken = findClauseOpener(verb);
  if (lastToken.word !== 'que' || mayPrecedeReasonOrResult(verb) || endsRelativeClause(verb)) return undefined;
  if (isIn(verb, VERBS.ownBelief) && isPrecededBy(verb, noneOf('¿'), 'no'))
    return { firstToken: verb.previous, lastToken, mainVerb: verb };

  const isDeniedDoubt = isFormOf(verb, 'dudar') && hasPreviousToken(verb, anyOf('no', MARKERS.negative, 'quién'), 5);
  const isTrigger = isAnyOf(verb, VERBS.subjunctiveTrigger, isCausativeHacer) && !isDeniedDoubt;
  return isTrigger ? { firstToken: verb, lastToken, mainVerb: verb } : undefined;
}

function opensComparison(adjective: Token, copula: Token): boolean {
  if (isAnyOf(adjective.previous, ADVERBS.comparative, 'tan')) return true;
  const precedesSecondTerm =
    isFollowedBy(adjective, 'que', isDeterminer) || isFollowedBy(adjective, 'que', noneOf(isVerb), 'y');
  return adjective.word === 'mejor' && (precedesSecondTerm || findSubject(copula) !== undefined);
}

function findAdjectiveTrigger(adjective: Token): Trigger | undefined {
  if (adjective.next.word !== 'que' || !isIn(adjective, ADJECTIVES.subjunctiveTrigger)) return undefined;
  const copula = skipBackward(adjective, isAdverb);
  if (!isFormOf(copula, 'ser') || opensComparison(adjective, copula)) return undefined;
  return { firstToken: copula, lastToken: adjective.next, mainVerb: copula };
}

/** Whether a bare "que" after emotion gives its cause, unlike in "un miedo que paraliza" and "tan feliz que lloro". */
function isFeltEmotion(emotion: Token): boolean {
  const verb = skipBackward(emotion, 'muy', 'mucho', 'un', 'poco', 'de');
  return emotion.previous.word !== 'un' && isAnyOf(verb, 'estar', 'sentir', 'tener') && !isLikelySubjunctive(verb);
}

function findEmotionTrigger(emotion: Token): Trigger | undefined {
  if (!isIn(emotion, MARKERS.emotionBeforeDeQue)) return undefined;
  const lastToken =
    matchAfter(emotion, 'de', 'que')[1] ?? (isFeltEmotion(emotion) ? matchAfter(emotion, 'que')[0] : undefined);
  return lastToken && { firstToken: emotion, lastToken, mainVerb: findPreviousToken(emotion, isFiniteVerb) };
}

/** A noun may evaluate a clause as an adjective does: es una pena que. */
function findNounTrigger(noun: Token): Trigger | undefined {
  const [copula] =
    noun.next.word === 'que' && isIn(noun, NOUNS.subjunctiveTrigger)
      ? matchBefore(noun, 'ser', DETERMINERS.indefiniteSingular)
      : [];
  return copula && { firstToken: copula, lastToken: noun.next, mainVerb: copula };
}

/** Returns the expression with token as its main word, when the clause after it takes the subjunctive. */
export function findTrigger(token: Token): Trigger | undefined {
  return (
    findConjunctionTrigger(token) ??
    findVerbTrigger(token) ??
    findAdjectiveTrigger(token) ??
    findEmotionTrigger(token) ??
    findNounTrigger(token)
  );
}
