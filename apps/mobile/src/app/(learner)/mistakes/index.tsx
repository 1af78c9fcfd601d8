export { MistakesScreen as default } from '@/features/mistakes/MistakesScreen';
