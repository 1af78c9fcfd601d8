import type { ExamQuestion } from '@coach/content';

export interface EditorProps {
  question: ExamQuestion;
  text: string;
  isValid: boolean;
  onChange: (text: string) => void;
}
