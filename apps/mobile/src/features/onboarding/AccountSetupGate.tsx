import { NewAccountStep } from './NewAccountStep';
import { hasFinishedOnboarding } from '@coach/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { useSessionControl } from '@/common/session/SessionProvider';
import { useUiLang } from '@/i18n/LanguageProvider';
import { syncStateDocument } from '@/store/sync';
import { useDeviceDocument, useLearnerDocument } from '@/store/useDocument';
import { useProgress, useRecordEvents } from '@/store/useProgress';
import { Block } from '@/ui/Layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { onboardingDocument, useOnboarding } from './onboardingDraft';
import { ProfileSteps } from './ProfileSteps';

/**
 * Shows children once this phone has the account's history and the account has a profile.
 * The onboarding answers become the profile of a new account only, so they never overwrite a returning learner's.
 */
export function AccountSetupGate({ syncQuery, children }: PropsWithChildren<{ syncQuery: UseQueryResult }>): ReactNode {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const { signOut } = useSessionControl();
  const recordEvents = useRecordEvents();
  const hasProfile = hasFinishedOnboarding(useProgress('profile'));
  const [{ cursor, latestSequence, hasRestored }] = useLearnerDocument(syncStateDocument);
  const [{ goal, level, dates }, setDraft] = useDeviceDocument(onboardingDocument);
  const { step, goToPreviousStep } = useOnboarding();

  useEffect(() => {
    if (hasProfile) setDraft(onboardingDocument.defaultValue);
    else if (hasRestored && goal && level)
      recordEvents([{ type: 'profileUpdated', changes: { uiLang, goal, level, ...dates } }]);
  }, [hasProfile, hasRestored, goal, level, dates, uiLang, recordEvents, setDraft]);

  if (hasRestored && hasProfile) return children;
  if (hasRestored && !level)
    return ['language', 'code'].includes(step) ? <NewAccountStep /> : <ProfileSteps onLeave={goToPreviousStep} />;
  return (
    <Screen title={t('onboarding.restoring')} onBack={signOut}>
      <Block>
        <ProgressBar label={t('onboarding.restoring')} fraction={cursor / Math.max(latestSequence, 1)} />
      </Block>
      <RequestStatus query={syncQuery} />
    </Screen>
  );
}
