export { SongScreen as default } from '@/features/music/SongScreen';
