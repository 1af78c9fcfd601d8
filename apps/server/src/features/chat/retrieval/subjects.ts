import { censorWord, getFrequencyBand, type MeaningLang, type Word } from '@coach/content';
import type { UiLang } from '@coach/domain';
import { normalizeForSearch } from '@coach/spanish';
import { rateTranslationRequest } from './cues';
import { areCoordinated, followsVerbMarker, hasAlternativeArticles, isMarkedAsMention, scoreContext } from './evidence';
import { isContentWord, isWordOf, type Question, type Span } from './question';
import { findSpanishWords, findTranslations, isInDictionary, listRespellings } from './wordSearch';

const MAX_SPAN_WORD_COUNT = 7;
/** For a word that is foreign to the message, or whose translation the message asks for. */
const LANGUAGE_SCORE = 5.5;
const UNREQUESTED_TRANSLATION_SCORE = -3;
/** A set phrase is likelier than one of its words. */
const PHRASE_SCORE = 2;
/** A mentioned word is mostly in its dictionary form, and a used one is inflected. */
const HEADWORD_SCORE = 1.5;
/** For each frequency band: of two otherwise equal words, a learner asks about the rarer. */
const RARITY_SCORE = 0.25;
const MIN_SUBJECT_SCORE = 7.9;
const MIN_SECOND_SUBJECT_SCORE = 5;
/** A subject scores at most this much less than a word that the dictionary lacks. */
const MAX_SCORE_GAP = 2;

/** A word or phrase that a question is about. */
export interface Subject extends Reading {
  span: Span;
}

interface Reading {
  /** The likeliest is first. Empty when the dictionary lacks the text. */
  words: Word[];
  score: number;
}

function listSpans({ tokens }: Question): Span[] {
  return tokens
    .flatMap((_, startIndex) =>
      tokens.slice(startIndex, startIndex + MAX_SPAN_WORD_COUNT).map((_, offset) => {
        const endIndex = startIndex + offset + 1;
        const spanTokens = tokens.slice(startIndex, endIndex);
        return { startIndex, endIndex, tokens: spanTokens, text: spanTokens.map(({ text }) => text).join(' ') };
      }),
    )
    .filter(
      (span) => !span.tokens.slice(1).some(({ startsClause, quotationIndex }) => startsClause && quotationIndex < 0),
    );
}

function readAsSpanish(text: string, languageScore: number): Reading {
  const words = findSpanishWords(text);
  const headword = normalizeForSearch(words[0]?.es ?? '');
  const phraseScore = text.includes(' ') && headword.includes(' ') ? PHRASE_SCORE : 0;
  const headwordScore = headword.startsWith(normalizeForSearch(text)) ? HEADWORD_SCORE : 0;
  return { words, score: languageScore + phraseScore + headwordScore };
}

function readAsMeaning(text: string, languageScore: number, firstLang: UiLang, isVerb: boolean): Reading {
  const langs: MeaningLang[] = firstLang === 'pt' ? ['pt', 'en'] : ['en', 'pt'];
  const words = langs.flatMap((lang) => findTranslations(text, lang));
  if (isVerb) words.sort((left, right) => Number(right.en.startsWith('to ')) - Number(left.en.startsWith('to ')));
  return { words, score: languageScore + (text.includes(' ') ? PHRASE_SCORE : 0) };
}

/** A false friend is Spanish when the message also quotes it among Spanish words: polvo, "hay mucho polvo". */
function recursInForeignQuotation(span: Span, { tokens, lang }: Question): boolean {
  const repetition = tokens.find(
    (token) => token.text === span.text && token.quotationIndex >= 0 && !span.tokens.includes(token),
  );
  return tokens.some((token) => token.quotationIndex === repetition?.quotationIndex && !isWordOf(token, lang));
}

/** Reads text, which is span's own or a respelling of it, as Spanish or as a meaning to translate. */
function readText(text: string, span: Span, question: Question, uiLang: UiLang): Reading {
  const { lang } = question;
  const isForeign = span.tokens.some((token) => !isWordOf(token, lang)) || recursInForeignQuotation(span, question);
  const spanish = readAsSpanish(text, isForeign && lang !== 'es' ? LANGUAGE_SCORE : 0);
  const translationRequest = hasAlternativeArticles(span, question) ? 0 : rateTranslationRequest(span, question);
  const requestsTranslation = translationRequest > 0;
  const unrequestedScore = lang === 'es' && isForeign ? 0 : UNREQUESTED_TRANSLATION_SCORE;
  const meaning = readAsMeaning(
    text,
    requestsTranslation ? LANGUAGE_SCORE * translationRequest : unrequestedScore,
    lang === 'es' ? uiLang : lang,
    followsVerbMarker(span, question),
  );

  const looksSpanish = lang === 'es' || isForeign;
  const prefersMeaning = requestsTranslation && meaning.words.length > 0 && (lang === 'es' || !isForeign);
  const isSpanish =
    spanish.words.length > 0 &&
    !prefersMeaning &&
    (looksSpanish || (!requestsTranslation && isMarkedAsMention(span, question)));
  return isSpanish ? spanish : meaning;
}

function findRespelledWords(span: Span, question: Question, uiLang: UiLang): Word[] {
  const isUnknown = span.tokens.every((token) => isContentWord(token) && !isWordOf(token, question.lang));
  const respellings = isUnknown && span.tokens.length === 1 ? listRespellings(span.text) : [];
  return (
    respellings.map((text) => readText(text, span, question, uiLang).words).find((words) => words.length > 0) ?? []
  );
}

function evaluateSpan(span: Span, question: Question, uiLang: UiLang): Subject {
  const contextScore = scoreContext(span, question);
  const { words, score } = readText(span.text, span, question, uiLang);
  if (words[0]) return { span, words, score: contextScore + score + RARITY_SCORE * getFrequencyBand(words[0]) };

  const respelledWords = contextScore >= MIN_SUBJECT_SCORE ? findRespelledWords(span, question, uiLang) : [];
  return { span, words: respelledWords, score: contextScore };
}

/** The one or two words that a message in English, Spanish or Portuguese asks about, the likelier first. */
export function findSubjects(question: Question, uiLang: UiLang): Subject[] {
  const hasQuotation = question.tokens.some(({ quotationIndex }) => quotationIndex >= 0);
  if (question.lang === 'es' && !question.isInterrogative && !hasQuotation) return [];

  // An unknown word competes too, so that a question about it is not answered with a word beside it.
  const candidates = listSpans(question)
    .filter(({ tokens, text }) => tokens.length === 1 || isInDictionary(text))
    .map((span) => evaluateSpan(span, question, uiLang))
    .map((subject) => ({ ...subject, words: subject.words.filter(censorWord) }))
    .sort((left, right) => right.score - left.score);
  const minScore = Math.max(MIN_SUBJECT_SCORE, (candidates[0]?.score ?? 0) - MAX_SCORE_GAP);
  const [subject, ...otherSubjects] = candidates.filter(({ words }) => words.length > 0);
  if (!subject || subject.score < minScore) return [];

  const secondSubject = otherSubjects.find(
    ({ span, score }) => score >= MIN_SECOND_SUBJECT_SCORE && areCoordinated(subject.span, span, question),
  );
  return secondSubject ? [subject, secondSubject] : [subject];
}
