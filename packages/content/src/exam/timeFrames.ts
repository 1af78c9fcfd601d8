import { TIME_FRAMES, type TimeFrame } from '@coach/domain';
import { analyzeVerbForm, normalizeForSearch, type Tense } from '@coach/spanish';
import futurePhrases from '../../data/exam/futurePhrases.json';
import wordClasses from '../../data/language/wordClasses.json';

/** The first tense of each is the one to drill. */
export const TIME_FRAME_TENSES: Record<TimeFrame, [Tense, ...Tense[]]> = {
  present: ['present'],
  past: ['preterite', 'imperfect', 'presentPerfect', 'pluperfect'],
  future: ['future', 'futurePerfect'],
  conditional: ['conditional', 'conditionalPerfect'],
};

/** A verb of motion or intention before an infinitive expresses the future: "voy a estudiar", "espero viajar". */
const FUTURE_PHRASE_PATTERN = new RegExp(
  `\\b(${futurePhrases.map(normalizeForSearch).join('|')}) \\w*[aei]r(${wordClasses.clitics.join('|')})?\\b`,
);

/** tenses are those of the verbs in text. */
export function listUsedTimeFrames(text: string, tenses: string[]): TimeFrame[] {
  return TIME_FRAMES.filter(
    (timeFrame) =>
      TIME_FRAME_TENSES[timeFrame].some((tense) => tenses.includes(tense)) ||
      (timeFrame === 'future' && FUTURE_PHRASE_PATTERN.test(normalizeForSearch(text))),
  );
}

function listFormTenses(form: string): string[] {
  return analyzeVerbForm(form).flatMap(({ isExact, tense }) => (isExact && tense) || []);
}

/**
 * The tenses of lower-case words by their form, for the phone, which has no tagger. A word after a determiner or a
 * preposition is no verb, and a form such as "jugamos" is past only when a word such as "ayer" says so.
 */
export function guessTenses(words: string[]): string[] {
  const { determiners, prepositions, nonVerbs, pastTimeWords } = wordClasses;
  const hasPastTimeWord = words.some(
    (word) => pastTimeWords.includes(word) && !wordClasses.subordinators.includes(word),
  );
  return words.flatMap((word, index) => {
    const previousWord = words[index - 1] ?? '';
    if (nonVerbs.includes(word) || determiners.includes(previousWord) || prepositions.includes(previousWord)) return [];
    const tenses = [...listFormTenses(word), ...listFormTenses(`${previousWord} ${word}`)];
    return tenses.includes('present') && !hasPastTimeWord ? ['present'] : tenses;
  });
}
