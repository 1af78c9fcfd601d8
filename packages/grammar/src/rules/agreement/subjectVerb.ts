import { memoizeWeakly } from '@coach/domain';
import { REFLEXIVE_PRONOUNS, type PersonOrVos } from '@coach/spanish';
import {
  analyzeSubject,
  anyOf,
  findCopulaComplement,
  findFollowingNoun,
  findPhraseStart,
  findPreverbalToken,
  findPreviousToken,
  findSubject,
  getFeatures,
  getFiniteReading,
  getPerson,
  getTense,
  hasAttachedPronoun,
  hasNextToken,
  hasObjectPronoun,
  hasPerson,
  isAdjective,
  isAdverb,
  isAnyOf,
  isClitic,
  isCoordinator,
  isDeterminer,
  isFiniteVerb,
  isFormOf,
  isGerund,
  isIn,
  isInfinitive,
  isListSeparator,
  isName,
  isNoun,
  isNumeral,
  isOnlyFinite,
  isPersonNoun,
  isPlural,
  isPronoun,
  isSerOrEstar,
  isSingular,
  isSubjectPronoun,
  isThirdPersonClitic,
  listTokens,
  matchSequence,
  mayBeThirdPerson,
  precedesSubjectClause,
  reconjugateVerb,
  skipForward,
  type FiniteReading,
  type Passage,
  type Subject,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, CONJUNCTIONS, DETERMINERS, NOUNS, PRONOUNS, VERBS } from '../../data/wordClasses';
import { agreesWith, createNominal } from '../../lexicon/inflection';
import { ACCUSATIVE_PARADIGM, isFirstPerson, isPluralPerson, isThirdPerson } from '../../lexicon/pronouns';
import { hasSameLetters } from '../../text/orthography';
import { replaceToken, replaceTokens, type Edit } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';
import { createVerbAgreementFinding } from './findings';

/** Ser may agree with the noun or the clause after it: el problema son los precios, el jefe soy yo. */
function mayAgreeWithPredicate(verb: Token, subject: Subject): boolean {
  const copula = isFormOf(verb.next, 'ser') ? verb.next : verb;
  if (!isFormOf(copula, 'ser')) return false;
  if (isSubjectPronoun(subject.head)) return copula.word === 'es' && copula.next.word === 'que';
  const predicate = skipForward(copula, isAdverb);
  const evaluatesClause = isAdjective(predicate) && getPerson(verb) === '3s' && precedesSubjectClause(copula);
  if (evaluatesClause && !subject.isHuman) return true;
  if (subject.number === 'plural') return !subject.isHuman && (subject.isCoordinated || predicate.word === 'lo');
  const isDescription = isAdjective(predicate) ? !isNoun(predicate.next) : isIn(predicate.previous, ADVERBS.proclitic);
  if (isDescription || (isInfinitive(predicate) && !hasNextToken(predicate, isListSeparator, 4))) return false;

  const isSingularPredicate = isDeterminer(predicate) && isSingular(predicate) && !hasNextToken(predicate, 'y');
  const isOrigin = predicate.word === 'de';
  return getPerson(verb) !== '3p' || !(isSingularPredicate || isOrigin);
}

/** Two things with a determiner each are not one idea, so a copula that describes them is plural. */
function describesTwoThings(verb: Token, { firstToken, head, isCoordinated }: Subject): boolean {
  const hasTwoDeterminers = isCoordinated && [firstToken, findPhraseStart(head)].every(anyOf(DETERMINERS.identifying));
  return (
    hasTwoDeterminers &&
    isSerOrEstar(verb) &&
    isAnyOf(findCopulaComplement(verb), isAdjective, isPlural) &&
    !precedesSubjectClause(verb)
  );
}

/** With an agreeing subject after verb, a thing or an amount before it is its object: poca gracia hacen esas bromas. */
function precedesOtherSubject(verb: Token, { firstToken }: Subject): boolean {
  const head = isFormOf(verb, 'ser') ? undefined : findFollowingNoun(verb, DETERMINERS.specific);
  const phrase = head && analyzeSubject({ firstToken: verb.next, head });
  if (!phrase || phrase.person !== getPerson(verb)) return false;
  return phrase.isHuman || (isClitic(verb.previous) && isIn(firstToken, DETERMINERS.quantifier));
}

