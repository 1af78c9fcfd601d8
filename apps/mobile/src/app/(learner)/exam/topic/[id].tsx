export { ExamTopicScreen as default } from '@/features/exam/ExamTopicScreen';
