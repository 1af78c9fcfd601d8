export { ScoreScreen as default } from '@/features/rewards/ScoreScreen';
