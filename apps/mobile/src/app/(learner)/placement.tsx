export { RetakePlacementScreen as default } from '@/features/onboarding/RetakePlacementScreen';
