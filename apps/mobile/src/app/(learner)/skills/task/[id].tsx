export { TaskScreen as default } from '@/features/skills/TaskScreen';
