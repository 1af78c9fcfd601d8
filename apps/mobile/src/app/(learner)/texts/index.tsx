export { TextsScreen as default } from '@/features/reader/TextsScreen';
