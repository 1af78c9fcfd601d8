export { PracticeScreen as default } from '@/features/navigation/PracticeScreen';
