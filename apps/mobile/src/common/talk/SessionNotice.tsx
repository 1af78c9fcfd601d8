import { hasErrorCode } from '@coach/contract';
import { useSelector } from '@xstate/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HelplineLink } from '@/common/support/HelplineLink';
import { RequestError } from '@/api/RequestStatus';
import { MicrophoneBusyNotice, MicrophoneDeniedNotice } from '@/common/audio/MicrophoneNotices';
import { Block } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { OutOfMinutesNotice } from './OutOfMinutesNotice';
import type { SessionActor } from './sessionMachine';

export function SessionNotice({ actor }: { actor: SessionActor }): ReactElement | null {
  const { t } = useTranslation();
  const isDenied = useSelector(actor, (snapshot) => snapshot.matches('microphoneDenied'));
  const isBusy = useSelector(actor, (snapshot) => snapshot.matches('microphoneBusy'));
  const isPaused = useSelector(actor, (snapshot) => snapshot.matches('paused'));
  const error = useSelector(actor, ({ context }) => context.error);
  const notice = useSelector(actor, ({ context }) => context.notice);

  if (isDenied) return <MicrophoneDeniedNotice />;
  if (isBusy) return <MicrophoneBusyNotice onRetry={() => actor.send({ type: 'resume' })} />;
  if (hasErrorCode(error, 'quota_exceeded')) return <OutOfMinutesNotice />;
  if (error instanceof Error) {
    return (
      <>
        <RequestError error={error} />
        <Block>
          <HelplineLink />
        </Block>
      </>
    );
  }
  if (isPaused) return <Notice tone="accent" icon="pause" title={t('live.paused')} />;
  if (notice === 'noSpeech') return <Notice tone="accent" title={t('live.noSpeech')} />;
  return notice ? (
    <Notice tone="error" title={t(`errors.${notice}`)}>
      <HelplineLink />
    </Notice>
  ) : null;
}
