import { listPatternNotes } from '@coach/content';
import type { Correction } from '@coach/contract';
import type { UiLang } from '@coach/domain';
import {
  analyzeVerbForm,
  findRegularizedForms,
  getVerb,
  normalizeForSearch,
  TENSES,
  type Tense,
  type VerbReading,
} from '@coach/spanish';
import type { References } from '../../prompts/referenceFacts';
import { lacksArticle } from './evidence';
import { findNoteIds } from './noteSearch';
import { isContentWord, parseQuestion } from './question';
import { findSubjects, type Subject } from './subjects';
import { findNamedTenses } from './tenseNames';

const MAX_QUESTION_LENGTH = 300;
const HOMOGRAPH_TENSES: VerbReading['tense'][] = ['present', 'preterite', 'imperfect'];

function takeDistinct<Value>(values: Value[], count: number): Value[] {
  return [...new Set(values)].slice(0, count);
}

/** A word that is likelier something else counts only as an indicative form of a verb of the course: "vino". */
function listVerbReadings({ span, words }: Subject): Pick<VerbReading, 'infinitive' | 'tense'>[] {
  const isVerb = words[0]?.partOfSpeech === 'verb';
  const infinitives = words.filter((word) => isVerb || 'id' in word).map(({ es }) => getVerb(es)?.infinitive);
  const readings = analyzeVerbForm(span.text).filter(
    ({ isExact, tense }) => isVerb || (isExact && HOMOGRAPH_TENSES.includes(tense)),
  );
  return [...readings, ...findRegularizedForms(span.text)].filter(({ infinitive }) => infinitives.includes(infinitive));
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
    .filter(
      ({ span, words }) => words[0]?.partOfSpeech === 'verb' || (subjects.length === 1 && lacksArticle(span, question)),
    )
    .flatMap(listVerbReadings);
  const mainVerbs = mainWords.flatMap(({ es, partOfSpeech }) => (partOfSpeech === 'verb' && getVerb(es)) || []);
  const subjectTokens = subjects.flatMap(({ span: { tokens } }) =>
    tokens.length > 1 ? tokens.filter(isContentWord) : tokens,
  );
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

/** Builds the indexes that the first question would otherwise wait for. */
export function prepareRetrieval(): void {
  findReferences('What does this word mean?', []);
}
