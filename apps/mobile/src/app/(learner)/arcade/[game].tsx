export { GameScreen as default } from '@/features/arcade/GameScreen';