/** Whether clitic may stand for head: mi madre la veo poco. */
function mayRepeatPhrase(clitic: Token, head: Token): boolean {
  if (!isThirdPersonClitic(clitic)) return false;
  return (
    isIn(clitic, PRONOUNS.thirdPersonDative) ||
    agreesWith(createNominal(clitic.word, ACCUSATIVE_PARADIGM), getFeatures(head))
  );
}

/** A definite object before its verb is repeated by a pronoun (la cena la hago yo), so without one it is the subject. */
function cannotBeObject(verb: Token, { firstToken, head }: Subject): boolean {
  if (!isIn(firstToken, DETERMINERS.identifying) || !(isOnlyFinite(verb) || isClitic(verb.previous))) return false;
  const hasPronoun =
    isThirdPersonClitic(verb.previous) || hasNextToken(verb, anyOf(hasAttachedPronoun, isSubjectPronoun), 3);
  return !hasPronoun && !isIn(head, NOUNS.endearment);
}

function isDated(noun: Token): boolean {
  return [noun.previous, noun.next].some(anyOf(ADJECTIVES.dating));
}

/** Before a verb in the first or second person, a phrase may be a topic (la gente creo que exagera) or an object. */
function mayBeTopicOrObject(verb: Token, subject: Subject): boolean {
  const { head, isHuman } = subject;
  if (isIn(verb, VERBS.parenthetical) && isIn(verb.next, CONJUNCTIONS.subordinators)) return true;
  // Before the main verb, verb belongs to a relative clause that lacks its "que".
  if (isFiniteVerb(skipForward(verb, isAdverb, isGerund, isInfinitive))) return true;
  if (!isHuman && !isNoun(head)) return !(isIn(head, PRONOUNS.neuter) && verb.next.word === 'ser');
  const isAgent = isHuman || (isIn(head, NOUNS.sentient) && head.word !== 'gente' && verb.next.word !== 'que');
  if (isAgent) return mayRepeatPhrase(verb.previous, head);
  const mayBeAdverbial = isIn(head, NOUNS.openingAdverbial) || isDated(head);
  return mayBeAdverbial || !(cannotBeObject(verb, subject) || isIn(verb, VERBS.intransitive));
}

/** Whether a phrase that is not a personal pronoun may be something other than the subject of verb. */
function mayHaveOtherRole(verb: Token, { person, tense }: FiniteReading, subject: Subject): boolean {
  const { head, firstToken, isHuman, number } = subject;
  if (subject.person === '1p' || isSubjectPronoun(head)) return false;
  // A name before the first or second person may be a vocative with no comma: Ana tienes razón.
  if (isName(head) && !subject.isCoordinated) return !isHuman || person !== '3p';
  // An amount takes a singular verb: diez euros es mucho.
  if (isNumeral(firstToken) && !isHuman) return true;
  if (isNoun(firstToken) || isAdjective(firstToken)) return !(isHuman && number === 'plural' && person === '3s');
  // A plural noun may include the speaker or the listener: los estudiantes somos.
  if (person === '1p' || person === '2p' || tense === 'imperativeAffirmative') return true;
  if (!isThirdPerson(person)) return mayBeTopicOrObject(verb, subject);
  if (isHuman) return false;
  // A thing may be the topic of hearsay: el examen dicen que es fácil.
  if (matchSequence(verb, ['dicen', 'que']) && !isIn(head, NOUNS.collective)) return true;
  // A dated event may say when: el último partido jugaron mal.
  if (isIn(head, NOUNS.period) && isDated(head) && !isIn(verb, VERBS.copula)) return true;
  return (
    precedesOtherSubject(verb, subject) ||
    (subject.isCoordinated ? !isName(head) : isPronoun(head) && number === 'singular' && head.next.word !== 'de')
  );
}

/** Whether subject may be the last item of a list, or an apposition, so that the verb agrees with more than it. */
function mayEndList(subject: Subject, { person }: FiniteReading): boolean {
  if (!subject.mayBeCoordinated) return false;
  if (!isSubjectPronoun(subject.head)) return isPluralPerson(person) || subject.firstToken.previous.word === ',';
  return isFirstPerson(subject.person) ? person === '1p' : isPluralPerson(person);
}

/** Two roles that share a determiner may be one person: mi amigo y compañero se jubila. */
function mayNameOnePerson({ head, isCoordinated }: Subject): boolean {
  return (
    isCoordinated && isPersonNoun(head) && isSingular(head) && isCoordinator(head.previous) && !isIn(head, NOUNS.kin)
  );
}

