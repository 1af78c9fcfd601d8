export { QuestionScreen as default } from '@/features/exam/QuestionScreen';
