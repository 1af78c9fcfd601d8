import {
  ANY_TOKEN,
  anyOf,
  canBeAdjective,
  canBeAdverb,
  canBeClitic,
  canBeCoreVerb,
  canBeDeterminer,
  canBeFormOf,
  canBeGerund,
  canBeInfinitive,
  canBePersonNoun,
  canBePreposition,
  canBeSingularNoun,
  findPreviousToken,
  hasIndicativePerson,
  hasKnownFeatures,
  hasPerson,
  hasTense,
  isAnyOf,
  isBoundary,
  isDelimiter,
  isFollowedBy,
  isIn,
  isInflectionOf,
  isInvariable,
  isListed,
  isName,
  isOnlyFinite,
  isPrecededBy,
  isRare,
  isSentenceEnd,
  isSentenceInitial,
  isSubjectPronoun,
  mayOpenClause,
  noneOf,
  precedesClauseVerb,
  type Token,
  type TokenPredicate,
} from '../../analysis';
import {
  ADVERBS,
  DETERMINERS,
  MARKERS,
  NOUNS,
  PREPOSITIONS,
  PRONOUNS,
  PUNCTUATION,
  VERBS,
} from '../../data/wordClasses';
import { isOnlyNoun, isPlausibleNoun, lacksNoun, opensVerbGroup } from './homophoneCues';
import { VERB_CONTEXTS } from './verbHomophones';

function isDemonstrative({ previous, next: noun }: Token): boolean {
  if (canBePreposition(previous)) return isOnlyNoun(noun);
  const isSingularNoun =
    isListed(noun) && canBeSingularNoun(noun) && !isAnyOf(noun, canBeAdjective, isInvariable, isName);
  return isAnyOf(previous, isBoundary, '¡') && isSingularNoun && precedesClauseVerb(noun);
}

function canBeFeminineAdjective({ entry }: Token): boolean {
  return entry.adjective?.gender === 'feminine';
}

/** Whether the word after "el" is its verb, although it may also be a noun: el habla inglés, el cocina bien. */
function precedesThirdPersonVerb(token: Token): boolean {
  const { previous, next: verb } = token;
  if (isAnyOf(previous, canBePreposition, canBeInfinitive) || isName(verb)) return false;
  if (!hasIndicativePerson(verb, '3s'))
    return hasIndicativePerson(verb, '3p') && isOnlyFinite(verb) && canBeCoreVerb(verb);
  if (
    isFollowedBy(token, NOUNS.stressedA, opensVerbGroup) ||
    isFollowedBy(token, 'habla', anyOf(PREPOSITIONS.formsOfDe, canBeFeminineAdjective))
  )
    return false;
  if (isOnlyFinite(verb)) return !isRare(verb);

  const mayHeadSubject = isAnyOf(verb.next, isOnlyFinite, canBeAdjective, 'de');
  return canBeCoreVerb(verb) && verb.entry.noun?.gender === 'feminine' && isSentenceInitial(token) && !mayHeadSubject;
}

function isElPronoun(token: Token): boolean {
  const { next } = token;
  // After a preposition, it may be the Portuguese article before a possessive: con el mi hermano.
  if (
    canBePreposition(token.previous) &&
    isFollowedBy(token, DETERMINERS.shortPossessive, canBePersonNoun, isDelimiter)
  )
    return false;
  // "Te", "porque" and "bebe" may be the nouns té, porqué and bebé without their accents.
  if (next.word === 'bebe') return isFollowedBy(token, 'bebe', isPlausibleNoun);
  if (isAnyOf(next, 'te', 'porque', ADVERBS.aspectual)) return isFollowedBy(token, ANY_TOKEN, opensVerbGroup);
  return lacksNoun(token) || next.word === 'esta' || precedesThirdPersonVerb(token);
}

function isElArticle({ next: noun }: Token): boolean {
  return (
    isOnlyNoun(noun) && canBeSingularNoun(noun) && noun.entry.noun?.gender === 'masculine' && !hasPerson(noun, '1s')
  );
}

function isTuPronoun(token: Token): boolean {
  const { previous, next } = token;
  if (canBePreposition(previous)) return false;
  const precedesVerb = next.word.endsWith('s')
    ? isAnyOf(next, isOnlyFinite, canBeCoreVerb)
    : next.word.endsWith('ste') && isOnlyFinite(next);
  return precedesVerb || lacksNoun(token) || isAnyOf(next, ADVERBS.aspectual, 'qué');
}

function isTuPossessive({ previous, next: noun }: Token): boolean {
  const followsOwnVerb = hasIndicativePerson(previous, '2s') || hasTense(previous, 'presentSubjunctive');
  return isOnlyNoun(noun) && canBeSingularNoun(noun) && noun.word !== 'mañana' && !followsOwnVerb;
}

