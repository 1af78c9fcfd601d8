import {
  canBeReferent,
  findHeadNoun,
  findPhraseEndingAt,
  findPreposition,
  getLemma,
  getPerson,
  hasNaturalGender,
  isAdverb,
  isAnyOf,
  isDeterminer,
  isFiniteVerb,
  isFirstToken,
  isFollowedBy,
  isFormOf,
  isIn,
  isInfinitive,
  isNoun,
  isPersonNoun,
  isPlural,
  listAttachedPronouns,
  matchAfter,
  skipBackward,
  type NounPhrase,
  type Token,
} from '../../analysis';
import { findOnlyPerson } from '../../analysis/impliedSubjects';
import { readTable } from '../../data/tables';
import {
  ADVERBS,
  CONJUNCTIONS,
  DETERMINERS,
  MARKERS,
  NOUNS,
  PREPOSITIONS,
  PRONOUNS,
  VERBS,
} from '../../data/wordClasses';
import { createNominal } from '../../lexicon/inflection';
import { ACCUSATIVE_PARADIGM, isFirstPerson } from '../../lexicon/pronouns';
import { replaceToken } from '../edits';
import { createFinding, type Finding, type Rule, type RuleContext } from '../rule';
import { createNounController, requireAgreement } from './findings';

const TYPICAL_OBJECTS = readTable('tables/typical-objects.tsv', ['verb', 'object']);
const EARLIER_PASSAGE_COUNT = 3;

function isFrontedPerson({ head }: NounPhrase, verb: Token): boolean {
  return hasNaturalGender(head) && isIn(verb, VERBS.personObject) && !isInfinitive(verb.next);
}

function isFrontedInanimate({ head }: NounPhrase, verb: Token): boolean {
  const mayBeSubject = isPersonNoun(head) || verb.entry.verbs.some(({ person }) => person !== '1s');
  // "Lo" is neuter in "lo pasé bien", and the phrase before it is an adverbial.
  const mayBeAdverbial = isAnyOf(head, NOUNS.time, NOUNS.openingAdverbial) || isFormOf(verb, 'pasar');
  return !mayBeSubject && !mayBeAdverbial && !isIn(head, NOUNS.partitive);
}

/** Returns the object that opens the sentence and that clitic repeats: la cena la hago yo, a mi tía la veo poco. */
function findFrontedObject(clitic: Token): NounPhrase | undefined {
  const phrase = findPhraseEndingAt(skipBackward(clitic, isAdverb));
  if (!phrase || !isNoun(phrase.head) || !isDeterminer(phrase.firstToken)) return undefined;
  const preposition = findPreposition(phrase);
  if (!isFirstToken(preposition ?? phrase.firstToken)) return undefined;
  const isObject = preposition
    ? isIn(preposition, PREPOSITIONS.formsOfA) && isFrontedPerson(phrase, clitic.next)
    : isFrontedInanimate(phrase, clitic.next);
  return isObject ? phrase : undefined;
}

function isTypicalObject(noun: Token, verb: Token): boolean {
  return isNoun(noun) && TYPICAL_OBJECTS.some((row) => row.verb === getLemma(verb) && row.object === getLemma(noun));
}

function hasAgreeingReferent(clitic: Token, { passage, earlierPassages }: RuleContext): boolean {
  const features = createNominal(clitic.word, ACCUSATIVE_PARADIGM);
  return [...earlierPassages.slice(-EARLIER_PASSAGE_COUNT), passage].some(({ tokens }) =>
    tokens.some((token) => token.start < clitic.start && canBeReferent(token, features)),
  );
}

/** Returns the object of the clause before, when no other noun may be meant: tengo una bici y la uso. */
function findEarlierObject(clitic: Token, context: RuleContext): NounPhrase | undefined {
  const verb = clitic.next;
  const conjunction = skipBackward(clitic, isAdverb);
  const phrase = isAnyOf(conjunction, 'y', 'pero') ? findPhraseEndingAt(skipBackward(conjunction, ',')) : undefined;
  if (!phrase || !isTypicalObject(phrase.head, verb) || isIn(verb.next, MARKERS.neuterObject)) return undefined;
  const isIntroduced = isIn(skipBackward(phrase.firstToken, isAdverb), VERBS.introducing);
  return isIntroduced && !hasAgreeingReferent(clitic, context) ? phrase : undefined;
}

/** Returns the person whom the clause before describes, and the speaker loves: mi madre es genial y lo quiero. */
function findLovedPerson(clitic: Token, context: RuleContext): NounPhrase | undefined {
  const conjunction = skipBackward(clitic, isAdverb, 'yo');
  const isAffection = isIn(clitic.next, VERBS.affection) || isFollowedBy(clitic, 'querer', ADVERBS.largeQuantity);
  if (!isAffection || !isFirstPerson(getPerson(clitic.next))) return undefined;
  if (!isIn(conjunction, CONJUNCTIONS.chaining) || hasAgreeingReferent(clitic, context)) return undefined;
  const person = findOnlyPerson(conjunction);
  return person && isNoun(person.head) && !person.isCoordinated ? person : undefined;
}

/** A direct object pronoun agrees with the noun that it repeats: la tarea lo hice ayer. */
function checkDirectObjectClitic(clitic: Token, context: RuleContext): Finding | undefined {
  if (!isIn(clitic, PRONOUNS.accusative) || !isFiniteVerb(clitic.next)) return undefined;
  const object = findFrontedObject(clitic) ?? findEarlierObject(clitic, context) ?? findLovedPerson(clitic, context);
  return (
    object &&
    requireAgreement(clitic, createNominal(clitic.word, ACCUSATIVE_PARADIGM), createNounController(object.head))
  );
}

function findRecipient(verb: Token): Token | undefined {
  // The phrase with "a" may complement a possessed object instead: le contó su visita a los abuelos.
  if (isAnyOf(verb.next, DETERMINERS.contracted, DETERMINERS.shortPossessive)) return undefined;
  const object = isAnyOf(verb, 'dar', 'contar') ? findHeadNoun(verb.next) : undefined;
  const [, determiner] = matchAfter(object ?? verb, 'a', isDeterminer);
  const head = determiner && findHeadNoun(determiner);
  return head && isPersonNoun(head) ? head : undefined;
}

/** An indirect object pronoun agrees in number with the recipient: le dije a mis padres. */
function checkDativeNumber(verb: Token): Finding | undefined {
  const recipient = isIn(verb, VERBS.ditransitive) ? findRecipient(verb) : undefined;
  if (!recipient || !isPlural(recipient)) return undefined;
  const hasLeadingPronoun = verb.previous.word === 'le' && isFiniteVerb(verb);
  if (!hasLeadingPronoun && listAttachedPronouns(verb).at(-1) !== 'le') return undefined;
  const token = hasLeadingPronoun ? verb.previous : verb;
  return createFinding('agreement.plural', replaceToken(token, `${token.word}s`), { controller: recipient });
}

export const cliticAgreementRules: Rule[] = [
  { check: checkDirectObjectClitic, tags: ['clitic'] },
  { check: checkDativeNumber, tags: ['verb'] },
];
