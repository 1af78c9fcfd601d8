import { endpoints, hasErrorCode, NetworkError, type CoachAnswer, type RequestInput } from '@coach/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { useApi } from '@/api/useApi';
import { useChargedMutation } from '@/common/entitlements/useChargedMutation';
import { useDevice } from '@/device/useDevice';
import type { StoredDocument } from '@/store/documents';
import { useLearnerDocument } from '@/store/useDocument';

type CoachRequest = RequestInput<typeof endpoints.askCoach>;
type CoachQuestion = Omit<CoachRequest, 'id'>;

/** The last request that may have been charged and whose answer was not shown. Its id makes a repeat free. */
const pendingRequestDocument: StoredDocument<{ id: string; question: CoachQuestion } | null> = {
  key: 'pendingCoachRequest',
  defaultValue: null,
};

interface CoachRequestState {
  mutation: UseMutationResult<CoachAnswer, Error, CoachRequest>;
  pendingQuestion: CoachQuestion | undefined;
  askCoach: (question: CoachQuestion) => void;
}

interface CoachRequestListeners {
  onAnswer: (answer: CoachAnswer) => void;
  onError: (error: Error) => void;
}

export function useCoachRequest({ onAnswer, onError }: CoachRequestListeners): CoachRequestState {
  const api = useApi();
  const device = useDevice();
  const [pendingRequest, setPendingRequest] = useLearnerDocument(pendingRequestDocument);
  const mutation = useChargedMutation((request: CoachRequest) => api.call(endpoints.askCoach, request));

  function askCoach(question: CoachQuestion): void {
    if (mutation.isPending) return;
    const isRepeat = pendingRequest && JSON.stringify(pendingRequest.question) === JSON.stringify(question);
    const id = isRepeat ? pendingRequest.id : device.createId();
    setPendingRequest({ id, question });
    // These callbacks do not run after unmount, so a request whose sheet was closed stays pending.
    mutation.mutate(
      { ...question, id },
      {
        onSuccess(answer) {
          setPendingRequest(null);
          onAnswer(answer);
        },
        onError(error) {
          const mayBeCharged = error instanceof NetworkError || hasErrorCode(error, 'request_in_progress');
          if (!mayBeCharged) setPendingRequest(null);
          onError(error);
        },
      },
    );
  }

  return { mutation, pendingQuestion: mutation.isPending ? undefined : pendingRequest?.question, askCoach };
}
