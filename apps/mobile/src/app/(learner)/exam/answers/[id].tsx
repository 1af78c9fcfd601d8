export { MyAnswerScreen as default } from '@/features/exam/answers/MyAnswerScreen';
