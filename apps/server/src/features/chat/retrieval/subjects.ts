import { censorWord, getFrequencyBand, type MeaningLang, type Word } from '@coach/content';
import type { UiLang } from '@coach/domain';
import { detectQuestionLang, FRAMING_WORDS_BY_LANG, listQuestionSpans, type QuestionSpan } from './questionSpans';
import { TENSE_PATTERNS } from './questionWords';
import { findSpanishWords, findTranslations, isInVocabulary, listRespellings } from './wordSearch';

const QUOTING_SCORES = { whole: 10, part: 5, none: 0 };
const FOREIGN_WORD_SCORE = 3;
const CLAUSE_END_SCORE = 1;
const SMALL_TALK_PENALTY = 4;
const FRAMING_WORD_PENALTY = 2.5;
const ANAPHOR_PENALTY = 10;
/** A cue of this weight makes even a greeting the subject. */
const STRONG_CUE_WEIGHT = 3;
/** For each frequency band: of two otherwise equal words, a learner asks about the rarer. */
const RARITY_SCORE = 0.1;
/** A second subject scores at most this much less than the first. */
const MAX_SCORE_GAP = 3;

/** A word or phrase that a question is about. */
export interface Subject {
  span: QuestionSpan;
  /** Never empty. The likeliest reading is first. */
  words: Word[];
  score: number;
}

interface Question {
  lang: UiLang;
  /** The languages in which a meaning is looked up, in order. */
  meaningLangs: MeaningLang[];
  asksForSpanish: boolean;
}

function isFraming({ keys }: QuestionSpan, { lang }: Question): boolean {
  return keys.every(
    (key) => FRAMING_WORDS_BY_LANG[lang].has(key) || TENSE_PATTERNS.some(([pattern]) => pattern.test(key)),
  );
}

/** Whether span has a word that an English or Portuguese question's own language lacks. */
function isForeign({ keys }: QuestionSpan, { lang }: Question): boolean {
  return lang !== 'es' && keys.some((key) => !isInVocabulary(key, lang) && !FRAMING_WORDS_BY_LANG[lang].has(key));
}

function isPointedAt({ quoting, cueBefore, cueAfter }: QuestionSpan): boolean {
  return quoting !== 'none' || cueBefore !== undefined || cueAfter !== undefined;
}

function hasStrongCue({ cueBefore }: QuestionSpan): boolean {
  return (cueBefore?.weight ?? 0) >= STRONG_CUE_WEIGHT;
}

/** Whether both ends of span are marked, so that even a word like "no" or "thanks" is the subject. */
function isEnclosed({ quoting, cueBefore, cueAfter, startIndex, endsClause }: QuestionSpan): boolean {
  return (
    quoting === 'whole' ||
    (cueBefore ? cueAfter !== undefined || endsClause : cueAfter !== undefined && startIndex === 0)
  );
}

function isMeaning({ cueBefore, cueAfter }: QuestionSpan, question: Question): boolean {
  return question.asksForSpanish && cueBefore?.direction !== 'spanish' && cueAfter?.direction !== 'spanish';
}

/** A word of the question's own language is read as Spanish only where the question asks what it means. */
function lookUpSpan(span: QuestionSpan, question: Question): Word[] {
  const translateText = (text: string): Word[] => question.meaningLangs.flatMap((lang) => findTranslations(text, lang));
  const mayBeSpanish = question.lang === 'es' || isForeign(span, question);
  const lookups = isMeaning(span, question)
    ? [translateText, ...(mayBeSpanish ? [findSpanishWords] : [])]
    : [findSpanishWords, ...(isEnclosed(span) || hasStrongCue(span) ? [translateText] : [])];
  if (!mayBeSpanish && !isPointedAt(span) && !question.asksForSpanish) return [];

  const lookUpTexts = (texts: string[]): Word[] | undefined =>
    lookups.map((lookUp) => texts.flatMap(lookUp)).find((words) => words.length > 0);
  const mayBeMistyped = mayBeSpanish && span.keys.length === 1 && isEnclosed(span);
  return lookUpTexts([span.text]) ?? lookUpTexts(mayBeMistyped ? listRespellings(span.text) : []) ?? [];
}

function getPenalty(span: QuestionSpan, question: Question): number {
  // With no cue after it, a run of framing words is more likely the question itself: what does it mean.
  const framingPenalty = FRAMING_WORD_PENALTY * (span.cueAfter ? 1 : span.keys.length);
  if (isFraming(span, question)) return span.isAnaphor ? ANAPHOR_PENALTY : framingPenalty;
  return span.isSmallTalk && !hasStrongCue(span) ? SMALL_TALK_PENALTY : 0;
}

function scoreSpan(span: QuestionSpan, question: Question): number {
  const { keys, quoting, cueBefore, cueAfter, endsClause } = span;
  const cueScore = (cueBefore?.weight ?? 0) + (cueAfter?.weight ?? (cueBefore && endsClause ? CLAUSE_END_SCORE : 0));
  const foreignScore = isForeign(span, question) && !isMeaning(span, question) ? FOREIGN_WORD_SCORE : 0;
  return QUOTING_SCORES[quoting] + cueScore + foreignScore + keys.length - getPenalty(span, question);
}

function overlapsSpan(left: QuestionSpan, right: QuestionSpan): boolean {
  return left.startIndex < right.endIndex && right.startIndex < left.endIndex;
}

/** What a question in English, Spanish or Portuguese is about, the likeliest first. */
export function findSubjects(text: string, uiLang: UiLang): Subject[] {
  const spans = listQuestionSpans(text);
  const lang = detectQuestionLang(text, uiLang);
  const question: Question = {
    lang,
    meaningLangs: (lang === 'es' ? uiLang : lang) === 'pt' ? ['pt', 'en'] : ['en', 'pt'],
    asksForSpanish: spans.some(
      ({ cueBefore, cueAfter }) => cueBefore?.direction === 'meaning' || cueAfter?.direction === 'meaning',
    ),
  };

  const candidates = spans
    .filter((span) => isEnclosed(span) || !(span.isSmallTalk || isFraming(span, question)))
    .flatMap((span) => {
      const words = lookUpSpan(span, question).filter(censorWord);
      return words[0]
        ? { span, words, score: scoreSpan(span, question) + RARITY_SCORE * getFrequencyBand(words[0]) }
        : [];
    })
    .sort((left, right) => right.score - left.score);
  const minScore = (candidates[0]?.score ?? 0) - MAX_SCORE_GAP;
  return candidates.filter(
    ({ span, score }, index) =>
      score >= minScore && !candidates.slice(0, index).some((better) => overlapsSpan(better.span, span)),
  );
}
