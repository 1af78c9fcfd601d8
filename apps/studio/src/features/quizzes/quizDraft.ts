import type { ClassQuestion } from '@coach/contract';

/** Both quiz forms share one draft, and so one sentId. The editor is open while questions is set. */
export type QuizValues = { title?: string; questions?: ClassQuestion[] };

export const EMPTY_QUESTION: ClassQuestion = { prompt: '', options: [], answerIndex: -1, spanishPart: 'both' };