function agreesWithSubject(verb: Token, reading: FiniteReading, subject: Subject): boolean {
  const allowsCommand = isPronoun(verb.previous) && !isAnyOf(subject.firstToken.previous, '¿', 'si', 'cuando');
  const hasSamePerson = verb.entry.verbs.some(
    ({ person, tense }) => person === subject.person && (allowsCommand || tense !== 'imperativeAffirmative'),
  );
  const mixesTuAndVos = [subject.person, reading.person].every((person) => person === 'vos' || person === '2s');
  const includesListener = subject.isCoordinated && reading.person === '2p';

  return (
    hasSamePerson ||
    (reading.person === '3s' && mayNameOnePerson(subject)) ||
    mixesTuAndVos ||
    includesListener ||
    mayEndList(subject, reading)
  );
}

function conjugateForPerson(verb: Token, reading: FiniteReading, person: PersonOrVos): Edit {
  const tense = reading.tense === 'imperativeAffirmative' ? 'present' : reading.tense;
  const form = reconjugateVerb(reading, { person, tense });
  if (form && verb.previous.word === 'se' && !isThirdPerson(person))
    return replaceTokens(verb.previous, verb, `${REFLEXIVE_PRONOUNS[person]} ${form}`);

  // The error may instead be the missing accent of a preterite: ella hablo, ella habló.
  const preterite = reconjugateVerb(reading, { tense: 'preterite', person });
  const isHomograph = preterite && preterite !== form && hasSameLetters(preterite, verb.word);
  return replaceToken(verb, form, isHomograph ? [preterite] : []);
}

/** A verb agrees with its subject in person and number: los niños come, tú tiene. */
function checkSubjectVerb(verb: Token, { mode }: RuleContext): Finding | undefined {
  const reading = getFiniteReading(verb);
  if (!reading || verb.word === 'hay' || reading.pronouns.length > 0) return undefined;
  const subject = findSubject(verb);
  if (!subject || agreesWithSubject(verb, reading, subject)) return undefined;

  const mayEndEarlierSentence =
    mode === 'speech' && isSubjectPronoun(subject.head) && findPreverbalToken(verb) !== subject.head;
  const isExperiencer = isIn(verb, VERBS.experiencer) && (subject.isHuman || isName(subject.head));
  if (mayEndEarlierSentence || isExperiencer) return undefined;
  const mayDisagree = mayHaveOtherRole(verb, reading, subject) || mayAgreeWithPredicate(verb, subject);
  if (mayDisagree && !describesTwoThings(verb, subject)) return undefined;
  // A plural verb shows that "yo" ends a coordination: Ana, Luis y yo fueron.
  const endsCoordination = subject.person === '1s' && subject.mayBeCoordinated && isPluralPerson(reading.person);
  return createVerbAgreementFinding(
    conjugateForPerson(verb, reading, endsCoordination ? '1p' : subject.person),
    subject,
  );
}

/** Cached, since a scan of the passage for each of its verbs takes quadratic time. */
const mayNameThirdPerson = memoizeWeakly(({ tokens }: Passage): boolean => tokens.some(mayBeThirdPerson));

/** In a sentence that names no one else, a verb joined to the speaker's has the same person: toco el piano y canta. */
function checkCoordinatedVerb(verb: Token, { passage }: RuleContext): Finding | undefined {
  const reading = isIn(verb, VERBS.withHumanSubject) && !hasObjectPronoun(verb) ? getFiniteReading(verb) : undefined;
  if (reading?.person !== '3s' || hasPerson(verb, '1s')) return undefined;
  const conjunction = findPreverbalToken(verb);
  const firstVerb = findPreviousToken(conjunction, isFiniteVerb);
  const isSpeakerVerb = getPerson(firstVerb) === '1s' && getTense(firstVerb) === reading.tense;
  if (conjunction.word !== 'y' || !isSpeakerVerb || isSubjectPronoun(verb.next)) return undefined;
  // A thing that the first clause introduces may act too: tengo un loro y canta.
  const introducesReferent = listTokens(firstVerb, conjunction).some(
    anyOf(DETERMINERS.indefinite, DETERMINERS.possessive),
  );
  if (introducesReferent || mayNameThirdPerson(passage)) return undefined;
  return createFinding('coordinatedVerb', replaceToken(verb, reconjugateVerb(reading, { person: '1s' })), {
    verb: firstVerb,
  });
}

export const subjectVerbRules: Rule[] = [
  { check: checkSubjectVerb, tags: ['verb'] },
  { check: checkCoordinatedVerb, tags: ['verb'] },
];
