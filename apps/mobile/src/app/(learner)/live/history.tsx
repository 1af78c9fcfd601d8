export { HistoryScreen as default } from '@/features/live/HistoryScreen';
