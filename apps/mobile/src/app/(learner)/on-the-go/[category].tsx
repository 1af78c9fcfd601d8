export { CategoryScreen as default } from '@/features/dialogues/CategoryScreen';
