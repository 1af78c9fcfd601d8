export { TodayScreen as default } from '@/shell/today/TodayScreen';
