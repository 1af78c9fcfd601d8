import type { UiLang } from '@coach/domain';
import { normalizeForSearch, normalizeWords } from '@coach/spanish';
import frames from './questionFrames.json';

const MAX_SPAN_WORD_COUNT = 7;
const WORD_PATTERN = /[\p{L}\p{M}]+(?:['’][\p{L}]+)?/gu;
const QUOTATION_PATTERN = /["“«*][^"”»*]+["”»*]|(?<!\p{L})['‘].+?['’](?!\p{L})/gu;
const SENTENCE_END_PATTERN = /[.?!\n]/;
const CLAUSE_END_PATTERN = /^\s*([^\s\p{L}]|$)/u;

export const FRAMING_WORDS_BY_LANG: Record<UiLang, Set<string>> = {
  en: new Set(frames.framingWords.en.split(' ')),
  es: new Set(frames.framingWords.es.split(' ')),
  pt: new Set(frames.framingWords.pt.split(' ')),
};

/** Words that point at the subject beside them. direction says whether that subject is Spanish or a meaning. */
type Cue = (typeof frames.cues)[number];

/** A run of words that a question may be about. */
export interface QuestionSpan {
  /** In lower case, with its accents. */
  text: string;
  /** Its words without accents. */
  keys: string[];
  startIndex: number;
  endIndex: number;
  quoting: 'whole' | 'part' | 'none';
  cueBefore?: Cue;
  cueAfter?: Cue;
  endsClause: boolean;
  isSmallTalk: boolean;
  /** A pronoun that stands for a word elsewhere in the message: what does it mean? */
  isAnaphor: boolean;
}

/** The strongest cue on one side of a span. context is that side's text in the same sentence, between spaces. */
function findCue(context: string, side: 'before' | 'after'): Cue | undefined {
  const isAdjacent = (phrase: string): boolean =>
    side === 'before' ? context.endsWith(` ${phrase} `) : context.startsWith(` ${phrase} `);
  const cue = frames.cues.find((candidate) => candidate.side === side && candidate.phrases.some(isAdjacent));
  const filler = frames.fillers.find(isAdjacent);
  if (!filler) return cue;
  const fartherCue = findCue(
    side === 'before' ? context.slice(0, -filler.length - 1) : context.slice(filler.length + 1),
    side,
  );
  return (fartherCue?.weight ?? 0) > (cue?.weight ?? 0) ? fartherCue : cue;
}

function padWords(text = ''): string {
  return ` ${normalizeForSearch(text)} `;
}

export function listQuestionSpans(question: string): QuestionSpan[] {
  const quotations = [...question.matchAll(QUOTATION_PATTERN)];
  const words = [...question.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => {
    const remainingText = question.slice(index + word.length);
    return {
      text: normalizeWords(word),
      key: normalizeForSearch(word),
      quotation: quotations.find(
        (quotation) => quotation.index < index && index < quotation.index + quotation[0].length,
      ),
      cueBefore: findCue(padWords(question.slice(0, index).split(SENTENCE_END_PATTERN).at(-1)), 'before'),
      cueAfter: findCue(padWords(remainingText.split(SENTENCE_END_PATTERN)[0]), 'after'),
      endsClause: CLAUSE_END_PATTERN.test(remainingText),
    };
  });

  const spans = words.flatMap(({ quotation, cueBefore }, startIndex) =>
    words.slice(startIndex, startIndex + MAX_SPAN_WORD_COUNT).flatMap((lastWord, offset): QuestionSpan[] => {
      if (lastWord.quotation !== quotation) return [];
      const endIndex = startIndex + offset + 1;
      const spanWords = words.slice(startIndex, endIndex);
      const keys = spanWords.map(({ key }) => key);
      const fillsQuotation = ![words[startIndex - 1], words[endIndex]].some((word) => word?.quotation === quotation);
      const quotedPart = fillsQuotation ? 'whole' : 'part';
      return [
        {
          text: spanWords.map(({ text }) => text).join(' '),
          keys,
          startIndex,
          endIndex,
          quoting: quotation ? quotedPart : 'none',
          cueBefore,
          cueAfter: lastWord.cueAfter,
          endsClause: lastWord.endsClause,
          isAnaphor: !quotation && frames.anaphors.includes(keys.join(' ')),
          isSmallTalk: frames.smallTalk.includes(keys.join(' ')),
        },
      ];
    }),
  );
  const smallTalkSpans = spans.filter(({ isSmallTalk }) => isSmallTalk);
  return spans.map((span) => ({
    ...span,
    isSmallTalk: smallTalkSpans.some(
      ({ startIndex, endIndex }) => startIndex <= span.startIndex && span.endIndex <= endIndex,
    ),
  }));
}

/** The language with the most framing words in question. uiLang wins a tie. */
export function detectQuestionLang(question: string, uiLang: UiLang): UiLang {
  const keys = normalizeForSearch(question.replace(QUOTATION_PATTERN, ' ')).split(' ');
  const countWords = (lang: UiLang): number => keys.filter((key) => FRAMING_WORDS_BY_LANG[lang].has(key)).length;
  return (['en', 'es', 'pt'] as const).reduce(
    (bestLang, lang) => (countWords(lang) > countWords(bestLang) ? lang : bestLang),
    uiLang,
  );
}
