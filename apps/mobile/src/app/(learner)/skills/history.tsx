export { HistoryScreen as default } from '@/features/skills/HistoryScreen';
