export { RootLayout as default } from '@/features/navigation/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
