import {
  anyOf,
  findHeadNoun,
  findNextToken,
  findPhraseEndingAt,
  findPreposition,
  findPreverbalPhrase,
  findPreverbalToken,
  getDefiniteArticle,
  getFeatures,
  getFiniteReading,
  getLemma,
  getPerson,
  hasPreviousToken,
  isAdverb,
  isAnyOf,
  isClauseBoundary,
  isClitic,
  isDelimiter,
  isFiniteVerb,
  isIn,
  isInfinitive,
  isListSeparator,
  isName,
  isPersonNoun,
  isPlural,
  isPreposition,
  isPronoun,
  isSubjectPronoun,
  isUnknown,
  isVerb,
  listAttachedPronouns,
  listTokens,
  reconjugateVerb,
  skipBackward,
  skipForward,
  type FiniteReading,
  type NounPhrase,
  type Subject,
  type Token,
} from '../../analysis';
import { CONJUNCTIONS, DETERMINERS, NOUNS, PREPOSITIONS, PRONOUNS, VERBS } from '../../data/wordClasses';
import type { GrammaticalNumber } from '../../lexicon/inflection';
import {
  DATIVES_BY_PERSON,
  DATIVES_BY_STRESSED_PRONOUN,
  getThirdPerson,
  isFirstPerson,
  isThirdPerson,
  STRESSED_PRONOUNS_BY_SUBJECT,
} from '../../lexicon/pronouns';
import { getInlineText, prependWord, replaceToken, replaceTokens, type Edit } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';

/** The cause of the feeling, which is the subject of the verb. The person who feels it is the experiencer. */
interface Theme {
  head: Token;
  number: GrammaticalNumber;
}

function precedesBareInfinitive(head: Token): boolean {
  const verb = findNextToken(head, anyOf(isVerb, isClauseBoundary));
  return isInfinitive(verb) && !isPreposition(verb.previous);
}

/** A phrase after the verb may say when or how much: me duele todos los días, me gusta un montón. */
function mayBeAdverbial({ firstToken, head }: NounPhrase): boolean {
  const isLikedPeriod =
    isIn(firstToken.previous, VERBS.liking) &&
    isIn(firstToken, DETERMINERS.definitePlural) &&
    !precedesBareInfinitive(head);
  return isAnyOf(head, NOUNS.extent, 'gracias') || (isIn(head, NOUNS.time) && !isLikedPeriod);
}

export function findThemeAfter(origin: Token): Theme | undefined {
  const firstToken = skipForward(origin, isAdverb);
  if (isInfinitive(firstToken) || isIn(firstToken, PRONOUNS.thirdSingularSubject))
    return { head: firstToken, number: 'singular' };
  // A loanword has no readings, so its article gives the number: el rugby.
  const isSingularLoanword = isUnknown(firstToken.next) && !firstToken.next.word.endsWith('s');
  if (isIn(firstToken, DETERMINERS.definiteSingular) && isSingularLoanword)
    return { head: firstToken.next, number: 'singular' };

  const head = findHeadNoun(firstToken);
  if (!head || isIn(firstToken, DETERMINERS.contracted) || mayBeAdverbial({ firstToken, head })) return undefined;
  const { number } = getFeatures(head);
  return number && { head, number };
}

function conjugateForTheme(reading: FiniteReading, theme: Theme): string | undefined {
  return reconjugateVerb(reading, { person: getThirdPerson(theme.number) });
}

function mayFollowTheme(verb: Token): boolean {
  const opener = findPreverbalToken(verb);
  if (opener.word === 'qué' || (opener.word === 'que' && !isAnyOf(opener.previous, isVerb, 'así', 'ya'))) return true;
  const phrase = findPreverbalPhrase(verb);
  return phrase !== undefined && !phrase.isHuman && phrase.person === getPerson(verb);
}

/** Whether a singular theme may take a plural verb, as the first of a list or as a kind: todo tipo de películas. */
function mayBePluralTheme({ head }: Theme): boolean {
  const link = findNextToken(head, isClauseBoundary);
  const opensList = isListSeparator(link) || (link.word === 'como' && hasPreviousToken(head, 'tanto', 2));
  return !isInfinitive(head) && ((opensList && !isIn(link.next, CONJUNCTIONS.contrastOrCause)) || head.word === 'tipo');
}

/** The verb agrees with its theme: me gusta los perros, me gustan bailar. */
function checkThemeAgreement(verb: Token): Finding | undefined {
  if (!isIn(verb, VERBS.experiencer) || !isIn(verb.previous, PRONOUNS.dative)) return undefined;
  const reading = getFiniteReading(verb);
  const theme = findThemeAfter(verb);
  if (!reading || !theme || conjugateForTheme(reading, theme) === verb.word) return undefined;

  const precedesMeasure = reading.infinitive === 'importar' && verb.next.word === 'un';
  const isTransitiveUse = !isThirdPerson(reading.person) && !VERBS.liking.has(reading.infinitive);
  if (precedesMeasure || isTransitiveUse || mayFollowTheme(verb)) return undefined;
  if (reading.person === '3p' && mayBePluralTheme(theme)) return undefined;
  const edit = replaceToken(verb, conjugateForTheme(reading, theme));
  return createFinding('themeAgreement', edit, { verb: reading.infinitive, theme: theme.head });
}

