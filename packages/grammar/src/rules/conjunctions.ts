import { findNextToken, findPreviousToken, hasNextToken, isFormOf } from '../analysis/patterns';
import { getLemma, isDelimiter, isSentenceInitial, type Token } from '../analysis/token';
import { isFiniteVerb, isInfinitive } from '../analysis/verbs';
import { SUBJECT_PRONOUNS } from '../lexicon/pronouns';
import { COLORS } from '../lexicon/wordClasses';
import type { Finding, Rule, RuleContext } from './rule';

/** Words in hie- and hia- begin with a consonant sound: agua y hielo. */
const I_SOUND = /^h?[ií](?![aeoáéó])/;
const O_SOUND = /^h?[oó]/;

/** padres y hijos, siete o ocho */
function checkEuphony(token: Token): Finding | undefined {
  const { word, next } = token;
  const clashes = (word === 'y' && I_SOUND.test(next.word)) || (word === 'o' && O_SOUND.test(next.word));
  if (!clashes) return undefined;
  // The sound of a foreign word is not known, and a question keeps its y: ¿Y Inés?
  const hasSpanishSound =
    next.tag === 'name'
      ? /^[IO]\p{Ll}/u.test(next.text)
      : next.entry.frequency !== 'unknown' && !/^(hip|hobb)/.test(next.word);
  if (!hasSpanishSound || token.tag === 'name' || isSentenceInitial(token)) return undefined;
  const sound = word === 'y' ? 'i' : 'o';
  return {
    pattern: 'conjunction',
    first: token,
    replacement: word === 'y' ? 'e' : 'u',
    reason: {
      en: `“${next.text}” begins with the sound “${sound}”`,
      es: `“${next.text}” empieza por el sonido “${sound}”`,
      pt: `“${next.text}” começa com o som “${sound}”`,
    },
  };
}

/** no es médico pero profesor, no solo canta pero también baila */
function checkPeroForSino(token: Token): Finding | undefined {
  const { next } = token;
  if (token.word !== 'pero') return undefined;
  const isCorrelative =
    next.word === 'también' &&
    findPreviousToken(token, ({ word }) => /^(s[oó]lo|solamente)$/.test(word)).previous.word === 'no';
  const verb = findPreviousToken(token, isFiniteVerb, 5);
  const hasVerbAfter = hasNextToken(token, (other) => other.tag === 'verb' || other.entry.hasCoreVerb);
  const isNounContrast =
    verb.previous.word === 'no' &&
    isFormOf(verb, 'ser') &&
    verb.next.tag === next.tag &&
    ['noun', 'determiner', 'preposition'].includes(next.tag) &&
    !hasVerbAfter;
  const isColorContrast =
    verb.previous.word === 'no' &&
    verb.next === token.previous &&
    [verb.next, next].every((other) => COLORS.has(getLemma(other))) &&
    isDelimiter(next.next);
  if (!isCorrelative && !isNounContrast && !isColorContrast) return undefined;
  const opensClause = isFiniteVerb(
    findNextToken(token, (other) => other.tag !== 'adverb' && other.tag !== 'clitic' && other.tag !== 'pronoun'),
  );
  return {
    pattern: 'conjunction',
    first: token,
    replacement: opensClause ? 'sino que' : 'sino',
    reason: {
      en: '“sino” introduces what replaces or adds to something denied with “no”',
      es: '“sino” introduce lo que sustituye o amplía algo negado con “no”',
      pt: '“sino” introduz o que substitui ou amplia algo negado com “no”',
    },
  };
}

/** desde era niño, creo es verdad. The verb follows at once, so this holds in a transcript too. */
function checkQueBeforeVerb(token: Token): Finding | undefined {
  const { word, previous } = token;
  const opensStatement =
    /^(creo|pienso)$/.test(word) &&
    (previous.tag === 'boundary' || (previous.word === 'yo' && previous.previous.tag === 'boundary'));
  if (word !== 'desde' && !opensStatement) return undefined;
  const verb = findNextToken(token, (other) => other.tag !== 'clitic' && other.word !== 'no' && other.word !== 'yo');
  if (!isFiniteVerb(verb) || isFormOf(verb, 'hacer')) return undefined;
  return {
    pattern: 'conjunction',
    first: token,
    replacement: `${word} que`,
    reason: {
      en: `“que” is needed to introduce the clause with “${verb.word}”`,
      es: `hace falta “que” para introducir la oración de “${verb.word}”`,
      pt: `é preciso “que” para introduzir a oração de “${verb.word}”`,
    },
  };
}

/** tengo estudiar */
function checkQueAfterTener(token: Token, { mode }: RuleContext): Finding | undefined {
  const { word, previous, next } = token;
  if (!isInfinitive(next) || next.entry.isListed || !isFormOf(token, 'tener') || !isFiniteVerb(token)) return undefined;
  // Elsewhere the infinitive may be the subject: ¿qué sentido tiene esperar?
  const opensSentence =
    findPreviousToken(token, (other) => other.tag !== 'adverb' && !SUBJECT_PRONOUNS.has(other.word)).tag === 'boundary';
  if (!opensSentence || (mode === 'speech' && /^(no|sí)$/.test(previous.word))) return undefined;
  return {
    pattern: 'conjunction',
    first: token,
    replacement: `${word} que`,
    reason: {
      en: `an obligation such as “${next.word}” is given with “tener que”`,
      es: `una obligación como “${next.word}” se expresa con “tener que”`,
      pt: `uma obrigação como “${next.word}” se diz com “tener que”`,
    },
  };
}

/** pan e queso, as in Portuguese */
function checkNeedlessE(token: Token): Finding | undefined {
  const { previous, next } = token;
  if (
    token.word !== 'e' ||
    token.tag !== 'conjunction' ||
    next.entry.frequency === 'unknown' ||
    /^h?[iíy]/.test(next.word)
  ) {
    return undefined;
  }
  const isLetterName =
    previous.entry.determiner !== undefined ||
    isDelimiter(previous) ||
    previous.tag === 'preposition' ||
    /^(letra|vocal|y|o)$/.test(previous.word);
  if (isLetterName || next.tag === 'unknown') return undefined;
  return {
    pattern: 'conjunction',
    first: token,
    replacement: 'y',
    reason: {
      en: `“${next.text}” does not begin with the sound “i”`,
      es: `“${next.text}” no empieza por el sonido “i”`,
      pt: `“${next.text}” não começa com o som “i”`,
    },
  };
}

export const conjunctionRules: Rule[] = [
  { check: checkEuphony, tags: ['conjunction'] },
  { check: checkPeroForSino, tags: ['conjunction'] },
  { check: checkQueBeforeVerb, tags: ['preposition', 'verb'] },
  { check: checkQueAfterTener, tags: ['verb'] },
  { check: checkNeedlessE, tags: ['conjunction'] },
];
