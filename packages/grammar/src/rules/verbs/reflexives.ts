import { attachPronouns, REFLEXIVE_PRONOUNS, type PersonOrVos } from '@coach/spanish';
import {
  ANY_TOKEN,
  anyOf,
  canBeThirdPerson,
  findConjugatedVerb,
  findFirstInfinitive,
  findNextToken,
  findPreviousToken,
  findSubject,
  getFiniteReading,
  getLemma,
  getPerson,
  hasHumanSubject,
  hasObjectPronoun,
  hasPreviousToken,
  isAdjective,
  isAnyOf,
  isClitic,
  isDelimiter,
  isDeterminer,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isName,
  isNoun,
  isNumeral,
  isPlural,
  isPreposition,
  isPronoun,
  isVerb,
  listAttachedPronouns,
  matchBefore,
  matchPhrase,
  noneOf,
  opensPersonPhrase,
  skipForward,
  type Token,
} from '../../analysis';
import { ADVERBS, NOUNS, PHRASES, PRONOUNS, VERBS } from '../../data/wordClasses';
import { PRONOMINAL_PREPOSITIONS, removeContractedArticle } from '../../lexicon/functionWords';
import { getDativePerson, isFirstPerson } from '../../lexicon/pronouns';
import { prependWord, replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

/** Returns the person who does the action of verb: salgo, quiero salir, me gusta salir. */
function findAgentPerson(verb: Token): PersonOrVos | undefined {
  const firstVerb = isInfinitive(verb) ? findFirstInfinitive(verb) : verb;
  const [experiencer] = matchBefore(firstVerb, ANY_TOKEN, VERBS.liking);
  if (experiencer && isInfinitive(verb)) return getDativePerson(experiencer.word);
  const conjugatedVerb = findConjugatedVerb(firstVerb);
  if (!conjugatedVerb || isClitic(conjugatedVerb.previous)) return undefined;
  return findSubject(conjugatedVerb)?.person ?? getPerson(conjugatedVerb);
}

/** An object may precede verb as a relative, or follow its complement: convirtió en vino el agua. */
function mayHaveDistantObject(verb: Token, preposition: Token): boolean {
  if (!isIn(verb, VERBS.optionallyPronominal)) return false;
  if (preposition.next.word === 'el' || matchPhrase(preposition, PHRASES.adverbialWithDe)) return true;
  // A person after "a" may be the object: la música acerca a la gente.
  if (preposition.word === 'a' && opensPersonPhrase(preposition.next)) return true;
  const objectStart = findNextToken(preposition.next, anyOf(isDeterminer, 'que', 'a', isDelimiter));
  const hasLaterObject = !isDelimiter(objectStart) && !isPreposition(objectStart.previous);
  return hasLaterObject || hasPreviousToken(verb, PRONOUNS.formsOfQue, 5);
}

function isFeltState(complement: Token): boolean {
  const isState =
    (isAdjective(complement) && !isIn(complement, NOUNS.feelingHomograph)) || isIn(complement, ADVERBS.evaluative);
  return isState && !isAnyOf(complement.next, isNoun, isDeterminer, isVerb);
}

/** Whether complement, the token after a verb of routine, shows that the verb has no object. */
function excludesObject(complement: Token, infinitive: string): boolean {
  switch (complement.word) {
    case 'a':
      return isFollowedBy(complement, ANY_TOKEN, isNumeral, noneOf(isNoun));
    case 'en':
      return VERBS.leisure.has(infinitive);
    case 'y':
      return infinitive !== 'levantar';
    case 'temprano':
      return isDelimiter(complement.next);
    default:
      return isDelimiter(complement);
  }
}

function requiresPronoun(verb: Token, infinitive: string): boolean {
  const complement = skipForward(verb, ADVERBS.degree, 'mucho');
  // "Sienta" is also a form of sentar: sienta bien.
  if (infinitive === 'sentir') return isFeltState(complement) && !verb.word.startsWith('sienta');
  if (infinitive === 'llamar') return verb.word === 'llamo' && isName(complement) && isDelimiter(complement.next);
  if (infinitive === 'graduar' && complement.word === 'en') return true;
  if (VERBS.routine.has(infinitive) && isFirstPerson(findAgentPerson(verb)) && excludesObject(complement, infinitive))
    return true;

  if (PRONOMINAL_PREPOSITIONS.get(infinitive) !== removeContractedArticle(complement.word)) return false;
  if (VERBS.pronominalWithHumanSubject.has(infinitive)) return hasHumanSubject(verb);
  return !mayHaveDistantObject(verb, complement);
}

/** A conjugated pronominal verb needs its pronoun: siento triste, levanto a las siete. */
function checkMissingPronoun(verb: Token): Finding | undefined {
  const reading = getFiniteReading(verb);
  if (!reading || hasObjectPronoun(verb)) return undefined;
  const infinitive = isFormOf(verb, 'sentir') ? 'sentir' : reading.infinitive;
  if (!requiresPronoun(verb, infinitive) || hasPreviousToken(verb, 'lo', 3)) return undefined;
  const pronoun = REFLEXIVE_PRONOUNS[findAgentPerson(verb) ?? reading.person];
  // The name may instead be the object: llamo a Pedro.
  const alternatives = infinitive === 'llamar' ? [`${verb.word} a`] : [];
  return createFinding('pronominalVerb', { ...prependWord(pronoun, verb), alternatives }, { infinitive });
}

/** The infinitive of a pronominal verb needs its pronoun: voy a mudar a Lima. */
function checkBareInfinitive(verb: Token): Finding | undefined {
  const person = isInfinitive(verb) && requiresPronoun(verb, verb.word) ? findAgentPerson(verb) : undefined;
  if (!person || findConjugatedVerb(verb)?.previous.word === 'que') return undefined;
  const edit = replaceToken(verb, attachPronouns(verb.word, [REFLEXIVE_PRONOUNS[person]]));
  return createFinding('pronominalVerb', edit, { infinitive: verb });
}

/** Returns the verb in "corro para relajarse". With an indefinite object, the purpose may have a generic subject. */
function findVerbBeforePurpose({ previous: preposition }: Token): Token | undefined {
  const verb = findPreviousToken(preposition, anyOf(isVerb, isDelimiter), 3);
  if (preposition.word !== 'para' || !isIn(verb, VERBS.purposeful)) return undefined;
  return isAnyOf(verb.next, isDeterminer, isPronoun, isPlural) ? undefined : findConjugatedVerb(verb);
}

function findAgentPronoun(infinitive: Token): string | undefined {
  const firstInfinitive = findFirstInfinitive(infinitive);
  const [experiencer] = matchBefore(firstInfinitive, ANY_TOKEN, VERBS.liking);
  if (experiencer) return experiencer.word;
  const verb = findConjugatedVerb(firstInfinitive) ?? findVerbBeforePurpose(firstInfinitive);
  const person = verb && (canBeThirdPerson(verb) ? findSubject(verb)?.person : getPerson(verb));
  return person && REFLEXIVE_PRONOUNS[person];
}

/** The reflexive pronoun on an infinitive matches its agent: quiero relajarse. */
function checkAttachedPronoun(verb: Token): Finding | undefined {
  const pronoun = isInfinitive(verb) && listAttachedPronouns(verb).join() === 'se' ? findAgentPronoun(verb) : undefined;
  if (!pronoun || !PRONOUNS.participantClitic.has(pronoun)) return undefined;
  return createFinding('reflexivePerson', replaceToken(verb, attachPronouns(getLemma(verb), [pronoun])));
}

/** The reflexive pronoun before a verb matches its person: yo se levanto. */
function checkLeadingPronoun(pronoun: Token): Finding | undefined {
  const person = pronoun.word === 'se' && !canBeThirdPerson(pronoun.next) ? getPerson(pronoun.next) : undefined;
  return person && createFinding('reflexivePerson', replaceToken(pronoun, REFLEXIVE_PRONOUNS[person]));
}

export const reflexiveRules: Rule[] = [
  { check: checkMissingPronoun, tags: ['verb'] },
  { check: checkBareInfinitive, tags: ['verb'] },
  { check: checkAttachedPronoun, tags: ['verb'] },
  { check: checkLeadingPronoun, tags: ['clitic'] },
];
