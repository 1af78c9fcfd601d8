import {
  ANY_TOKEN,
  anyOf,
  canBeAdjective,
  canBeAdjectiveOf,
  canBeInfinitive,
  canBeNoun,
  canBeParticiple,
  canBePersonNoun,
  findPhraseEndingAt,
  findPreposition,
  getLemma,
  getPerson,
  hasPreviousToken,
  isAdjective,
  isAnyOf,
  isClauseBoundary,
  isDeterminer,
  isFollowedBy,
  isIn,
  isInflectionOf,
  isListed,
  isListedNoun,
  isName,
  isNoun,
  isPlural,
  isPreposition,
  isSentenceEnd,
  isVerb,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, DETERMINERS, MARKERS, NOUNS, VERBS } from '../../data/wordClasses';
import { createNominal, createParadigm, inflectNominal } from '../../lexicon/inflection';
import { isPluralPerson } from '../../lexicon/pronouns';
import { deleteLeadingToken, replaceToken } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

const INFLECTION_SUFFIX = /(a|os|as)$/;

function gradesAdjective({ word, previous, next: adjective }: Token): boolean {
  if (!canBeAdjective(adjective) || isAnyOf(adjective, isName, isVerb, MARKERS.comparative)) return false;
  if (canBeAdjectiveOf(adjective, ADJECTIVES.takingMucho) || isNoun(adjective.next)) return false;
  if (isAnyOf(previous, 'sentir') && isIn(adjective, NOUNS.gradedWithMuy)) return false;
  if (isIn(previous, VERBS.linking)) return word === 'mucho' || !canBeNoun(adjective);
  return word === 'mucho' && isNoun(previous) && isAdjective(adjective);
}

/** "Mucho" may instead grade the verb before a place (paseo mucho cerca del río), or a noun (hace mucho bien). */
function gradesAdverb(token: Token): boolean {
  const { word, previous, next } = token;
  if (word !== 'mucho' || !isIn(next, ADVERBS.gradable)) return false;
  const mayGradeVerb = isIn(next, ADVERBS.place) && isVerb(previous) && !isAnyOf(previous, VERBS.linking, 'vivir');
  return !mayGradeVerb && !hasPreviousToken(token, anyOf('hacer', 'causar'), 3);
}

/** An adjective or an adverb takes "muy": es mucho bonito, mucho bien. */
function checkMuchoBeforeAdjective(token: Token): Finding | undefined {
  if (!isInflectionOf(token, 'mucho') || !isAnyOf(token, gradesAdjective, gradesAdverb)) return undefined;
  return createFinding('muy', replaceToken(token, 'muy'), { nextWord: token.next });
}

function precedesObjectNoun({ previous: verb, next: noun }: Token): boolean {
  if (isIn(noun, NOUNS.gradedWithMuy) && isAnyOf(verb, 'tener', 'hacer') && !isDeterminer(noun.next)) return true;
  const isCertainNoun = isNoun(noun) && isListed(noun) && !isAnyOf(noun, canBeAdjective, canBeParticiple);
  return isCertainNoun && isAnyOf(verb, 'tener', 'haber');
}

function inflectQuantifier(lemma: string, noun: Token): string {
  return inflectNominal(createNominal(lemma, createParadigm(lemma)), noun.entry.noun ?? {});
}

/** A noun, a verb or a comparative takes "mucho": tengo muy hambre, me gusta muy, muy mejor. */
function checkMuyWithoutAdjective(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  if (word !== 'muy') return undefined;
  if (isInflectionOf(next, 'mucho')) return createFinding('mucho', deleteLeadingToken(token));
  if (precedesObjectNoun(token)) return createFinding('mucho', replaceToken(token, inflectQuantifier('mucho', next)));
  const gradesVerb = isVerb(previous) && isAnyOf(next, isSentenceEnd, DETERMINERS.definite);
  if (!gradesVerb && !isIn(next, ADVERBS.irregularComparative)) return undefined;
  return createFinding('mucho', replaceToken(token, 'mucho'));
}

