export { RootLayout as default } from '@/shell/RootLayout';
export { RootCrashScreen as ErrorBoundary } from '@/shell/CrashScreen';
