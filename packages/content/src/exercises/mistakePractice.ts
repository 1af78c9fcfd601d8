import { shuffleList } from '../random';
import type { Level, MistakeRecord } from '@coach/domain';
import { splitWords } from '../judging/words';
import { spellNumbers } from '../numbers';
import type { Exercise, ExerciseContext, TypedExercise } from './exercise';
import { judgeAnswer } from './judge';
import { buildPatternExercises } from './noteExercises';

const MIN_WORD_COUNT = 2;
const MAX_WORD_COUNT = 14;

/** The learner's own sentences to correct. One that differs only in accents or punctuation is left out. */
function buildOwnSentenceExercises({ pattern, examples }: MistakeRecord): TypedExercise[] {
  const distinctExamples = [...new Map(examples.map((example) => [example.correctedText, example])).values()];
  return distinctExamples
    .filter(({ text }) => splitWords(text).length >= MIN_WORD_COUNT && splitWords(text).length <= MAX_WORD_COUNT)
    .map(({ text, correctedText }): TypedExercise => ({
      kind: 'typed',
      instruction: 'fixSentence',
      spanishPrompt: text,
      acceptedAnswers: [correctedText],
      sentenceKey: {
        wordings: [splitWords(spellNumbers(correctedText)).join(' ')],
        english: '',
        isGenderOpen: false,
        isAddressOpen: false,
      },
      solution: { es: correctedText },
      pattern,
    }))
    .filter((exercise) => !judgeAnswer(exercise, exercise.spanishPrompt ?? '').isCorrect);
}

/** The learner's own sentences, and then the exercises of the pattern's notes at their level. */
export function buildMistakePractice(
  record: MistakeRecord,
  level: Level,
  count: number,
  context: ExerciseContext,
): Exercise[] {
  const noteExercises = buildPatternExercises(record.pattern, level, count, context);
  const ownCount = Math.max(Math.ceil(count / 2), count - noteExercises.length);
  return [...shuffleList(buildOwnSentenceExercises(record), context.random).slice(0, ownCount), ...noteExercises].slice(
    0,
    count,
  );
}
