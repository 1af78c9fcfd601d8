export { ClassQuizScreen as default } from '@/features/classes/ClassQuizScreen';
