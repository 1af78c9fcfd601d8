export { VerbScreen as default } from '@/features/conjugator/VerbScreen';
