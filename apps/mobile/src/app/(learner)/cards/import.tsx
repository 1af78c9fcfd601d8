export { ImportScreen as default } from '@/features/cards/ImportScreen';
