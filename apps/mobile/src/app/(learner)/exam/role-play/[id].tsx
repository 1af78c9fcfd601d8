export { RolePlayScreen as default } from '@/features/exam/rolePlays/RolePlayScreen';
