export { SkillsScreen as default } from '@/features/skills/SkillsScreen';
