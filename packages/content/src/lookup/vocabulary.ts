import { findSentenceSpan, type Level, type TextSpan } from '@coach/domain';
import { findGlosses, findWordSpans } from '../glosses';
import { censorWord } from './schoolMode';
import { findTextGlosses } from './textGlosses';
import { getFrequencyBand, isFunctionWord, type Word } from './words';

const USEFUL_WORD_COUNT = 10;

export interface FormCount {
  /** The first use of the form. */
  span: TextSpan;
  count: number;
}

export interface WordCount extends FormCount {
  /** Undefined for a form that the dictionary lacks. */
  word?: Word;
}

export interface LearnerVocabulary {
  level: Level;
  /** Both sets hold item ids, and the headwords of the learner's own cards. */
  knownKeys: ReadonlySet<string>;
  reviewedKeys: ReadonlySet<string>;
}

export interface VocabularySummary {
  /** Of the text's running words, from 0 to 1. */
  knownFraction: number;
  usefulWords: { word: Word; sentence: string }[];
}

export function countForms(text: string): FormCount[] {
  const countsByForm = new Map<string, FormCount>();
  for (const span of findWordSpans(text)) {
    const form = text.slice(span.start, span.end);
    const formCount = countsByForm.get(form) ?? { span, count: 0 };
    formCount.count++;
    countsByForm.set(form, formCount);
  }
  return [...countsByForm.values()];
}

/** Looks up each form, and leaves out names. A caller can pass the forms of a long text a batch at a time. */
export function identifyForms(text: string, formCounts: FormCount[]): WordCount[] {
  return formCounts.flatMap(({ span, count }) => {
    const form = text.slice(span.start, span.end);
    const word = findGlosses(form)[0]?.entry;
    const isName = word ? word.partOfSpeech === 'name' : form !== form.toLowerCase();
    return isName ? [] : { span, count, word };
  });
}

export function getSentence(text: string, span: TextSpan): string {
  const { start, end } = findSentenceSpan(text, span);
  return text.slice(start, end).trim();
}

function hasWord(keys: ReadonlySet<string>, word: Word): boolean {
  return keys.has(word.es) || ('id' in word && keys.has(word.id));
}

/** A learner is taken to know the course's words below their level, and past A1 every function word. */
function isKnownWord(word: Word, { level, knownKeys }: LearnerVocabulary): boolean {
  return hasWord(knownKeys, word) || ('id' in word ? word.level < level : level !== 'A1' && isFunctionWord(word));
}

function mergeInflections(wordCounts: Required<WordCount>[]): Required<WordCount>[] {
  const countsByHeadword = new Map<string, Required<WordCount>>();
  for (const wordCount of wordCounts) {
    const firstCount = countsByHeadword.get(wordCount.word.es);
    if (firstCount) firstCount.count += wordCount.count;
    else countsByHeadword.set(wordCount.word.es, { ...wordCount });
  }
  return [...countsByHeadword.values()];
}

/** Twice the uses in the text are worth as much as one band of frequency in the language. */
function scoreUsefulness({ word, count }: Required<WordCount>): number {
  return Math.log2(count) - getFrequencyBand(word);
}

export function summarizeVocabulary(
  text: string,
  wordCounts: WordCount[],
  learner: LearnerVocabulary,
): VocabularySummary {
  const sumCounts = (counts: WordCount[]): number => counts.reduce((sum, { count }) => sum + count, 0);
  const listedCounts = wordCounts.flatMap(({ word, ...formCount }) => (word ? { ...formCount, word } : []));
  const knownCounts = listedCounts.filter(({ word }) => isKnownWord(word, learner));
  const isNewWord = (word: Word): boolean =>
    !isFunctionWord(word) && !isKnownWord(word, learner) && !hasWord(learner.reviewedKeys, word);

  const usefulWords = new Map<string, VocabularySummary['usefulWords'][number]>();
  const candidates = mergeInflections(listedCounts.filter(({ word }) => isNewWord(word)));
  for (const { span } of candidates.sort((left, right) => scoreUsefulness(right) - scoreUsefulness(left))) {
    // Its sentence can make the form another word, or part of a phrase.
    const [gloss] = findTextGlosses(text, span).glosses;
    const word = gloss && censorWord(gloss.entry);
    if (word && isNewWord(word)) usefulWords.set(word.es, { word, sentence: getSentence(text, span) });
    if (usefulWords.size === USEFUL_WORD_COUNT) break;
  }
  return {
    knownFraction: sumCounts(knownCounts) / (sumCounts(wordCounts) || 1),
    usefulWords: [...usefulWords.values()],
  };
}
