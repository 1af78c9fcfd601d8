import { listPatternNotes } from '@coach/content';
import type { Correction } from '@coach/contract';
import type { UiLang } from '@coach/domain';
import { analyzeVerbForm, findRegularizedForms, getVerb, normalizeForSearch, TENSES, type Tense } from '@coach/spanish';
import type { References } from '../../prompts/referenceFacts';
import { findNoteIds } from './noteSearch';
import { parseQuestion } from './question';
import { findSubjects } from './subjects';
import { findNamedTenses } from './tenseNames';

const MAX_QUESTION_LENGTH = 300;

function takeDistinct<Value>(values: Value[], count: number): Value[] {
  return [...new Set(values)].slice(0, count);
}

/** What the course says about a question on the language. Plain conversation gets only the notes for its mistakes. */
export function findReferences(message: string, corrections: Correction[], uiLang: UiLang = 'en'): References {
  const text = message.slice(0, MAX_QUESTION_LENGTH);
  const correctionNoteIds = corrections.flatMap(({ pattern }) => listPatternNotes(pattern)[0]?.id ?? []);
  const question = parseQuestion(text);

  const subjects = findSubjects(question, uiLang);
  const mainWords = subjects.flatMap(({ words }) => words.slice(0, 1));
  const allWords = [...mainWords, ...subjects.flatMap(({ words }) => words)];
  const readings = subjects
    .flatMap(({ span }) => [...analyzeVerbForm(span.text), ...findRegularizedForms(span.text)])
    .filter(({ infinitive }) => allWords.some(({ es }) => getVerb(es)?.infinitive === infinitive));
  const mainVerbs = mainWords.flatMap(({ es, partOfSpeech }) => (partOfSpeech === 'verb' && getVerb(es)) || []);
  const subjectTokens = subjects.flatMap(({ span }) => span.tokens);
  // Conversation practice is in Spanish, so any question in another language may be about grammar.
  const mayAskAboutGrammar = question.asksAboutLanguage || (question.isInterrogative && question.lang !== 'es');
  const noteIds = mayAskAboutGrammar ? findNoteIds(question, subjectTokens) : [];
  const readingTenses = TENSES.filter((tense) => readings.some((reading) => reading.tense === tense));

  return {
    noteIds: takeDistinct([...noteIds, ...correctionNoteIds], 2),
    infinitives: takeDistinct(
      [...mainVerbs, ...readings].map(({ infinitive }) => infinitive),
      2,
    ),
    tenses: takeDistinct<Tense>([...findNamedTenses(normalizeForSearch(text)), ...readingTenses, 'present'], 3),
    itemIds: takeDistinct(
      allWords.flatMap((word) => ('id' in word ? word.id : [])),
      4,
    ),
    headwords: [...new Set(mainWords.map(({ es }) => es))],
  };
}
