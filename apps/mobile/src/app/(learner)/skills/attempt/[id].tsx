export { AttemptScreen as default } from '@/features/skills/AttemptScreen';
