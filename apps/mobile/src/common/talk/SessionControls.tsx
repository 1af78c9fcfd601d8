import { WaitingNotice } from '@/api/WaitingNotice';
import { useDevice } from '@/device/useDevice';
import { IconButton } from '@/ui/Button';
import { SpanishField } from '@/ui/SpanishField';
import { MAX_TYPED_TURN_LENGTH } from '@coach/contract';
import { useSelector } from '@xstate/react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MicrophoneButton } from '@/common/speaking/MicrophoneButton';
import { useMicrophoneLevel, useSessionStatus } from './useSessionStatus';
import type { SessionActor } from './sessionMachine';

/** It unmounts when the coach starts to answer, so each turn gets a new id. */
function TypedTurnField({ actor }: { actor: SessionActor }): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(useDevice().createId);
  const text = useSelector(actor, ({ context }) => context.draftText);
  const canSend = useSelector(actor, (snapshot) => snapshot.can({ type: 'typedTurn', id, text }));
  return (
    <SpanishField
      label={t('live.typedTurnLabel')}
      value={text}
      onChangeText={(draftText) => actor.send({ type: 'editDraft', draftText })}
      maxLength={MAX_TYPED_TURN_LENGTH}
      trailing={
        <IconButton
          icon="send"
          label={t('common.send')}
          isDisabled={!canSend || !text.trim()}
          onPress={() => actor.send({ type: 'typedTurn', id, text })}
        />
      }
    />
  );
}

/** One microphone, whose action depends on the session's status. */
export function SessionControls({ actor }: { actor: SessionActor }): ReactElement {
  const { t } = useTranslation();
  const inputMode = useSelector(actor, ({ context }) => context.inputMode);
  const isQueued = useSelector(actor, ({ context }) => context.isQueued);
  const status = useSessionStatus(actor);
  const level = useMicrophoneLevel(actor);
  const endTurn = (): void => actor.send({ type: 'endTurn' });

  if (status !== 'yourTurn') {
    return (
      <>
        {status === 'thinking' && <WaitingNotice isQueued={isQueued} />}
        <MicrophoneButton
          label={t(status === 'speaking' ? 'live.interrupt' : 'speaking.recognizing')}
          isBusy={status !== 'speaking'}
          level={level}
          onPress={() => actor.send({ type: 'interrupt' })}
        />
      </>
    );
  }
  switch (inputMode) {
    case 'typing':
      return <TypedTurnField actor={actor} />;
    case 'pushToTalk':
      return (
        <MicrophoneButton
          label={t('live.holdToTalk')}
          level={level}
          onPressIn={() => actor.send({ type: 'pressTalk' })}
          onPressOut={endTurn}
        />
      );
    case 'handsFree':
      return <MicrophoneButton label={t('live.endTurn')} level={level} onPress={endTurn} />;
  }
}
