import { findPreviousToken, hasNextToken, hasPreviousToken, isFormOf } from '../analysis/patterns';
import { getLemma, isDelimiter, type Token } from '../analysis/token';
import { getFiniteReading, hasTense, isFiniteVerb, isInfinitive, isPerfectParticiple } from '../analysis/verbs';
import { createWordSet } from '../text/wordLists';
import { deleteToken, type Finding, type Rule } from './rule';

const NEGATIVE_WORDS = createWordSet('nada nadie nunca ningún ninguna ninguno jamás tampoco');
/** Adjectives that name a category together with no: es no fumador. */
const NEGATED_CATEGORIES = createWordSet('fumador creyente binario violento renovable gubernamental oficial verbal');
/** Words that license a negative word later in the sentence. */
const LICENSORS = createWordSet(
  'no ni sin nunca jamás nadie nada tampoco ningún ninguna ninguno apenas antes que si ¿',
);

/** tengo nada, veo a nadie */
function checkMissingNo(token: Token): Finding | undefined {
  if (!NEGATIVE_WORDS.has(token.word) || token.tag === 'verb' || /^(más|menos)$/.test(token.next.word)) {
    return undefined;
  }
  // It negates the infinitive after it: decidí nunca volver.
  if (/^(nunca|jamás)$/.test(token.word) && isInfinitive(token.next)) return undefined;
  const mainVerb = token.previous.word === 'a' ? token.previous.previous : token.previous;
  const verb = isPerfectParticiple(mainVerb) ? mainVerb.previous : mainVerb;
  if (!getFiniteReading(verb) || isFormOf(verb, 'ser') || isFiniteVerb(token.next) || token.next.tag === 'clitic') {
    return undefined;
  }
  if (hasPreviousToken(verb, ({ word }) => LICENSORS.has(word)) || hasNextToken(token, ({ word }) => word === '?')) {
    return undefined;
  }

  const first =
    verb.previous.tag === 'clitic' ? findPreviousToken(verb, (other) => other.previous.tag !== 'clitic') : verb;
  return {
    pattern: 'negation',
    first,
    replacement: `no ${first.word}`,
    reason: {
      en: `“${token.word}” after the verb needs “no” before it`,
      es: `con “${token.word}” detrás del verbo hace falta “no” delante`,
      pt: `com “${token.word}” depois do verbo é preciso “no” antes dele`,
    },
  };
}

/** nadie no viene, nunca no como */
function checkExtraNo(token: Token): Finding | undefined {
  const { previous, next } = token;
  if (token.word !== 'no' || !/^(nadie|nunca|tampoco|jamás)$/.test(previous.word) || isDelimiter(next)) {
    return undefined;
  }
  if (['verb', 'preposition'].includes(previous.previous.tag) || previous.previous.word === 'que') return undefined;
  return {
    pattern: 'negation',
    ...deleteToken(token),
    reason: {
      en: `“${previous.word}” before the verb already makes it negative`,
      es: `“${previous.word}” delante del verbo ya lo niega`,
      pt: `“${previous.word}” antes do verbo já faz a negação`,
    },
  };
}

/** también no */
function checkTambienNo(token: Token): Finding | undefined {
  const { next } = token;
  if (
    token.word !== 'también' ||
    next.word !== 'no' ||
    hasTense(next.next, 'infinitive') ||
    token.previous.tag === 'verb'
  ) {
    return undefined;
  }
  return {
    pattern: 'negation',
    first: token,
    last: next,
    replacement: 'tampoco',
    reason: {
      en: 'the negative of “también” is one word',
      es: 'la negación de “también” es una sola palabra',
      pt: 'a negação de “también” é uma palavra só',
    },
  };
}

/** estoy no cansado, he no comido */
function checkNoPosition(token: Token): Finding | undefined {
  const { previous, next } = token;
  if (token.word !== 'no' || !getFiniteReading(previous) || previous.previous.tag === 'clitic') return undefined;
  const isCopula =
    /^(soy|estoy|somos|estamos|eres|estás|es|está|son|están)$/.test(previous.word) &&
    (next.word === 'muy' ? next.next : next).tag === 'adjective' &&
    !NEGATED_CATEGORIES.has(getLemma(next));
  const isAuxiliary = isFormOf(previous, 'haber') && hasTense(next, 'pastParticiple');
  if (!(isCopula || isAuxiliary) || hasNextToken(token, ({ word }) => word === 'sino')) return undefined;
  return {
    pattern: 'negation',
    first: previous,
    last: token,
    replacement: `no ${previous.word}`,
    reason: { en: '“no” goes before the verb', es: '“no” va delante del verbo', pt: '“no” vem antes do verbo' },
  };
}

export const negationRules: Rule[] = [
  { check: checkMissingNo, tags: ['adverb', 'determiner', 'pronoun'] },
  { check: checkExtraNo, tags: ['adverb'] },
  { check: checkTambienNo, tags: ['adverb'] },
  { check: checkNoPosition, tags: ['adverb'] },
];
