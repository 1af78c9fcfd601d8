export { QuizScreen as default } from '@/features/exercises/QuizScreen';
