import { findGlosses } from '@coach/content';
import { UI_LANGS, type UiLang } from '@coach/domain';
import {
  findClassMatches,
  normalizeWord,
  SPANISH_CUE_CLASSES,
  type ClassMatch,
  type TokenRange,
  type WordClass,
  type WrittenWord,
} from './wordClasses';
import { isInVocabulary } from './wordSearch';

const WORD_PATTERN = /([^\p{L}\p{M}]*)([\p{L}\p{M}]+(?:['’]\p{L}+)?)/gu;
const QUOTATION_PATTERN = /["“«*][^"”»*]+["”»*]|(?<!\p{L})['‘].+?['’](?!\p{L})/gu;
const CAPITALIZED_PATTERN = /^\p{Lu}\p{Ll}/u;
const CLAUSE_BREAK_PATTERN = /[.,;:?!¿¡()=…—–\n\p{Extended_Pictographic}]| -/u;
/** Spanish marks an indirect question with an accent. */
const QUESTION_MARK_PATTERN = /[?¿]|(?<!\p{L})(qué|cómo|cuál|cuándo)(?!\p{L})/iu;
/** A framing word tells a message's language better than a content word, which may be the subject, or a greeting. */
const LANG_WEIGHTS = { framingWord: 3, smallTalk: 1, contentWord: 1 };

export interface Token extends WrittenWord {
  /** Empty for a content word. */
  classes: WordClass[];
}

/** A run of words that a question may be about. */
export interface Span extends TokenRange {
  tokens: Token[];
  /** In lower case, with its accents. */
  text: string;
}

export interface Question {
  lang: UiLang;
  tokens: Token[];
  matches: ClassMatch[];
  /** Whether the message is a question or a request of any kind. */
  isInterrogative: boolean;
  asksAboutLanguage: boolean;
}

export function hasClass(token: Token | undefined, ...wordClasses: WordClass[]): boolean {
  return wordClasses.some((wordClass) => token?.classes.includes(wordClass));
}

export function isContentWord({ classes }: Token): boolean {
  return classes.length === 0;
}

function splitWords(message: string): WrittenWord[] {
  const quotations = [...message.matchAll(QUOTATION_PATTERN)];
  return [...message.matchAll(WORD_PATTERN)].map(({ 1: separator = '', 2: word = '', index }) => {
    const offset = index + separator.length;
    return {
      ...normalizeWord(word),
      quotationIndex: quotations.findIndex((match) => match.index < offset && offset < match.index + match[0].length),
      isCapitalized: CAPITALIZED_PATTERN.test(word),
      startsClause: index === 0 || CLAUSE_BREAK_PATTERN.test(separator),
    };
  });
}

export function isWordOf({ text, key }: WrittenWord, lang: UiLang): boolean {
  return lang === 'es' ? findGlosses(text).length > 0 : isInVocabulary(key, lang);
}

function classifyWords(words: WrittenWord[], matches: ClassMatch[]): Token[] {
  return words.map((word, index) => ({
    ...word,
    classes: matches
      .filter(({ startIndex, endIndex }) => startIndex <= index && index < endIndex)
      .map(({ wordClass }) => wordClass),
  }));
}

function getLangWeight(token: Token, lang: UiLang): number {
  if (hasClass(token, 'smallTalk')) return LANG_WEIGHTS.smallTalk;
  if (!isContentWord(token)) return LANG_WEIGHTS.framingWord;
  return isWordOf(token, lang) ? LANG_WEIGHTS.contentWord : 0;
}

function scoreLang(words: WrittenWord[], lang: UiLang): number {
  const matches = findClassMatches(words, lang);
  const phraseCount = matches.filter(({ startIndex, endIndex }) => endIndex - startIndex > 1).length;
  const cueCount = matches.filter(({ wordClass }) => wordClass === 'doubtCues').length;
  const unquotedTokens = classifyWords(words, matches).filter(({ quotationIndex }) => quotationIndex < 0);
  return unquotedTokens.reduce((score, token) => score + getLangWeight(token, lang), phraseCount + cueCount);
}

/** Spanish wins a tie. */
function detectLang(words: WrittenWord[]): UiLang {
  const scores = { en: scoreLang(words, 'en'), es: scoreLang(words, 'es'), pt: scoreLang(words, 'pt') };
  return UI_LANGS.reduce((bestLang, lang) => (scores[lang] > scores[bestLang] ? lang : bestLang), 'es');
}

function addLemma(word: WrittenWord): WrittenWord {
  return { ...word, lemma: findGlosses(word.text)[0]?.entry.es };
}

function opensQuestion(token: Token, index: number, tokens: Token[]): boolean {
  return (
    hasClass(token, 'questionWords') && (token.startsClause || hasClass(tokens[index - 1], 'smallTalk', 'fillers'))
  );
}

export function parseQuestion(message: string): Question {
  const writtenWords = splitWords(message);
  const lang = detectLang(writtenWords);
  const words = lang === 'es' ? writtenWords.map(addLemma) : writtenWords;
  const matches = UI_LANGS.flatMap((matchLang) =>
    findClassMatches(words, matchLang).filter(({ wordClass }) => matchLang === lang || wordClass === 'smallTalk'),
  );
  const tokens = classifyWords(words, matches);
  const hasAnyClass = (...wordClasses: WordClass[]): boolean => tokens.some((token) => hasClass(token, ...wordClasses));
  const isQuestion = QUESTION_MARK_PATTERN.test(message) || tokens.some(opensQuestion);
  const asksAboutLanguage =
    hasAnyClass(...SPANISH_CUE_CLASSES, 'namingCues', 'translationCues', 'doubtCues') ||
    ((isQuestion || lang !== 'es') && hasAnyClass('usageCues', 'languageCues'));
  return { lang, tokens, matches, isInterrogative: isQuestion || asksAboutLanguage, asksAboutLanguage };
}
