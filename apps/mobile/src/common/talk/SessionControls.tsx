import { WaitingNotice } from '@/api/WaitingNotice';
import { useDevice } from '@/device/useDevice';
import { Button, IconButton, Touchable } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { SpanishField } from '@/ui/SpanishField';
import { Text } from '@/ui/Text';
import { CORNER_RADIUS, spacing, useColors } from '@/ui/theme';
import { MAX_TYPED_TURN_LENGTH } from '@coach/contract';
import { useSelector } from '@xstate/react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Split } from '@/ui/Layout';
import { LevelMeter } from './LevelMeter';
import type { SessionActor } from './sessionMachine';

function TalkButton({ actor }: { actor: SessionActor }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      onPressIn={() => actor.send({ type: 'pressTalk' })}
      onPressOut={() => actor.send({ type: 'endTurn' })}
      style={[styles.talkButton, { backgroundColor: colors.accent }]}
    >
      <Icon name="microphone" color="page" />
      <Text variant="label" color="page">
        {t('live.holdToTalk')}
      </Text>
    </Touchable>
  );
}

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

/** The session's status, and the control for that status. */
export function SessionControls({ actor }: { actor: SessionActor }): ReactElement {
  const { t } = useTranslation();
  const inputMode = useSelector(actor, ({ context }) => context.inputMode);
  const isQueued = useSelector(actor, ({ context }) => context.isQueued);
  const status = useSelector(actor, (snapshot) => {
    if (snapshot.matches({ connected: 'learner' })) return 'yourTurn';
    if (snapshot.hasTag('coachAudible')) return 'speaking';
    return snapshot.matches({ connected: 'coach' }) && snapshot.context.turns.length > 0 ? 'thinking' : 'connecting';
  });

  if (status !== 'yourTurn') {
    return (
      <>
        <Text variant="label" color="muted">
          {t(`live.${status}`)}
        </Text>
        {status === 'thinking' && <WaitingNotice isQueued={isQueued} />}
        <Button
          variant="secondary"
          label={t('live.interrupt')}
          isDisabled={status !== 'speaking'}
          onPress={() => actor.send({ type: 'interrupt' })}
        />
      </>
    );
  }
  if (inputMode === 'typing') return <TypedTurnField actor={actor} />;
  return (
    <>
      <Split trailing={<LevelMeter actor={actor} />}>
        <Text variant="label" color="success">
          {t('live.yourTurn')}
        </Text>
      </Split>
      {inputMode === 'pushToTalk' ? (
        <TalkButton actor={actor} />
      ) : (
        <Button icon="microphone" label={t('live.endTurn')} onPress={() => actor.send({ type: 'endTurn' })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  talkButton: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: CORNER_RADIUS,
  },
});
