export { ResumeScreen as default } from '@/features/exam/ResumeScreen';
