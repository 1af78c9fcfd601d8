export { ExamHistoryScreen as default } from '@/features/exam/ExamHistoryScreen';