function isInDegreePosition(token: Token): boolean {
  if (token.previous.word === 'un') return isInflectionOf(token, 'poco');
  return (
    (isInflectionOf(token, 'demasiado') || isInflectionOf(token, 'bastante')) && isAnyOf(token.previous, 'ser', 'estar')
  );
}

/** A quantifier that grades an adjective is invariable: está demasiada cansada, un poca triste. */
function checkInflectedAdverb(token: Token): Finding | undefined {
  const adjective = token.next;
  if (getLemma(token) === token.word || !isInDegreePosition(token)) return undefined;
  const mayBeCounted = isListedNoun(adjective) && (isPlural(token) || !canBePersonNoun(adjective));
  if (!canBeAdjective(adjective) || mayBeCounted || isNoun(adjective.next)) return undefined;
  return createFinding('invariableBeforeAdjective', replaceToken(token, getLemma(token)), { adjective });
}

/** Returns the verb that quantifier modifies, unless it may stand for the object or the subject of that verb. */
function findQuantifiedVerb({ word, previous, next }: Token): Token | undefined {
  if (isAnyOf(next, canBeInfinitive, DETERMINERS.identifying))
    return isIn(previous, VERBS.experiencer) ? previous : undefined;

  if (isAnyOf(next, 'sobre', 'acerca')) return isIn(previous, VERBS.knowledge) ? previous : undefined;
  if (!isAnyOf(next, isClauseBoundary, isPreposition) || next.word === 'de') return undefined;

  const complement = findPhraseEndingAt(previous);
  const verb = complement ? (findPreposition(complement) ?? complement.firstToken).previous : previous;
  const mayBeSubject =
    word.endsWith('s') && isPluralPerson(getPerson(verb)) && !(complement && isIn(verb, VERBS.liking));
  const hasObject =
    complement !== undefined &&
    isVerb(verb) &&
    !findPreposition(complement) &&
    isIn(complement.firstToken, DETERMINERS.specific);
  return ((hasObject && isClauseBoundary(next)) || isIn(verb, VERBS.gradable)) && !mayBeSubject ? verb : undefined;
}

/** A quantifier that grades a verb is invariable: me gusta mucha, me encanta muchísima bailar. */
function checkInflectedMucho(token: Token): Finding | undefined {
  if (!token.word.startsWith('much')) return undefined;
  const adverb = token.word.replace(INFLECTION_SUFFIX, 'o');
  const verb = adverb !== token.word && ADVERBS.largeQuantity.has(adverb) ? findQuantifiedVerb(token) : undefined;
  return verb && createFinding('invariableAfterVerb', replaceToken(token, adverb), { verb });
}

/** An adjective takes "tan", unless a "como" pairs it with another: era tanto aburrida que me dormí. */
function checkTantoBeforeAdjective(token: Token): Finding | undefined {
  if (
    token.word !== 'tanto' ||
    !gradesAdjective(token) ||
    isFollowedBy(token, ANY_TOKEN, anyOf('como', 'cuanto'), canBeAdjective)
  )
    return undefined;
  return createFinding('tan', replaceToken(token, 'tan'), { nextWord: token.next });
}

/** A noun takes "tanto": no tengo tan dinero. */
function checkTanBeforeNoun(token: Token): Finding | undefined {
  if (token.word !== 'tan' || !precedesObjectNoun(token)) return undefined;
  return createFinding('tanto', replaceToken(token, inflectQuantifier('tanto', token.next)), { noun: token.next });
}

export const degreeRules: Rule[] = [
  { check: checkMuchoBeforeAdjective, tags: ['adverb', 'determiner', 'pronoun'] },
  { check: checkMuyWithoutAdjective, tags: ['adverb'] },
  { check: checkTanBeforeNoun, tags: ['adverb'] },
  { check: checkInflectedAdverb, tags: ['determiner'] },
  { check: checkInflectedMucho, tags: ['pronoun', 'determiner', 'adjective', 'noun'] },
  { check: checkTantoBeforeAdjective, tags: ['adverb', 'determiner', 'pronoun'] },
];
