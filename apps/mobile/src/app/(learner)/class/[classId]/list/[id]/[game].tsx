export { WordListGameScreen as default } from '@/features/classes/WordListGameScreen';
