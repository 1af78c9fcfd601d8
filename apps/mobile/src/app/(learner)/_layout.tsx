import { CrashScreen } from '@/shell/CrashScreen';

export { LearnerLayout as default } from '@/shell/LearnerLayout';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashScreen };
