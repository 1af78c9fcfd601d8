import {
  anyOf,
  BOUNDARY,
  canBeAdjectiveOf,
  endsPhraseOf,
  findConjugatedVerb,
  findHeadNoun,
  findPreverbalToken,
  findPreviousToken,
  getLemma,
  getPerson,
  hasAttachedPronoun,
  hasNextToken,
  hasPreviousToken,
  hasTense,
  isAdjective,
  isAnyOf,
  isBoundary,
  isClitic,
  isComparativeQue,
  isConjunction,
  isFiniteVerb,
  isIn,
  isNoun,
  isNumeral,
  isPersonNoun,
  isPlainDeterminer,
  isPrecededBy,
  isPreposition,
  isPronoun,
  isSubjectPronoun,
  isUnknown,
  isVerb,
  listTokens,
  matchPhrase,
  skipBackward,
  type Token,
} from '../analysis';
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
  VERBS,
} from '../data/wordClasses';
import { isThirdPerson } from '../lexicon/pronouns';

/** A longer run of words with no verb more likely holds a misheard verb than awaits one. */
const MAX_FRAGMENT_WORD_COUNT = 7;

/** False for an empty transcript, and for one of hesitation sounds alone. */
export function hasWords(transcript: string): boolean {
  return transcript.split(' ').some((word) => word !== '' && !MARKERS.hesitation.has(word));
}

function requiresNextWord(token: Token): boolean {
  if (isIn(token, PRONOUNS.interrogative)) return isVerb(token.previous);
  const isFunctionWord = isAnyOf(token, isPreposition, isConjunction, isClitic, PRONOUNS.accusative);
  return (
    isFunctionWord ||
    isAnyOf(token, DETERMINERS.rarelyFinal, ADJECTIVES.shortened, ADVERBS.proclitic, ADVERBS.sequencing)
  );
}

/** Whether token is an adjective whose noun is still to come. A definite object or predicate may omit its noun. */
function awaitsNoun(token: Token): boolean {
  if (!canBeAdjectiveOf(token, ADJECTIVES.prenominalAfterDeterminer)) return false;
  const determiner = skipBackward(token, ADVERBS.proclitic);
  return (
    isAnyOf(determiner, DETERMINERS.indefinite, DETERMINERS.possessive) ||
    isPrecededBy(token, isPreposition, DETERMINERS.definite)
  );
}

function isQuestionWord(token: Token): boolean {
  const opensUtterance = isBoundary(skipBackward(token, isPreposition, 'y', 'hola'));
  return (
    isIn(token, PRONOUNS.interrogative) ||
    (opensUtterance && isIn(token, PRONOUNS.unaccentedInterrogative) && token.word !== 'cuando')
  );
}

/** Whether the complement of verb precedes it, as a pronoun, a question word or the antecedent of a relative. */
function followsComplement(verb: Token): boolean {
  const conjugatedVerb = findConjugatedVerb(verb) ?? verb;
  if (isIn(conjugatedVerb.previous, PRONOUNS.accusative)) return true;

  const preverbalToken = findPreverbalToken(conjugatedVerb);
  const followsTheme = isAnyOf(preverbalToken, isNoun, PRONOUNS.neuter) && !hasPreviousToken(preverbalToken, 'a', 3);
  if (isIn(verb, VERBS.liking) && followsTheme) return !isIn(preverbalToken, NOUNS.time);

  const opener = findPreviousToken(
    conjugatedVerb,
    anyOf(isQuestionWord, PRONOUNS.relative, isFiniteVerb, isConjunction),
  );
  const isEmbedded = hasPreviousToken(opener, isFiniteVerb);
  const hasThirdPerson = isThirdPerson(getPerson(conjugatedVerb));
  // A copula right after a question word awaits its subject: dónde está.
  const awaitsSubject = hasThirdPerson && isIn(verb, VERBS.neverFinal) && opener.next === verb;
  if (isQuestionWord(opener)) return !awaitsSubject || isAnyOf(opener, 'cuánto', 'cuanto');
  // A relative after a noun may be the subject: una amiga que tiene.
  const mayBeSubject = hasThirdPerson && preverbalToken === opener && isAnyOf(opener.previous, isNoun, isAdjective);
  const isRelative =
    isIn(opener, PRONOUNS.relative) && (opener.word !== 'que' || isAnyOf(opener.previous, isNoun, isPronoun));
  return isRelative && isEmbedded && !mayBeSubject;
}

function isCommand(verb: Token): boolean {
  return hasTense(verb, 'imperativeAffirmative') && isAnyOf(verb.previous, isBoundary, 'favor');
}

/** Whether verb answers a question whose object it omits: no quiero, sí me gusta. */
function isEllipticalAnswer(verb: Token): boolean {
  const particle = skipBackward(verb, isClitic);
  if (particle.word === 'sí') return isIn(verb, VERBS.liking);
  return particle.word === 'no' && !isIn(verb, VERBS.neverFinal);
}

