export { WordListScreen as default } from '@/features/classes/WordListScreen';
