export { TextScreen as default } from '@/features/reader/TextScreen';