function awaitsComplement(verb: Token): boolean {
  if (!isVerb(verb)) return false;
  // Only the likeliest reading counts: "sé" is a form of saber far more often than of ser.
  const infinitive = getLemma(verb);
  const takesComplement =
    VERBS.complementTaking.has(infinitive) || (isFiniteVerb(verb) && VERBS.complementTakingWhenFinite.has(infinitive));
  return takesComplement && !isAnyOf(verb, hasAttachedPronoun, followsComplement, isCommand, isEllipticalAnswer);
}

/** Whether the phrase at firstToken is a subject or a setting, which announces a verb, and not a short answer. */
function announcesVerb(firstToken: Token): boolean {
  if (matchPhrase(firstToken, PHRASES.opening) || isSubjectPronoun(firstToken)) return true;
  const isSetting = isIn(firstToken, PREPOSITIONS.setting);
  const phraseStart = isSetting ? firstToken.next : firstToken;
  if (isIn(phraseStart, DETERMINERS.possessive)) return true;

  const isDefinite = isAnyOf(phraseStart, DETERMINERS.definite, DETERMINERS.demonstrative, DETERMINERS.universal);
  const head = isSetting || isDefinite ? findHeadNoun(phraseStart) : undefined;
  return head !== undefined && isAnyOf(head, NOUNS.time, NOUNS.topic, isPersonNoun);
}

function opensClause(token: Token): boolean {
  const isComparison = token.word === 'como' || isComparativeQue(token);
  return isConjunction(token) && !isComparison && !isAnyOf(token, CONJUNCTIONS.listing, 'ni');
}

/** An object or a predicate right after another noun phrase shows that the verb between them was misheard. */
function opensComplement(token: Token): boolean {
  const opensPhrase = isAnyOf(token, isPlainDeterminer, isNumeral, isPronoun);
  const mayBeSubject = isAnyOf(token, DETERMINERS.possessive, isSubjectPronoun);
  return opensPhrase && !mayBeSubject && isAnyOf(token.previous, isNoun, isAdjective, isPronoun);
}

/** Whether the clause that ends at lastToken has only its subject or its setting so far. */
function awaitsVerb(lastToken: Token): boolean {
  const startsClause = ({ previous }: Token): boolean => isAnyOf(previous, isBoundary, opensClause);
  const clauseStart = startsClause(lastToken)
    ? lastToken
    : findPreviousToken(lastToken, startsClause, MAX_FRAGMENT_WORD_COUNT - 1);
  if (listTokens(clauseStart, lastToken).some(anyOf(isFiniteVerb, isUnknown, opensComplement))) return false;
  return announcesVerb(clauseStart.word === 'y' ? clauseStart.next : clauseStart);
}

/** Whether tokens are a subordinate clause alone. A recognizer also writes "si" for the answer in "sí, me gusta". */
function awaitsMainClause(tokens: Token[]): boolean {
  const [firstToken = BOUNDARY] = tokens;
  const [verb, secondVerb] = tokens.filter(isFiniteVerb);
  if (!isIn(firstToken, CONJUNCTIONS.adverbial) || !verb || secondVerb) return false;
  // The tagger allows one verb in a clause, so it may have read the main verb as a noun: cuando llueve juego en casa.
  const mayHaveMainVerb = hasNextToken(
    verb.next,
    (token) => token.entry.hasCoreVerb && isAnyOf(token.previous, isNoun, isAdjective),
  );
  return !mayHaveMainVerb && !(firstToken.word === 'si' && isIn(verb, VERBS.liking));
}

function awaitsContinuation(token: Token): boolean {
  if (endsPhraseOf(token, PHRASES.continuing)) return true;
  return isAnyOf(token, requiresNextWord, awaitsNoun, awaitsComplement, awaitsVerb);
}

/** Whether tagged tokens stop where a sentence cannot, so that the speaker is thinking and has not finished. */
export function isUnfinishedUtterance(tokens: Token[]): boolean {
  const lastToken = tokens.at(-1) ?? BOUNDARY;
  if (isIn(lastToken, MARKERS.hesitation)) return true;
  if (endsPhraseOf(lastToken, PHRASES.closing) || tokens.every(({ word }) => word === 'si')) return false;
  const isTimePhrase = matchPhrase(tokens[0] ?? BOUNDARY, PHRASES.futureTime)?.lastToken === lastToken;
  if (isTimePhrase || awaitsMainClause(tokens)) return true;
  if (lastToken.word === 'poco') return isPrecededBy(lastToken, anyOf(isNoun, VERBS.neverFinal), 'un');
  if (!isIn(lastToken, ADVERBS.optionalModifier)) return awaitsContinuation(lastToken);

  // A final modifier ends the sentence only when the words before it could, or when it grades a liking.
  const modifiedToken = skipBackward(lastToken, ADVERBS.optionalModifier);
  if (isBoundary(modifiedToken)) return awaitsVerb(lastToken);
  return !isIn(modifiedToken, VERBS.liking) && awaitsContinuation(modifiedToken);
}
