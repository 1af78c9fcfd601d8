export { MockScreen as default } from '@/features/exam/MockScreen';
