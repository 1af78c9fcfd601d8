export { MyAnswersScreen as default } from '@/features/exam/answers/MyAnswersScreen';
