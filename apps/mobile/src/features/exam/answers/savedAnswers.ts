import { listExamQuestions, type ExamQuestion } from '@coach/content';
import { ANSWER_CARD_PREFIX, type EventDraft } from '@coach/domain';
import { findCards } from '@/store/cards';
import type { LocalStore } from '@/store/localStore';
import { useStoreQuery } from '@/store/useProgress';

/** An answer is stored as a review card, whose text is that of its latest cardAdded event. */
function getAnswerCardId({ id }: ExamQuestion): string {
  return ANSWER_CARD_PREFIX + id;
}

export function createAnswerDraft(question: ExamQuestion, text: string): EventDraft {
  return {
    type: 'cardAdded',
    cardId: getAnswerCardId(question),
    ownCard: { source: 'answer', prompt: question.es, es: text },
  };
}

export function listSavedAnswers(
  store: LocalStore,
  questions: ExamQuestion[] = listExamQuestions(),
): { question: ExamQuestion; text: string }[] {
  const texts = new Map(
    findCards(store, questions.map(getAnswerCardId)).map(({ id, added }) => [id, added?.ownCard?.es]),
  );
  return questions.flatMap((question) => {
    const text = texts.get(getAnswerCardId(question));
    return text ? { question, text } : [];
  });
}

export function useSavedAnswer(question: ExamQuestion | undefined): string | undefined {
  return useStoreQuery('cards', (store) => question && listSavedAnswers(store, [question])[0]?.text, question?.id);
}
