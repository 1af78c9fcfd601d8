export { NewTextScreen as default } from '@/features/reader/NewTextScreen';
