export { ProfileScreen as default } from '@/features/navigation/ProfileScreen';
