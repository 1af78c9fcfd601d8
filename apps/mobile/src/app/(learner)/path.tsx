export { PathScreen as default } from '@/features/lesson/PathScreen';