function isMiPronoun(token: Token): boolean {
  const { previous, next } = token;
  const isStressed = isFollowedBy(token, anyOf('mismo', 'misma'), noneOf(isPlausibleNoun));
  const precedesInfinitive = previous.word === 'para' && canBeInfinitive(next) && !hasKnownFeatures(next);
  const precedesClause =
    precedesInfinitive ||
    isAnyOf(next, MARKERS.afterStressedPronoun, PRONOUNS.neuter) ||
    (isOnlyFinite(next) && canBeCoreVerb(next));
  return canBePreposition(previous) && (lacksNoun(token) || isStressed || precedesClause);
}

function isMiPossessive(token: Token): boolean {
  const { previous, next } = token;
  if (canBeAdjective(next)) return !canBePreposition(previous) && isFollowedBy(token, canBeAdjective, isOnlyNoun);
  return isOnlyNoun(next) && canBeSingularNoun(next) && (!canBePreposition(previous) || canBePersonNoun(next));
}

/** At the start of a clause, "mas" is a literary "but". */
function isMasComparative({ previous, next }: Token): boolean {
  return !isDelimiter(previous) || !isAnyOf(next, 'no', isOnlyFinite, DETERMINERS.frequent, isSubjectPronoun);
}

function isStressedSi(token: Token): boolean {
  const { previous, next } = token;
  if (next.word === '?') return false;
  if (isSentenceInitial(token)) return isAnyOf(next, PUNCTUATION.terminal, ',');
  return previous.word === 'que' ? isSentenceEnd(next) : canBePreposition(previous) && isInflectionOf(next, 'mismo');
}

/** Between the verb of its clause and an infinitive, "ha" is no auxiliary but the preposition. */
function isPrepositionA(token: Token): boolean {
  const isCertainVerb = anyOf(isOnlyFinite, canBeInfinitive);
  return canBeInfinitive(token.next) && isCertainVerb(findPreviousToken(token, anyOf(isCertainVerb, mayOpenClause)));
}

function meansTea({ previous, next }: Token): boolean {
  const isNounPosition = canBeFormOf(previous, VERBS.drinking) || isAnyOf(previous, 'el', 'un', PREPOSITIONS.formsOfDe);
  return isNounPosition && !isAnyOf(next, opensVerbGroup, canBeCoreVerb);
}

function meansParent(token: Token): boolean {
  return isIn(token.previous, DETERMINERS.possessive) || isPrecededBy(token, NOUNS.parent, 'y');
}

function meansMother(token: Token): boolean {
  return meansParent(token) || isSentenceInitial(token) || (token.previous.word === 'la' && token.next.word === 'de');
}

/** With a feminine adjective, "papa" is a potato. */
function meansFather(token: Token): boolean {
  return meansParent(token) && (!canBeFeminineAdjective(token.next) || canBeCoreVerb(token.next));
}

function meansBaby({ previous, next }: Token): boolean {
  return (
    isAnyOf(previous, DETERMINERS.masculineCompatible, 'una') || (previous.word === 'el' && !isPlausibleNoun(next))
  );
}

function followsMasculineDeterminer({ previous }: Token): boolean {
  return isAnyOf(previous, DETERMINERS.masculineCompatible, 'el');
}

function meansSleep(token: Token): boolean {
  return followsMasculineDeterminer(token) || canBeFormOf(token.previous, 'tener');
}

/** With an object, "frio" is the preterite of freír. */
function meansCold({ previous, next }: Token): boolean {
  return !canBeClitic(previous) && !isAnyOf(next, DETERMINERS.frequent, isPlausibleNoun);
}

function meansStill(token: Token): boolean {
  return isFollowedBy(token, 'no', noneOf(canBeGerund)) || isAnyOf(token.next, opensVerbGroup, 'más', 'mas');
}

/** After "todos", "cuidad" may be a command. */
function followsModifier({ previous }: Token): boolean {
  return isAnyOf(previous, canBeDeterminer, canBeAdjective) && !isInflectionOf(previous, 'todo');
}

/** "Las ingles" is the groin. */
function meansEnglish({ previous }: Token): boolean {
  return previous.word !== 'las';
}

function precedesGradableWord({ next }: Token): boolean {
  return canBeAdjective(next) || canBeAdverb(next);
}

function lacksObject({ next }: Token): boolean {
  return !canBeDeterminer(next);
}

/** Each context of data/tables/homophones.tsv tests whether the words around a token call for the replacement. */
export const HOMOPHONE_CONTEXTS: Record<string, TokenPredicate> = {
  ...VERB_CONTEXTS,
  always: ANY_TOKEN,
  followsMasculineDeterminer,
  followsModifier,
  isDemonstrative,
  isElArticle,
  isElPronoun,
  isMasComparative,
  isMiPossessive,
  isMiPronoun,
  isPrepositionA,
  isStressedSi,
  isTuPossessive,
  isTuPronoun,
  lacksObject,
  meansBaby,
  meansCold,
  meansEnglish,
  meansFather,
  meansMother,
  meansSleep,
  meansStill,
  meansTea,
  precedesGradableWord,
};
