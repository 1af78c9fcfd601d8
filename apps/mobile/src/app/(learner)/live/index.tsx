export { ScenariosScreen as default } from '@/features/live/ScenariosScreen';
