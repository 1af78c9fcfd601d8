import { endpoints, type ClassAnswer, type ClassItemKey, type LearnerQuiz } from '@coach/contract';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/useApi';
import { useApiQuery } from '@/api/useApiQuery';
import { useReplaceResponse } from '@/api/useReplaceResponse';
import { useToday } from '@/device/useToday';
import { useRequestSync } from '@/common/sync/useSync';

interface ClassQuiz {
  query: UseQueryResult<LearnerQuiz>;
  /** The question that was just answered, else the first without an answer, else -1. */
  questionIndex: number;
  /** The option that is being sent. */
  pendingIndex: number | null;
  error: Error | null;
  chooseOption: (optionIndex: number) => void;
  showNextQuestion: () => void;
}

export function useClassQuiz(key: ClassItemKey): ClassQuiz {
  const api = useApi();
  const localDate = useToday();
  const requestSync = useRequestSync();
  const replaceQuiz = useReplaceResponse(endpoints.getQuiz, key);
  const query = useApiQuery(endpoints.getQuiz, key);
  const request = useMutation({
    mutationFn: (answer: ClassAnswer) => api.call(endpoints.answerQuizQuestion, { ...answer, localDate }),
    onSuccess(quiz) {
      replaceQuiz(quiz);
      requestSync();
    },
  });
  const questionIndex =
    request.variables?.questionIndex ?? query.data?.questions.findIndex(({ result }) => !result) ?? -1;

  return {
    query,
    questionIndex,
    pendingIndex: request.isPending ? request.variables.optionIndex : null,
    error: request.error,
    chooseOption: (optionIndex) => request.mutate({ ...key, questionIndex, optionIndex }),
    showNextQuestion: request.reset,
  };
}
