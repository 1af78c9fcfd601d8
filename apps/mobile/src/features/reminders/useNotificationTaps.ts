import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '@/device/useDevice';

/** A route of this app, and not a web address. */
const ROUTE_PATTERN = /^\/(?!\/)/;

function openRoute(href: string): void {
  if (!ROUTE_PATTERN.test(href)) return;
  if (router.canDismiss()) router.dismissAll();
  // A path that this release lacks opens the not-found screen.
  router.navigate(href as Href);
}

export function useNotificationTaps(): void {
  const { notifications } = useDevice();
  useEffect(() => notifications.subscribeToTaps(openRoute), [notifications]);
}
