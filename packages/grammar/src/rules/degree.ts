import { findPhraseEndingAt, findPreposition } from '../analysis/nounPhrases';
import { hasPreviousToken, isFormOf } from '../analysis/patterns';
import { isClauseBoundary, type Token } from '../analysis/token';
import { getFiniteReading, isFormOfAny, isInfinitive } from '../analysis/verbs';
import { LIKING_VERBS, LINKING_VERBS } from '../lexicon/wordClasses';
import { createWordSet } from '../text/wordLists';
import type { Finding, Rule } from './rule';

const COMPARATIVES = createWordSet('más menos mejor mejores peor peores mayor mayores menor menores antes después');
const GRADABLE_ADVERBS = createWordSet('bien mal cerca lejos tarde temprano despacio');
const INTENSITY_VERBS = createWordSet('gustar encantar amar llorar trabajar viajar dormir reír extrañar divertir');
const SENSATION_NOUNS = createWordSet('frío calor sol viento hambre sed miedo sueño');

/** mucho bonito, mucho bien */
function checkMuchoBeforeAdjective(token: Token): Finding | undefined {
  const { word, previous, next } = token;
  if (
    !/^much[oa]s?$/.test(word) ||
    COMPARATIVES.has(next.word) ||
    /^(superior|inferior|junt|sol[oa]|debido)/.test(next.word)
  ) {
    return undefined;
  }
  const followsCopula = isFormOfAny(previous, LINKING_VERBS);
  const isAdjective =
    next.entry.adjective !== undefined &&
    next.tag !== 'name' &&
    next.tag !== 'verb' &&
    next.next.tag !== 'noun' &&
    (word === 'mucho' || !next.entry.noun);
  const isAdverb =
    word === 'mucho' &&
    GRADABLE_ADVERBS.has(next.word) &&
    !hasPreviousToken(token, (other) => isFormOf(other, 'hacer'), 3);
  if (
    !isAdverb &&
    !(isAdjective && (followsCopula || (previous.tag === 'noun' && word === 'mucho' && next.tag === 'adjective')))
  ) {
    return undefined;
  }
  return {
    pattern: 'muy_mucho',
    first: token,
    replacement: 'muy',
    reason: {
      en: `an adjective or adverb such as “${next.word}” takes “muy”`,
      es: `un adjetivo o adverbio como “${next.word}” lleva “muy”`,
      pt: `um adjetivo ou advérbio como “${next.word}” pede “muy”`,
    },
  };
}

/** tengo muy hambre, me gusta muy, muy mejor, muy mucho */
function checkMuyWithoutAdjective(token: Token): Finding | undefined {
  const { previous, next } = token;
  if (token.word !== 'muy') return undefined;
  const isSensation =
    SENSATION_NOUNS.has(next.word) &&
    (isFormOf(previous, 'tener') || isFormOf(previous, 'hacer')) &&
    next.next.tag !== 'determiner';
  const isNoun =
    isSensation ||
    (next.tag === 'noun' &&
      next.entry.isListed &&
      !next.entry.adjective &&
      next.entry.verbs.every(({ tense }) => tense !== 'pastParticiple') &&
      (isFormOf(previous, 'tener') || isFormOf(previous, 'haber')));
  const isDoubled = /^much[oa]s?$/.test(next.word);
  const standsAlone = previous.tag === 'verb' && (/^[.!?]?$/.test(next.word) || /^(el|la|los|las)$/.test(next.word));
  if (!isNoun && !isDoubled && !standsAlone && !/^(más|menos|mejor|peor)$/.test(next.word)) return undefined;

  const { gender, number } = (isNoun && next.entry.noun) || {};
  const form = `much${gender === 'feminine' ? 'a' : 'o'}${number === 'plural' ? 's' : ''}`;
  return {
    pattern: 'muy_mucho',
    first: token,
    last: isDoubled ? next : token,
    replacement: isDoubled ? next.word : form,
    reason: {
      en: 'nouns, verbs and comparatives take “mucho”, not “muy”',
      es: 'los sustantivos, los verbos y los comparativos llevan “mucho”, no “muy”',
      pt: 'substantivos, verbos e comparativos pedem “mucho”, não “muy”',
    },
  };
}

/** está demasiada cansada, son bastantes caros, un poca triste */
function checkInflectedAdverb(token: Token): Finding | undefined {
  const { previous, next } = token;
  const isInflected =
    previous.word === 'un'
      ? /^poc(a|os|as)$/.test(token.word)
      : /^(demasiad(a|os|as)|bastantes)$/.test(token.word) &&
        (isFormOf(previous, 'ser') || isFormOf(previous, 'estar'));
  if (!isInflected) return undefined;
  if (!next.entry.adjective || (next.entry.isListed && next.entry.noun) || next.next.tag === 'noun') return undefined;
  return {
    pattern: 'muy_mucho',
    first: token,
    replacement: token.entry.determiner?.lemma,
    reason: {
      en: `before an adjective such as “${next.word}” it never changes`,
      es: `delante de un adjetivo como “${next.word}” es invariable`,
      pt: `antes de um adjetivo como “${next.word}” é invariável`,
    },
  };
}

/** Returns the verb that quantifier modifies, unless it may stand for the object or the subject of that verb. */
function findQuantifiedVerb(quantifier: Token): Token | undefined {
  const { word, previous, next } = quantifier;
  if (isInfinitive(next)) return isFormOfAny(previous, LIKING_VERBS) ? previous : undefined;
  if (!isClauseBoundary(next)) return undefined;

  const isPlural = word.endsWith('s');
  const phrase = isPlural ? undefined : findPhraseEndingAt(previous);
  const verb = phrase ? (findPreposition(phrase) ?? phrase.first).previous : previous;
  const mayBeSubject = isPlural && getFiniteReading(previous)?.person.endsWith('p');
  return isFormOfAny(verb, INTENSITY_VERBS) && !mayBeSubject ? verb : undefined;
}

/** me gusta mucha, me encanta muchísima bailar */
function checkInflectedMucho(token: Token): Finding | undefined {
  const [, stem] = /^(much|muchísim)(?:a|os|as)$/.exec(token.word) ?? [];
  const verb = stem && findQuantifiedVerb(token);
  if (!verb) return undefined;
  return {
    pattern: 'muy_mucho',
    first: token,
    replacement: `${stem}o`,
    reason: {
      en: `it never changes when it modifies a verb such as “${verb.word}”`,
      es: `es invariable cuando modifica a un verbo como “${verb.word}”`,
      pt: `é invariável quando modifica um verbo como “${verb.word}”`,
    },
  };
}

export const degreeRules: Rule[] = [
  { check: checkMuchoBeforeAdjective, tags: ['adverb', 'determiner', 'pronoun'] },
  { check: checkMuyWithoutAdjective, tags: ['adverb'] },
  { check: checkInflectedAdverb, tags: ['determiner'] },
  { check: checkInflectedMucho, tags: ['pronoun', 'determiner', 'adjective', 'noun'] },
];
