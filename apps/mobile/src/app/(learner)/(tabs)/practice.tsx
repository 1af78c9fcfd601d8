export { PracticeScreen as default } from '@/shell/PracticeScreen';
