import type { Correction } from '@coach/contract';
import { joinWords, type RecognizedWord } from '../../adapters/transcriber/transcriber';
import type { Dependencies } from '../../dependencies';
import { findCorrections, type CorrectionOptions } from '../corrections/service';

const MIN_CLEAR_CONFIDENCE = 0.9;
/** A rule also reads the words around its match, so a misheard neighbour makes a false correction too. */
const CONTEXT_WORD_COUNT = 2;

/** A segment break ends a sentence, unless the words before it are unfinished, which makes it a thinking pause. */
function groupSentences({ grammarChecker }: Dependencies, segments: RecognizedWord[][]): RecognizedWord[][] {
  const sentences: RecognizedWord[][] = [];
  for (const segment of segments) {
    const lastSentence = sentences.at(-1);
    if (lastSentence && grammarChecker.isUnfinished(joinWords(lastSentence))) lastSentence.push(...segment);
    else sentences.push([...segment]);
  }
  return sentences;
}

function isHeardClearly(words: RecognizedWord[], { start, end }: Correction): boolean {
  const getWordIndex = (offset: number): number => joinWords(words).slice(0, offset).split(' ').length - 1;
  return words
    .slice(Math.max(getWordIndex(start) - CONTEXT_WORD_COUNT, 0), getWordIndex(end) + CONTEXT_WORD_COUNT + 1)
    .every(({ confidence }) => confidence >= MIN_CLEAR_CONFIDENCE);
}

/** The corrections of what was recognized with confidence. Their offsets are into the joined words of segments. */
export async function findSpeechCorrections(
  dependencies: Dependencies,
  segments: RecognizedWord[][],
  options: CorrectionOptions,
): Promise<Correction[]> {
  const turnCorrections: Correction[] = [];
  let offset = 0;
  for (const words of groupSentences(dependencies, segments)) {
    const text = joinWords(words);
    const corrections = (await findCorrections(dependencies, text, { ...options, mode: 'speech' })) ?? [];
    for (const correction of corrections.filter((candidate) => isHeardClearly(words, candidate)))
      turnCorrections.push({ ...correction, start: offset + correction.start, end: offset + correction.end });
    offset += text.length + 1;
  }
  return turnCorrections;
}
