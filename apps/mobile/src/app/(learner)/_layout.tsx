export { LearnerLayout as default } from '@/shell/LearnerLayout';

export const unstable_settings = { anchor: '(tabs)' };
