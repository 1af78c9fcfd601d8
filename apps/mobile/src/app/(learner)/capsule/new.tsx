export { NewEntryScreen as default } from '@/features/capsule/NewEntryScreen';
