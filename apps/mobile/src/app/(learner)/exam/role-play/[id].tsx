export { RolePlayScreen as default } from '@/features/exam/RolePlayScreen';
