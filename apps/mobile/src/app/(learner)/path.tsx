export { PathScreen as default } from '@/features/lesson/path/PathScreen';
