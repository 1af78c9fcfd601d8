import { router } from 'expo-router';

/** Leaves the current screen. One that a link opened has no history, and is replaced by Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
