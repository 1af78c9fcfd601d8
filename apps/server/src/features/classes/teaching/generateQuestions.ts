import {
  buildQuiz,
  createConjugationChoice,
  createWordChoice,
  getMeaningLang,
  getSubject,
  listAllItems,
  listVerbSet,
  shuffleList,
} from '@coach/content';
import type { ChoiceExercise } from '@coach/content';
import { ApiError, requireFound, type ClassQuestion, type endpoints, type ParsedInput } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import { findWordList } from '../resources/queries';
import { TENSE_NAMES } from './catalog';
import { getClassProgress } from './progress';

const QUIZ_PATTERN_COUNT = 3;

type QuestionRequest = ParsedInput<typeof endpoints.generateQuestions>;

async function buildExercises(
  dependencies: Dependencies,
  { classId, source, questionCount, uiLang }: QuestionRequest,
): Promise<ChoiceExercise[]> {
  const random = Math.random;
  const context = { lang: getMeaningLang(uiLang), random };
  switch (source.kind) {
    case 'wordList': {
      const list = requireFound(await findWordList(dependencies.database, { classId, id: source.resourceId }));
      const words = list.words.filter(({ isVulgar }) => !isVulgar);
      return shuffleList(words, random)
        .slice(0, questionCount)
        .map((word, index) => createWordChoice(word, words, index % 2 ? 'chooseSpanish' : 'chooseMeaning', random));
    }
    case 'topic': {
      const topicItems = listAllItems().filter(({ topic }) => topic === source.topicId);
      const levelItems = topicItems.filter(({ level }) => level <= source.level);
      const itemIds = (levelItems.length > 0 ? levelItems : topicItems).map(({ id }) => id);
      const exercises = buildQuiz({ itemIds }, source.level, questionCount, context);
      return exercises.filter(({ itemId = '' }) => itemIds.includes(itemId));
    }
    case 'tense':
      return shuffleList(listVerbSet('frequent'), random)
        .flatMap((infinitive) => createConjugationChoice(infinitive, [source.tense], context) ?? [])
        .slice(0, questionCount);
    case 'mistakes': {
      const progress = await getClassProgress(dependencies, classId);
      const patterns = progress.patterns.slice(0, QUIZ_PATTERN_COUNT).map(({ pattern }) => pattern);
      return buildQuiz({ patterns }, source.level, questionCount, context).filter(({ pattern }) => pattern);
    }
  }
}

function toClassQuestion(exercise: ChoiceExercise): ClassQuestion {
  const { spanishPrompt, translatedPrompt, conjugation, options, answer, pattern, hasSpanishOptions } = exercise;
  const choice = { options, answerIndex: options.indexOf(answer), pattern };
  if (conjugation) {
    const { infinitive, person, tense } = conjugation;
    const prompt = `${getSubject(person, tense)} · ${infinitive}`;
    return { ...choice, prompt, hint: TENSE_NAMES[tense], spanishPart: 'both' };
  }
  if (!spanishPrompt) return { ...choice, prompt: translatedPrompt ?? '', spanishPart: 'options' };
  return {
    ...choice,
    prompt: spanishPrompt,
    hint: translatedPrompt,
    spanishPart: hasSpanishOptions ? 'both' : 'prompt',
  };
}

/** Returns fewer than questionCount questions when the source has no more. */
export async function generateQuestions(
  dependencies: Dependencies,
  request: QuestionRequest,
): Promise<ClassQuestion[]> {
  const exercises = (await buildExercises(dependencies, request)).filter(({ options }) => options.length > 1);
  if (exercises.length === 0) throw new ApiError('too_few_questions');
  return exercises.map(toClassQuestion);
}
