export { TopicScreen as default } from '@/features/library/TopicScreen';
