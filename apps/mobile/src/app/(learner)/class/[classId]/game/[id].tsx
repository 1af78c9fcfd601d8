export { LiveGameScreen as default } from '@/features/classes/LiveGameScreen';
