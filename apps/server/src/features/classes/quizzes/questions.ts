import { ApiError, type ClassAnswer, type ClassQuestion, type QuestionPrompt } from '@coach/contract';

export function omitAnswer({ prompt, hint, options, spanishPart }: ClassQuestion): QuestionPrompt {
  return { prompt, hint, options, spanishPart };
}

export function requireAnsweredQuestion(
  questions: ClassQuestion[],
  { questionIndex, optionIndex }: ClassAnswer,
): ClassQuestion {
  const question = questions[questionIndex];
  if (question && optionIndex < question.options.length) return question;
  throw new ApiError('invalid_request', `No option has questionIndex ${questionIndex} and optionIndex ${optionIndex}`);
}
