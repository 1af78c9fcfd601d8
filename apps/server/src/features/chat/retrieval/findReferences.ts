import { listPatternNotes } from '@coach/content';
import type { Correction } from '@coach/contract';
import type { UiLang } from '@coach/domain';
import { analyzeVerbForm, findRegularizedForms, getVerb, normalizeForSearch, TENSES, type Tense } from '@coach/spanish';
import type { References } from '../../prompts/referenceFacts';
import { findNoteIds } from './noteSearch';
import { detectQuestionLang } from './questionSpans';
import { LANGUAGE_QUESTION_PATTERN, SPANISH_QUESTION_PATTERN, TENSE_PATTERNS } from './questionWords';
import { findSubjects } from './subjects';

const MAX_QUESTION_LENGTH = 300;
const MAX_SUBJECT_COUNT = 2;

function takeDistinct<Value>(values: Value[], count: number): Value[] {
  return [...new Set(values)].slice(0, count);
}

/** What the course says about a question on the language. Plain conversation gets only the notes for its mistakes. */
export function findReferences(message: string, corrections: Correction[], uiLang: UiLang = 'en'): References {
  const text = message.slice(0, MAX_QUESTION_LENGTH);
  const normalizedText = normalizeForSearch(text);
  const correctionNoteIds = corrections.flatMap(({ pattern }) => listPatternNotes(pattern)[0]?.id ?? []);
  const isLanguageQuestion = LANGUAGE_QUESTION_PATTERN.test(normalizedText) || SPANISH_QUESTION_PATTERN.test(text);
  // A Spanish word in an English or Portuguese message is its subject, however the message is worded.
  if (!isLanguageQuestion && detectQuestionLang(text, 'es') === 'es') {
    return { noteIds: takeDistinct(correctionNoteIds, 2), infinitives: [], tenses: [], itemIds: [], headwords: [] };
  }

  const subjects = findSubjects(text, uiLang).slice(0, MAX_SUBJECT_COUNT);
  const mainWords = subjects.flatMap(({ words }) => words.slice(0, 1));
  const allWords = [...mainWords, ...subjects.flatMap(({ words }) => words)];
  const readings = subjects
    .flatMap(({ span }) => [...analyzeVerbForm(span.text), ...findRegularizedForms(span.text)])
    .filter(({ infinitive }) => allWords.some(({ es }) => getVerb(es)?.infinitive === infinitive));
  const mainVerbs = mainWords.flatMap(({ es, partOfSpeech }) => (partOfSpeech === 'verb' && getVerb(es)) || []);
  const namedTenses = TENSE_PATTERNS.flatMap(([pattern, tenses]) => (pattern.test(normalizedText) ? tenses : []));
  const readingTenses = TENSES.filter((tense) => readings.some((reading) => reading.tense === tense));

  return {
    noteIds: takeDistinct([...(isLanguageQuestion ? findNoteIds(normalizedText) : []), ...correctionNoteIds], 2),
    infinitives: takeDistinct(
      [...mainVerbs, ...readings].map(({ infinitive }) => infinitive),
      2,
    ),
    tenses: takeDistinct<Tense>([...namedTenses, ...readingTenses, 'present'], 3),
    itemIds: takeDistinct(
      allWords.flatMap((word) => ('id' in word ? word.id : [])),
      4,
    ),
    headwords: [...new Set(mainWords.map(({ es }) => es))],
  };
}
