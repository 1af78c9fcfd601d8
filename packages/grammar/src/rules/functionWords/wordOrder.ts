import {
  anyOf,
  canBeAdjective,
  canBeAdjectiveOf,
  canBeCoreVerb,
  canBeNationality,
  canBeVerb,
  getFeatures,
  getLemma,
  isAdjective,
  isAnyOf,
  isClitic,
  isDelimiter,
  isDeterminer,
  isFiniteVerb,
  isIn,
  isInflectionOf,
  isListed,
  isNoun,
  isPersonNoun,
  isPlural,
  isPrecededBy,
  isVerb,
  type Token,
} from '../../analysis';
import { ADJECTIVES, DETERMINERS, NOUNS } from '../../data/wordClasses';
import { inflectNominal } from '../../lexicon/inflection';
import { replaceTokens } from '../edits';
import { createFinding, type Finding, type Rule } from '../rule';

function mustFollowNoun(adjective: Token, noun: Token): boolean {
  if (canBeAdjectiveOf(adjective, ADJECTIVES.color)) {
    // A literary epithet has a determiner: sus verdes ojos.
    const describesPerson = isIn(noun, NOUNS.personalAttribute) && !isDeterminer(adjective.previous);
    return describesPerson || isIn(noun, NOUNS.withoutEpithet);
  }
  // A nationality may itself be the noun, before an apposition or a verb: el español medio, la francesa cocina.
  if (canBeNationality(adjective)) return isDeterminer(adjective.previous) && !isAnyOf(noun, isPersonNoun, canBeVerb);
  return isInflectionOf(adjective, 'favorito');
}

/** A classifying adjective follows its noun: mi favorito libro, un rojo coche. */
function checkAdjectivePosition(token: Token): Finding | undefined {
  const { adjective } = token.entry;
  const noun = token.next;
  if (!adjective || !isNoun(noun) || !isListed(noun) || isAnyOf(noun, canBeAdjective, canBeCoreVerb)) return undefined;
  if (!isAnyOf(token.previous, isDeterminer, isVerb, 'y') || !mustFollowNoun(token, noun)) return undefined;
  const namesSchoolSubject = ADJECTIVES.language.has(adjective.lemma) && isIn(noun, NOUNS.coursework);
  const modifier = namesSchoolSubject ? `de ${adjective.lemma}` : inflectNominal(adjective, getFeatures(noun));
  return createFinding('adjectivePosition', replaceTokens(token, noun, `${noun.word} ${modifier}`), {
    adjective: token,
  });
}

/** A superlative "mejor" precedes "amigo": mi amigo mejor. */
function checkMejorPosition(adjective: Token): Finding | undefined {
  const noun = adjective.previous;
  if (!isInflectionOf(adjective, 'mejor') || getLemma(noun) !== 'amigo') return undefined;
  // After an object, or before "que" or an adjective, it may be an adverb: conozco a mi amigo mejor.
  const isSubjectOrPredicate = isPrecededBy(noun, anyOf(isDelimiter, 'ser', 'de'), DETERMINERS.possessive);
  const isPluralAdjective =
    isPlural(adjective) && isPrecededBy(noun, DETERMINERS.possessive) && !isNoun(adjective.next);
  if (!(isSubjectOrPredicate || isPluralAdjective) || isAnyOf(adjective.next, 'que', isAdjective)) return undefined;
  return createFinding('mejorPosition', replaceTokens(noun, adjective, `${adjective.word} ${noun.word}`), {
    adjective,
  });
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

export const wordOrderRules: Rule[] = [
  { check: checkAdjectivePosition, tags: ['adjective', 'noun'] },
  { check: checkMejorPosition, tags: ['adjective'] },
  { check: checkAdverbAfterPronoun, tags: ['adverb'] },
];
