export { ConjugatorScreen as default } from '@/features/conjugator/ConjugatorScreen';
