/** The learner answers the system's question with willGrant. launchHref is the tap that launched the app. */
export function createFakeNotifications({ willGrant = true, launchHref = undefined } = {}) {
  let isGranted = false;
  let tapListener;
  return {
    hasPermission: async () => isGranted,
    requestPermission: jest.fn(async () => void (isGranted = willGrant)),
    getPushToken: async () => 'ExpoPushToken[test]',
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchHref) listener(launchHref);
      return () => (tapListener = undefined);
    },
    emitTap: (href: string) => tapListener(href),
  };
}
