import {
  anyOf,
  areInAgreement,
  BOUNDARY,
  canBeParticiple,
  findController,
  findPhraseEndingAt,
  findPreposition,
  findPreviousToken,
  getFeatures,
  getLemma,
  hasAttachedPronoun,
  hasPreposition,
  hasPreviousToken,
  isAdverb,
  isAnyOf,
  isClitic,
  isDelimiter,
  isDeterminer,
  isFirstToken,
  isIn,
  isNoun,
  isNumeral,
  isPersonNoun,
  isPlural,
  isPrecededBy,
  isPreposition,
  isSingular,
  isUnknown,
  isVerb,
  listPhraseChain,
  opensPersonPhrase,
  skipBackward,
  type NounPhrase,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, DETERMINERS, NOUNS, PREPOSITIONS, VERBS } from '../../data/wordClasses';
import { agreesWith } from '../../lexicon/inflection';

// An adjective after a noun may modify something else, and then need not agree with that noun.

/** Whether adjective cannot describe the subject of verb, because the two disagree. */
function disagreesWithSubject(adjective: Token, verb: Token): boolean {
  const hasPronoun = hasPreviousToken(verb, isClitic, 3) || hasAttachedPronoun(verb);
  const subject = hasPronoun ? undefined : findController(verb);
  if (!subject) return false;
  // A singular noun may stand for a group: la familia volvió del viaje cansados.
  const mayBeCollective = isNoun(subject.head) && !isPersonNoun(subject.head);
  return !mayBeCollective && !agreesWith(getFeatures(adjective), subject);
}

/** Whether participle says how a thing is made or named (hecho a mano), and so is no state of a person. */
function isInanimateParticiple(participle: Token): boolean {
  const { next } = participle;
  if (getLemma(participle) === 'hecho') return isIn(next, PREPOSITIONS.means);
  if (getLemma(participle) === 'llamado') return !isPreposition(next);
  return isIn(participle, ADJECTIVES.production) && !isDeterminer(next);
}

function isAttributiveParticiple(participle: Token, phrase: NounPhrase): boolean {
  if (isIn(participle, ADJECTIVES.qualityParticiple)) return true;
  if (findPreposition(phrase)) return false;
  if (isIn(participle, ADJECTIVES.switchState))
    return isPrecededBy(phrase.firstToken, 'dejar') && !isDeterminer(participle.next);
  return isInanimateParticiple(participle) && !isIn(phrase.head, NOUNS.time);
}

function isStativeComplement(phrase: NounPhrase): boolean {
  return !findPreposition(phrase) && isIn(skipBackward(phrase.firstToken, isAdverb), VERBS.stative);
}

/** A language may be the object of verb, after the subject or an adverbial: ¿habla tu madre inglés? */
function mayBeLanguageObject(adjective: Token, phrase: NounPhrase, verb: Token): boolean {
  if (!isIn(adjective, ADJECTIVES.language) || !isIn(verb, VERBS.languageTaking)) return false;
  return findPreposition(phrase) !== undefined || isAnyOf(phrase.head, isPersonNoun, NOUNS.humanGroup);
}

function mayBeAdverb(adjective: Token, phrase: NounPhrase): boolean {
  const isPreverbal = isFirstToken(phrase.firstToken) && !findPreposition(phrase);
  if (isPreverbal && isIn(adjective, ADJECTIVES.postverbalAdverbial)) return false;
  const followsBarePlural = adjective.previous === phrase.firstToken && isPlural(phrase.head);
  return isIn(adjective, ADJECTIVES.adverbial) && !(adjective.word === 'diferente' && followsBarePlural);
}

/** An adjective after the complements of verb may give the state of its subject: llegó a casa contento. */
function mayDescribeSubject(adjective: Token, phrase: NounPhrase, verb: Token): boolean {
  // An adjective for people cannot describe a place or an event: fue al baile muy guapa.
  const isPersonal =
    isIn(adjective, ADJECTIVES.personal) &&
    hasPreposition(phrase, PREPOSITIONS.formsOfA) &&
    !opensPersonPhrase(phrase.head);
  const isState =
    isPersonal ||
    isIn(adjective, ADJECTIVES.depictive) ||
    (canBeParticiple(adjective) && !isAttributiveParticiple(adjective, phrase));
  const isDescription =
    isIn(phrase.firstToken, DETERMINERS.indefinite) && isPersonNoun(phrase.head) && adjective.previous === phrase.head;
  if (!isState || isDescription || isStativeComplement(phrase) || !(isVerb(verb) || findPreposition(phrase)))
    return false;
  // After an adverbial, the participle may describe an earlier noun: un parque cerca de mi casa llamado El Retiro.
  return isInanimateParticiple(adjective) || !disagreesWithSubject(adjective, verb);
}

