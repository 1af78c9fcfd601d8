import { listExamQuestions, type ExamQuestion } from '@coach/content';
import type { EventDraft } from '@coach/domain';
import { findCards } from '@/store/cards';
import type { LocalStore } from '@/store/localStore';

/** An answer is stored as a review card, whose text is that of its latest cardAdded event. */
function getAnswerCardId({ id }: ExamQuestion): string {
  return `answer:${id}`;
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
