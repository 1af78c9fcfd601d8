export { ExamReportScreen as default } from '@/features/exam/report/ExamReportScreen';
