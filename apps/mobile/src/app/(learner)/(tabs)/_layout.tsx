export { TabLayout as default } from '@/features/navigation/TabLayout';
