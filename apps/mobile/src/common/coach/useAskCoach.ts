import { router } from 'expo-router';
import { useLearnerDocument } from '@/store/useDocument';
import { chatDraftDocument } from './chatDraft';

/** Returns a function that opens the chat with question typed, after any unsent text. The learner sends it. */
export function useAskCoach(): (question: string) => void {
  const [draft, setDraft] = useLearnerDocument(chatDraftDocument);
  return (question) => {
    if (!draft.text.includes(question)) setDraft({ ...draft, text: `${draft.text}\n${question}`.trim() });
    router.navigate('/chat');
  };
}
