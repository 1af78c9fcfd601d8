export { ExamPlanScreen as default } from '@/features/exam/plan/ExamPlanScreen';
