export { LearnerLayout as default } from '@/features/navigation/LearnerLayout';

export const unstable_settings = { anchor: '(tabs)' };
