export { ArcadeScreen as default } from '@/features/arcade/ArcadeScreen';