function getStressedForm(token: Token): string {
  return STRESSED_PRONOUNS_BY_SUBJECT.get(token.word) ?? getInlineText(token);
}

/** The experiencer is not the subject, and needs an indirect object pronoun: yo gusto el café, gusto de bailar. */
function checkPersonalConstruction(verb: Token): Finding | undefined {
  const reading = isIn(verb, VERBS.liking) && !isClitic(verb.previous) ? getFiniteReading(verb) : undefined;
  if (!reading) return undefined;
  const phrase = findPreverbalPhrase(verb);
  const experiencer = phrase?.isHuman ? phrase : undefined;
  const { person } = experiencer ?? reading;

  // "Gustar de" is correct but literary; in the first person it is a transfer from Portuguese.
  const complementStart = skipForward(verb, isAdverb);
  const lastToken = complementStart.word === 'de' && isFirstPerson(person) ? complementStart : verb;
  const theme = findThemeAfter(lastToken);
  if (!theme || (isThirdPerson(person) && !experiencer)) return undefined;

  const firstToken = experiencer && experiencer.firstToken === experiencer.head ? experiencer.head : verb;
  const words = listTokens(firstToken, lastToken).map((token) => {
    if (token === verb) return `${DATIVES_BY_PERSON.get(person)} ${conjugateForTheme(reading, theme)}`;
    if (token === firstToken) return `a ${getStressedForm(token)}`;
    if (token !== lastToken) return token.word;
    return token.next === theme.head ? getDefiniteArticle(theme.head) : undefined;
  });
  const edit = replaceTokens(firstToken, lastToken, words.join(' ').trim());
  return createFinding('gustarConstruction', edit, { verb: reading.infinitive });
}

/** With no theme and no one to please, the speaker is the experiencer: yo gusté mucho. */
function checkSpeakerWithoutTheme(verb: Token): Finding | undefined {
  const reading = verb.previous.word === 'yo' && isIn(verb, VERBS.liking) ? getFiniteReading(verb) : undefined;
  if (!reading || !isClauseBoundary(skipForward(verb, isAdverb))) return undefined;
  const edit = replaceTokens(verb.previous, verb, `me ${reconjugateVerb(reading, { person: '3s' })}`);
  return createFinding('gustarConstruction', edit, { verb: reading.infinitive });
}

function isExperiencer(phrase: Subject, verb: Token): boolean {
  const isSentient = phrase.isHuman || isAnyOf(phrase.head, isName, NOUNS.sentient);
  const hasTheme = findThemeAfter(verb) !== undefined;
  const matchesClitic = verb.previous.word === DATIVES_BY_PERSON.get(phrase.person) && isThirdPerson(getPerson(verb));
  if (matchesClitic) return isSentient && (hasTheme || !isThirdPerson(phrase.person));
  return phrase.isHuman && hasTheme && isIn(verb, VERBS.liking) && !isClitic(verb.previous);
}

function markExperiencer(token: Token): Edit {
  return isSubjectPronoun(token) ? replaceToken(token, `a ${getStressedForm(token)}`) : prependWord('a', token);
}

/** A pronoun that ends a coordination takes its own "a": a mis amigos y a mí. */
function markCoordinatedExperiencer({ firstToken, head }: Subject): Edit {
  const words = listTokens(firstToken, head).map((token) =>
    token === firstToken || token === head ? markExperiencer(token).replacement : getInlineText(token),
  );
  return replaceTokens(firstToken, head, words.join(' '));
}

/** Whether pronoun may end a question of its own: ¿Y tú? ¿Te gusta el cine? */
function mayBeEchoQuestion(pronoun: Token): boolean {
  return isAnyOf(pronoun, 'tú', 'usted') && pronoun.previous.word === 'y';
}

/** An experiencer before the verb takes "a": yo me gusta, mi hermano le gusta. */
function checkExperiencerPreposition(verb: Token, { mode }: RuleContext): Finding | undefined {
  const reading = isIn(verb, VERBS.experiencer) ? getFiniteReading(verb) : undefined;
  const phrase = reading && findPreverbalPhrase(verb);
  if (!reading || !phrase || !isExperiencer(phrase, verb)) return undefined;

  const { firstToken, head } = phrase;
  const maySharePreposition = phrase.mayBeCoordinated && hasPreviousToken(firstToken, PREPOSITIONS.formsOfA, 6);
  if (maySharePreposition && !isPronoun(head)) return undefined;
  if (mode === 'speech' && mayBeEchoQuestion(head)) return undefined;
  const edit =
    isPronoun(head) && phrase.isCoordinated ? markCoordinatedExperiencer(phrase) : markExperiencer(firstToken);
  return createFinding('gustarConstruction', edit, { verb: reading.infinitive });
}

