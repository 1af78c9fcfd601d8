export { CategoriesScreen as default } from '@/features/dialogues/CategoriesScreen';