/** Whether adjective may belong to the verb or its subject, and not to phrase. */
export function mayModifyClause(adjective: Token, phrase: NounPhrase): boolean {
  if (isAnyOf(adjective, ADJECTIVES.classifying, ADJECTIVES.nationality)) return false;
  const outerPhrase = listPhraseChain(phrase).at(-1) ?? phrase;
  const verb = findPreviousToken(outerPhrase.firstToken, anyOf(isVerb, isDelimiter));
  const followsDuration =
    isIn(outerPhrase.head, NOUNS.time) && (isIn(verb, VERBS.timeSpending) || isNumeral(outerPhrase.firstToken));
  if (isIn(adjective, ADJECTIVES.floating) || followsDuration || mayBeLanguageObject(adjective, outerPhrase, verb))
    return true;
  if (!mayBeAdverb(adjective, outerPhrase)) return mayDescribeSubject(adjective, outerPhrase, verb);
  return (
    outerPhrase !== phrase ||
    !isStativeComplement(phrase) ||
    isAnyOf(adjective.next, PREPOSITIONS.formsOfA, 'de', 'que')
  );
}

/** An adverbial may separate a new thing from its adjective: leí un libro la semana pasada muy bueno. */
export function mayModifyEarlierObject(adjective: Token, phrase: NounPhrase): boolean {
  if (isAnyOf(adjective, ADJECTIVES.classifying, ADJECTIVES.nationality, ADJECTIVES.dating)) return false;
  const preposition = findPreposition(phrase);
  const isAdverbial = preposition ? isIn(phrase.head, NOUNS.enclosure) : isIn(phrase.head, NOUNS.time);
  if (!isAdverbial || !isAnyOf(phrase.firstToken, DETERMINERS.specific, DETERMINERS.contracted)) return false;

  const object = findPhraseEndingAt(skipBackward(preposition ?? phrase.firstToken, ADVERBS.relativePlace));
  return (
    object !== undefined && isIn(object.firstToken, DETERMINERS.indefinite) && areInAgreement(adjective, object.head)
  );
}

/** A noun in apposition (el archivo raíz vacío) or a loanword (un set de vasos nuevo) may hide the real head. */
function mayHaveHiddenHead(adjective: Token, { head }: NounPhrase): boolean {
  return (isNoun(head.previous) && areInAgreement(adjective, head.previous)) || isPrecededBy(head, isUnknown, 'de');
}

/** A superlative describes the group and not its member: una de las playas más famosas. */
function isSuperlativeOfGroup(adjective: Token, group: NounPhrase, member: Token): boolean {
  const isDefinitePlural = isIn(group.firstToken, DETERMINERS.identifying) && isPlural(group.firstToken);
  return isDefinitePlural && isPrecededBy(adjective, isNoun, 'más') && getLemma(member) === 'uno' && isSingular(member);
}

/** Whether adjective may skip phrase to modify a noun that phrase complements: un café con leche frío. */
export function mayModifyOuterNoun(adjective: Token, phrase: NounPhrase): boolean {
  if (mayHaveHiddenHead(adjective, phrase)) return true;
  const [, ...outerHeads] = listPhraseChain(phrase).map(({ head }) => head);
  if (isSuperlativeOfGroup(adjective, phrase, outerHeads[0] ?? BOUNDARY)) return false;

  const followsHead = adjective.previous === phrase.head;
  const hasDe = hasPreposition(phrase, PREPOSITIONS.formsOfDe);
  const isCompound = hasDe && !isAnyOf(phrase.firstToken, DETERMINERS.shortPossessive, DETERMINERS.indefinite);
  if (isAnyOf(adjective, ADJECTIVES.classifying, ADJECTIVES.nationality) && followsHead && !isCompound) return false;

  // An adjective with no modifier or complement stays with the noun of a phrase of place or company.
  const isBareSingular = phrase.firstToken === phrase.head && isSingular(phrase.head);
  const isLoneAdjective =
    !canBeParticiple(adjective) &&
    (isIn(phrase.firstToken, DETERMINERS.indefinite) || (followsHead && !isPreposition(adjective.next)));
  if (hasPreposition(phrase, PREPOSITIONS.closingPhrase) && !isBareSingular && isLoneAdjective) return false;
  return outerHeads.some((head) => !isIn(head, NOUNS.quantity) && areInAgreement(adjective, head));
}
