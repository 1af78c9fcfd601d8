import {
  anyOf,
  areInAgreement,
  canBeAdjective,
  canBeAdjectiveOf,
  canBeCoreVerb,
  canBeFinite,
  canBeNationality,
  canBeNoun,
  canBeParticiple,
  canBePerfectParticiple,
  findPreviousToken,
  findRunStart,
  getFeatures,
  getTense,
  hasPreviousToken,
  isAdjective,
  isAnyOf,
  isClauseBoundary,
  isClitic,
  isDelimiter,
  isDeterminer,
  isFiniteVerb,
  isFormOf,
  isIn,
  isInflectionOf,
  isListed,
  isNoun,
  isPerfectAuxiliary,
  isPersonNoun,
  isPreposition,
  isSingular,
  isVerb,
  matchBefore,
  type Token,
} from '../../analysis';
import { ADJECTIVES, ADVERBS, DETERMINERS, NOUNS, VERBS } from '../../data/wordClasses';
import { inflectNominal } from '../../lexicon/inflection';
import { getPhraseText, replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

function mustFollowNoun(adjective: Token, noun: Token): boolean {
  const { previous } = adjective;
  // A literary epithet has a determiner: sus verdes ojos.
  const describesPerson = isIn(noun, NOUNS.personalAttribute) && !isDeterminer(previous);
  if (canBeAdjectiveOf(adjective, ADJECTIVES.color))
    return describesPerson || isFormOf(previous, 'tener') || isIn(noun, NOUNS.withoutEpithet);
  if (canBeAdjectiveOf(adjective, ADJECTIVES.appearance)) return describesPerson && noun.word !== 'años';
  if (isInflectionOf(adjective, 'favorito')) return true;
  if (!canBeNationality(adjective) && !canBeAdjectiveOf(adjective, ADJECTIVES.classifying)) return false;
  if (!canBeNoun(adjective)) return !isIn(previous, VERBS.linking);
  // The adjective may itself be the noun, before an apposition or a verb: el español medio, la francesa cocina.
  return isDeterminer(previous) && !isAnyOf(noun, isPersonNoun, canBeFinite);
}

/** "Favorito" is never the noun, so the word after it is, even where that may be an adjective: mi favorito amigo. */
function precedesCertainNoun(adjective: Token): boolean {
  const noun = adjective.next;
  const mayBeModifier = canBeAdjective(noun) && !isInflectionOf(adjective, 'favorito');
  return isNoun(noun) && isListed(noun) && !mayBeModifier && !canBeCoreVerb(noun);
}

/** A classifying adjective follows its noun: mi favorito libro, un rojo coche. */
function checkAdjectivePosition(token: Token): Finding | undefined {
  const { adjective } = token.entry;
  const noun = token.next;
  if (!adjective || !precedesCertainNoun(token)) return undefined;
  if (!isAnyOf(token.previous, isDeterminer, isVerb, 'y') || !mustFollowNoun(token, noun)) return undefined;
  const namesSchoolSubject = ADJECTIVES.language.has(adjective.lemma) && isIn(noun, NOUNS.coursework);
  const modifier = namesSchoolSubject ? `de ${adjective.lemma}` : inflectNominal(adjective, getFeatures(noun));
  return createFinding('adjectivePosition', replaceTokens(token, noun, `${noun.word} ${modifier}`), {
    adjective: token,
  });
}

/** A superlative "mejor" precedes its noun: mi amigo mejor. */
function checkMejorPosition(adjective: Token): Finding | undefined {
  const [determiner, noun] = matchBefore(adjective, anyOf(DETERMINERS.possessive, DETERMINERS.definite), isNoun);
  if (!determiner || !noun || !isInflectionOf(adjective, 'mejor') || isIn(noun, NOUNS.kin)) return undefined;
  // After a verb, or before "que" or a participle, the singular may be an adverb: conozco a mi amigo mejor.
  const mayBeAdverb =
    isSingular(adjective) &&
    !isAnyOf(findPreviousToken(noun, anyOf(isVerb, isDelimiter, 'de', 'con')), isDelimiter, 'ser', 'de', 'con');
  if (mayBeAdverb || isAnyOf(adjective.next, 'que', 'no', isClitic, isAdjective, isNoun, canBeParticiple))
    return undefined;
  if (isIn(determiner, DETERMINERS.definite) && !isPersonNoun(noun)) return undefined;
  return createFinding('mejorPosition', replaceTokens(noun, adjective, `${adjective.word} ${noun.word}`), {
    adjective,
  });
}

/** "Otro" precedes its noun: el equipo otro. So does "mucho" after tener: tengo tiempo mucho. */
function checkDeterminerAfterNoun(token: Token): Finding | undefined {
  const { entry, previous: noun } = token;
  if (!entry.determiner || !isNoun(noun) || !isAnyOf(token.next, isClauseBoundary, isPreposition)) return undefined;
  const isMisplaced = isInflectionOf(token, 'otro')
    ? isIn(noun.previous, DETERMINERS.identifying) &&
      areInAgreement(token, noun) &&
      !hasPreviousToken(noun, DETERMINERS.amount)
    : isIn(token, DETERMINERS.largeAmount) &&
      isAnyOf(noun.previous, 'tener', 'haber') &&
      !isAnyOf(token.next, 'que', 'por', 'de');
  if (!isMisplaced) return undefined;
  const form = inflectNominal(entry.determiner, getFeatures(noun));
  return createFinding('determinerPosition', replaceTokens(noun, token, `${form} ${noun.word}`), { determiner: token });
}

/** No adverb separates a pronoun from its verb: me mucho gusta, me siempre ayuda. */
function checkAdverbAfterPronoun({ word, previous: pronoun, next: verb }: Token): Finding | undefined {
  if (!isClitic(pronoun) || pronoun.word === 'se' || isClitic(pronoun.previous) || !isFiniteVerb(verb))
    return undefined;
  const verbGroup = `${pronoun.word} ${verb.word}`;
  const edit = replaceTokens(pronoun, verb, word === 'mucho' ? `${verbGroup} ${word}` : `${word} ${verbGroup}`);
  const finding = createFinding('adverbAfterPronoun', edit, { pronoun });
  return finding && word === 'no' ? { ...finding, pattern: 'negation' } : finding;
}

/** No adverb separates a present form of haber from its participle: he siempre querido. */
function checkAdverbInsidePerfect(adverb: Token): Finding | undefined {
  const { word, previous: auxiliary, next: participle } = adverb;
  if (!isPerfectAuxiliary(auxiliary) || getTense(auxiliary) !== 'present' || !canBePerfectParticiple(participle))
    return undefined;
  if (!isIn(adverb, ADVERBS.preverbal) || word === 'no') return undefined;
  const firstToken = findRunStart(auxiliary, isClitic);
  const verbGroup = `${getPhraseText(firstToken, auxiliary)} ${participle.word}`;
  const replacement = firstToken.previous.word === 'no' ? `${verbGroup} ${word}` : `${word} ${verbGroup}`;
  return createFinding('adverbInsidePerfect', replaceTokens(firstToken, participle, replacement), {
    auxiliary,
    participle,
  });
}

export const wordOrderRules: Rule[] = [
  { check: checkAdjectivePosition, tags: ['adjective', 'noun'] },
  { check: checkMejorPosition, tags: ['adjective'] },
  { check: checkDeterminerAfterNoun, tags: ['pronoun', 'adverb'] },

  { check: checkAdverbAfterPronoun, tags: ['adverb'] },
  { check: checkAdverbInsidePerfect, tags: ['adverb'] },
];
