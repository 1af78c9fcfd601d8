export { LearnRolePlayScreen as default } from '@/features/exam/rolePlays/LearnRolePlayScreen';
