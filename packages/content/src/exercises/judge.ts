import { applyFixes, getEventStamp, type EventDraft, type LearnerEvent } from '@coach/domain';
import {
  diagnoseConjugation,
  explainAnswer,
  removeAccents,
  type ConjugationDiagnosis,
  type ConjugationPrompt,
  type PersonOrVos,
} from '@coach/spanish';
import pronouns from '../../data/language/pronouns.json';
import { findItem } from '../items';
import { compareAnswer, type Comparison } from '../judging/compareAnswer';
import { findNearestAnswer } from '../judging/nearestAnswer';
import { loadEquivalents } from '../judging/equivalents';
import { listPartsOfSpeech, splitWords } from '../judging/words';
import { listSynonymAnswers } from '../meanings';
import { spellNumbersAs } from '../numbers';
import { getSubject } from './drill';
import { fillGap, GAP, type ChoiceExercise, type Exercise } from './exercise';

export interface Judgement extends Partial<Comparison> {
  /** As it was judged: with digits spelled out and, for a typed gap, the whole sentence. */
  answer: string;
  isCorrect: boolean;
  /** For a conjugation that is not exactly correct. */
  diagnosis?: ConjugationDiagnosis;
}

/** Removes a leading subject pronoun of person, which is optional. */
function removeSubject(answer: string, person: PersonOrVos): string {
  const isSubject = (text: string): boolean =>
    pronouns.find(({ word }) => removeAccents(word) === removeAccents(text.toLowerCase()))?.person === person;
  return answer
    .normalize()
    .trim()
    .replace(/^(\S+)\s/, (prefix, firstWord: string) => (isSubject(firstWord) ? '' : prefix));
}

/** A stored verb form keeps its subject, without which the list of mistakes would not show what was asked. */
function addSubject(text: string, conjugation: ConjugationPrompt | undefined): string {
  if (!conjugation) return text;
  const [subject] = splitWords(getSubject(conjugation.person, conjugation.tense));
  return `${subject} ${removeSubject(text, conjugation.person)}`;
}

function judgeConjugation(answer: string, acceptedAnswers: string[], conjugation: ConjugationPrompt): Judgement {
  const verbForm = removeSubject(answer, conjugation.person);
  const explanation = explainAnswer(verbForm, acceptedAnswers);
  const diagnosis = explanation.result === 'correct' ? undefined : diagnoseConjugation(verbForm, conjugation);
  return { answer, isCorrect: explanation.result !== 'incorrect', explanation, diagnosis };
}

/** The accepted answer nearest to text. */
export function findExpectedAnswer(exercise: Exclude<Exercise, ChoiceExercise>, text: string): string {
  if (exercise.sentenceKey) return findNearestAnswer(exercise.sentenceKey, text);
  if (exercise.kind === 'build') return exercise.answer;

  const { result, expected } = explainAnswer(text, exercise.acceptedAnswers);
  const item = result === 'incorrect' && exercise.itemId && findItem(exercise.itemId);
  if (!item || !exercise.translatedPrompt) return expected;
  const synonym = explainAnswer(text, listSynonymAnswers(item, exercise.translatedPrompt));
  return synonym.result === 'incorrect' ? expected : synonym.expected;
}

/** An answer with only an accent error or one slipped key is accepted, and the judgement shows it. */
export function judgeAnswer(exercise: Exercise, answer: string): Judgement {
  if (exercise.kind === 'choice') return { answer, isCorrect: answer === exercise.answer };
  if (splitWords(answer).length === 0) return { answer: '', isCorrect: false };
  if (exercise.kind === 'typed' && exercise.conjugation)
    return judgeConjugation(answer, exercise.acceptedAnswers, exercise.conjugation);

  const { spanishPrompt = '', translatedPrompt = '', solution } = exercise;
  const typedText = spellNumbersAs(answer.normalize().trim(), solution.es);
  const text = spanishPrompt.includes(GAP) ? fillGap(spanishPrompt, typedText) : typedText;
  const comparison = compareAnswer(text, findExpectedAnswer(exercise, text));
  // A word that was copied from the prompt is not a slip.
  const hasCopiedWord = comparison.fixes.some(({ start, end }) =>
    splitWords(translatedPrompt).includes(text.slice(start, end).toLowerCase()),
  );
  return { ...comparison, answer: text, isCorrect: comparison.isCorrect && !hasCopiedWord };
}

/** The events that count a first attempt under its mistake pattern. Giving no answer is not a mistake. */
export function buildAnswerDrafts(
  exercise: Exercise,
  { answer, isCorrect, diagnosis, faults, fixes }: Judgement,
): EventDraft[] {
  if (answer === '') return [];
  if (isCorrect && !diagnosis)
    return exercise.pattern ? [{ type: 'patternAnsweredCorrectly', pattern: exercise.pattern }] : [];

  if (faults && fixes) {
    // An unexplained word can be a correct synonym, and the other differences its consequence.
    if (faults.some(({ kind, pattern }) => kind === 'otherWord' && !pattern)) return [];
    const correctedText = applyFixes(answer, fixes).replace(/ +/g, ' ').trim();
    const patterns = new Set(faults.flatMap(({ pattern }) => pattern ?? []));
    return [...patterns].map((pattern) => ({ type: 'mistakeMade', pattern, text: answer, correctedText }));
  }

  const pattern = diagnosis?.pattern ?? exercise.pattern;
  if (!pattern) return [];

  const { spanishPrompt, conjugation, solution } = exercise;
  const text = spanishPrompt?.includes(GAP) ? fillGap(spanishPrompt, answer) : answer;
  return [
    {
      type: 'mistakeMade',
      pattern,
      text: addSubject(text, conjugation),
      correctedText: addSubject(solution.es, conjugation),
    },
  ];
}

/** "My answer was right": retracts the mistakes among answerEvents, and reports the answer to the course's authors. */
export function buildDisputeDrafts(
  { lessonId, itemId, solution }: Exercise,
  answer: string,
  answerEvents: LearnerEvent[],
): EventDraft[] {
  const retractions = answerEvents.flatMap((event): EventDraft[] =>
    event.type === 'mistakeMade'
      ? [{ type: 'mistakeRetracted', pattern: event.pattern, mistake: getEventStamp(event) }]
      : [],
  );
  const comment = `Rejected "${answer}" for "${solution.es}"`;
  return [...retractions, { type: 'contentReported', contentId: lessonId ?? itemId ?? 'own-sentence', comment }];
}

/** Loads the data that the first call of judgeAnswer would otherwise wait for. */
export function prepareJudging(): void {
  loadEquivalents();
  listPartsOfSpeech('hablo');
}
