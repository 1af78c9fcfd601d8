import type { Tense } from '@coach/spanish';
import type { AnalyzedWord, TextAnalysis } from '../types';
import { isDelimiter } from './boundaries';
import { findConnectors } from './connectors';
import { skipBackward } from './patterns';
import { hasTense } from './readings';
import type { Sentence } from './sentences';
import { isClitic } from './tags';
import { getLemma, isWord, type Token } from './token';
import { getFiniteReading, getTense, isPerfectParticiple } from './verbs';

const COMPOUND_TENSES: Partial<Record<Tense, Tense>> = {
  present: 'presentPerfect',
  imperfect: 'pluperfect',
  future: 'futurePerfect',
  conditional: 'conditionalPerfect',
  presentSubjunctive: 'presentPerfectSubjunctive',
  imperfectSubjunctive: 'pluperfectSubjunctive',
};

/** A tú command that is spelled like the present (habla) counts as the present. */
function findTense(token: Token): Tense | undefined {
  const tense = getTense(token);
  if (tense && isPerfectParticiple(token.next)) return COMPOUND_TENSES[tense];
  if (tense !== 'presentSubjunctive') return tense;

  if (isDelimiter(token.previous) && hasTense(token, 'imperativeAffirmative')) return 'imperativeAffirmative';
  const opener = skipBackward(token, isClitic);
  return opener.word === 'no' && isDelimiter(opener.previous) ? 'imperativeNegative' : tense;
}

function countTenses(tokens: Token[]): TextAnalysis['tenseCounts'] {
  const tenseCounts: TextAnalysis['tenseCounts'] = {};
  for (const tense of tokens.flatMap((token) => findTense(token) ?? [])) {
    tenseCounts[tense] = (tenseCounts[tense] ?? 0) + 1;
  }
  return tenseCounts;
}

function describeWord(text: string, token: Token): AnalyzedWord[] {
  const { kind, tag, entry, start, end } = token;
  if (kind !== 'word' || tag === 'punctuation' || tag === 'boundary') return [];
  const isSpanish = tag !== 'name' && entry.frequency !== 'unknown';
  return [
    {
      text: text.slice(start, end),
      lemma: getFiniteReading(token)?.infinitive ?? getLemma(token),
      partOfSpeech: tag,
      isSpanish,
    },
  ];
}

/** sentences must be tagged. */
export function summarizeSentences(text: string, sentences: Sentence[]): TextAnalysis {
  const tokens = sentences.flatMap((sentence) => sentence.tokens);
  return {
    sentences: sentences
      .filter((sentence) => sentence.tokens.some(isWord))
      .map((sentence) => {
        const offset = sentence.tokens[0]?.start ?? 0;
        return { text: text.slice(offset, sentence.tokens.at(-1)?.end), offset, isSpanish: sentence.isSpanish };
      }),
    words: tokens.flatMap((token) => describeWord(text, token)),
    tenseCounts: countTenses(tokens),
    connectors: findConnectors(tokens),
  };
}