/** With the theme after verb, a phrase before it is the experiencer even without "a": mis padres le gusta viajar. */
function findCliticOfBarePhrase(verb: Token): string | undefined {
  if (!isAnyOf(verb.previous, PRONOUNS.thirdPersonDative, 'se') || !findThemeAfter(verb)) return undefined;
  const phrase = findPreverbalPhrase(verb);
  if (!phrase || phrase.mayBeCoordinated) return undefined;
  return phrase.isHuman || isIn(phrase.head, NOUNS.collective) ? DATIVES_BY_PERSON.get(phrase.person) : undefined;
}

function findExpectedClitic(experiencer: NounPhrase, verb: Token): string | undefined {
  const { head } = experiencer;
  const preposition = findPreposition(experiencer);
  if (!preposition) return findCliticOfBarePhrase(verb);

  const opensClause = isAnyOf(skipBackward(preposition, isAdverb), isDelimiter, 'que', CONJUNCTIONS.contrastOrCause);
  if (!isIn(preposition, PREPOSITIONS.formsOfA) || !opensClause) return undefined;
  if (isIn(head, PRONOUNS.indefinitePerson)) return 'le';
  if (isPronoun(head)) return DATIVES_BY_STRESSED_PRONOUN.get(head.word);
  if (isPersonNoun(head)) return isPlural(head) ? 'les' : 'le';
  const endsList = hasPreviousToken(preposition, 'a', 5);
  return isIn(head, NOUNS.collective) && !endsList ? 'le' : undefined;
}

/** Returns the indirect object pronoun for a direct or reflexive one, which the verb cannot take. */
function convertToDative(clitic: Token): string | undefined {
  const isImpossible =
    clitic.word === 'se' ? findThemeAfter(clitic.next) !== undefined : !isIn(clitic, PRONOUNS.dative);
  if (!isImpossible || isClitic(clitic.previous)) return undefined;
  return clitic.word.endsWith('s') ? 'les' : 'le';
}

/** Whether a pronoun on the infinitive after verb may repeat the phrase before it: a mi abuela me gusta visitarla. */
function mayFrontObjectOfInfinitive(verb: Token): boolean {
  const clitic = verb.previous;
  const pronouns = listAttachedPronouns(skipForward(verb, isAdverb));
  return (
    isIn(clitic, PRONOUNS.participantClitic) && pronouns.some((pronoun) => pronoun !== 'se' && pronoun !== clitic.word)
  );
}

/** The pronoun is an indirect object that matches the experiencer: a mis padres le gusta, se gusta bailar. */
function checkExperiencerClitic(clitic: Token): Finding | undefined {
  const verb = clitic.next;
  const reading = isIn(verb, VERBS.liking) ? getFiniteReading(verb) : undefined;
  if (!reading) return undefined;
  // The speaker or the listener may be one of the group: a los niños nos gusta.
  const phraseEnd = findPreverbalToken(verb);
  if (isAnyOf(clitic, 'nos', 'os') && !isPronoun(phraseEnd)) return undefined;

  if (mayFrontObjectOfInfinitive(verb)) return undefined;
  const experiencer = findPhraseEndingAt(phraseEnd);
  const expectedClitic = experiencer && findExpectedClitic(experiencer, verb);
  if (expectedClitic === clitic.word) return undefined;
  const edit = replaceToken(clitic, expectedClitic ?? convertToDative(clitic));
  return expectedClitic && findPreposition(experiencer)
    ? createFinding('experiencerClitic', edit, { experiencer: experiencer.head })
    : createFinding('gustarConstruction', edit, { verb: reading.infinitive });
}

/** An experiencer with "a" before the verb is repeated by a pronoun: a mi madre gusta cocinar. */
function checkMissingExperiencerClitic(verb: Token): Finding | undefined {
  const experiencer =
    isIn(verb, VERBS.liking) && isFiniteVerb(verb) && !isClitic(verb.previous)
      ? findPhraseEndingAt(findPreverbalToken(verb))
      : undefined;
  const clitic =
    experiencer && findPreposition(experiencer) && findThemeAfter(verb) && findExpectedClitic(experiencer, verb);
  return clitic ? createFinding('gustarConstruction', prependWord(clitic, verb), { verb: getLemma(verb) }) : undefined;
}

export const gustarRules: Rule[] = [
  { check: checkExperiencerClitic, tags: ['clitic'] },
  { check: checkThemeAgreement, tags: ['verb'] },
  { check: checkPersonalConstruction, tags: ['verb'] },
  { check: checkSpeakerWithoutTheme, tags: ['verb'] },
  { check: checkExperiencerPreposition, tags: ['verb'] },
  { check: checkMissingExperiencerClitic, tags: ['verb'] },
];
