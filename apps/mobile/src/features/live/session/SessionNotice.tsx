import { hasErrorCode } from '@coach/contract';
import { useSelector } from '@xstate/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { RequestError } from '@/api/RequestStatus';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import type { SessionActor } from './sessionMachine';

export function OutOfMinutesNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="accent" icon="timer-sand-empty" title={t('live.outOfMinutes')}>
      <Button variant="link" label={t('live.seePlans')} onPress={() => router.push('/plans')} />
    </Notice>
  );
}

export function MicrophoneDeniedNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="error" icon="microphone-off" title={t('live.microphoneDenied')}>
      <Button variant="link" label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
    </Notice>
  );
}

export function SessionNotice({ actor }: { actor: SessionActor }): ReactElement | null {
  const { t } = useTranslation();
  const isDenied = useSelector(actor, (snapshot) => snapshot.matches('denied'));
  const isPaused = useSelector(actor, (snapshot) => snapshot.matches('paused'));
  const error = useSelector(actor, ({ context }) => context.error);
  const notice = useSelector(actor, ({ context }) => context.notice);

  if (isDenied) return <MicrophoneDeniedNotice />;
  if (hasErrorCode(error, 'quota_exceeded')) return <OutOfMinutesNotice />;
  if (error instanceof Error) return <RequestError error={error} />;
  if (isPaused) return <Notice tone="accent" icon="pause" title={t('live.paused')} />;
  if (notice === 'noSpeech') return <Notice tone="accent" title={t('live.noSpeech')} />;
  return notice ? <Notice tone="error" title={t(`errors.${notice}`)} /> : null;
}
