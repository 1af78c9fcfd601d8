export { QuizScreen as default } from '@/features/quiz/QuizScreen';
