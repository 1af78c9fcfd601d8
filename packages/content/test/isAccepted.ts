import { createTranslation, judgeAnswer, type LessonSentence, type MeaningLang } from '../src';
import { createContext } from './random';

export function isAccepted(sentence: Omit<LessonSentence, 'pt'>, answer: string, lang: MeaningLang = 'en'): boolean {
  return judgeAnswer(createTranslation({ pt: '', ...sentence }, createContext(lang)), answer).isCorrect;
}
