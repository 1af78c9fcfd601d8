import { Stack } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { QueryProvider } from '@/api/QueryProvider';
import { useDevice } from '@/device/useDevice';
import { AudioProvider } from '@/common/audio/AudioProvider';
import { CoachButton } from '@/features/coach/CoachButton';
import { ResolutionAnnouncer } from '@/features/mistakes/ResolutionAnnouncer';
import { AccountSetupGate } from '@/features/onboarding/AccountSetupGate';
import { useSessionControl } from '@/common/session/SessionProvider';
import { LanguageProvider, useUiLang } from '@/i18n/LanguageProvider';
import { openLearnerStore } from '@/store/openStores';
import { LearnerStoreContext } from '@/store/useDocument';
import { useProgress } from '@/store/useProgress';
import { useBackgroundSync } from '@/common/sync/useSync';
import { CoachButtonContext } from '@/ui/Screen';
import { DeviceEffects } from './DeviceEffects';

function LearnerStack(): ReactElement {
  const syncQuery = useBackgroundSync();
  const profileState = useProgress('profile');
  const deviceUiLang = useUiLang();

  return (
    <LanguageProvider uiLang={profileState.uiLang?.value ?? deviceUiLang}>
      <AccountSetupGate syncQuery={syncQuery}>
        <AudioProvider>
          <CoachButtonContext value={CoachButton}>
            <Stack screenOptions={{ headerShown: false }} />
          </CoachButtonContext>
          <ResolutionAnnouncer />
          <DeviceEffects />
        </AudioProvider>
      </AccountSetupGate>
    </LanguageProvider>
  );
}

export function LearnerLayout(): ReactElement | null {
  const device = useDevice();
  const userId = useSessionControl().session?.userId;
  const store = useMemo(() => userId && openLearnerStore(device, userId), [device, userId]);
  if (!store) return null;

  return (
    <LearnerStoreContext key={userId} value={store}>
      <QueryProvider>
        <LearnerStack />
      </QueryProvider>
    </LearnerStoreContext>
  );
}
