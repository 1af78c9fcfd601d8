export { ItemScreen as default } from '@/features/library/ItemScreen';
