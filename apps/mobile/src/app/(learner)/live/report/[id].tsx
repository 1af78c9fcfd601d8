export { ReportScreen as default } from '@/features/live/ReportScreen';
