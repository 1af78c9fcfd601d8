export { MistakeScreen as default } from '@/features/mistakes/MistakeScreen';
