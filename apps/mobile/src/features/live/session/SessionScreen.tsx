import { useNavigation } from 'expo-router';
import { Button, IconButton } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import type { Turn } from '@coach/contract';
import { useSelector } from '@xstate/react';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../ui/theme';
import { formatSeconds } from '../formatSeconds';
import { SessionControls } from './SessionControls';
import { INPUT_MODES, type SessionActor } from './sessionMachine';
import { SessionNotice } from './SessionNotice';
import { useSessionActor, type SessionOptions } from './useSessionActor';

const MODE_ICONS = { handsFree: 'account-voice', pushToTalk: 'gesture-tap-hold', typing: 'keyboard-outline' } as const;

function SessionToolbar({ actor }: { actor: SessionActor }): ReactElement {
  const { t } = useTranslation();
  const inputMode = useSelector(actor, ({ context }) => context.inputMode);
  const remainingSeconds = useSelector(actor, ({ context }) => context.remainingSeconds);
  const canReplay = useSelector(actor, (snapshot) => snapshot.can({ type: 'replaySlowly' }));
  // A hands-free learner does not touch the screen, and a lock would pause the session.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.toolbar}>
      <IconButton icon="pause" label={t('live.pause')} onPress={() => actor.send({ type: 'pause' })} />
      <IconButton
        icon="tortoise"
        label={t('live.replaySlowly')}
        isDisabled={!canReplay}
        onPress={() => actor.send({ type: 'replaySlowly' })}
      />
      {INPUT_MODES.filter((mode) => mode !== inputMode).map((mode) => (
        <IconButton
          key={mode}
          icon={MODE_ICONS[mode]}
          label={t(`live.${mode}`)}
          onPress={() => actor.send({ type: 'setInputMode', inputMode: mode })}
        />
      ))}
      {remainingSeconds !== undefined && (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2} style={styles.timeLeft}>
          {t('live.timeLeft', { time: formatSeconds(remainingSeconds) })}
        </Text>
      )}
    </View>
  );
}

interface SessionScreenProps extends SessionOptions {
  title: string;
  /** partialTurn is the turn in progress. */
  renderTurns: (turns: Turn[], partialTurn: Turn | undefined) => ReactNode;
}

/** The frame of a spoken session. The feature decides how its turns are shown. */
export function SessionScreen({ title, renderTurns, ...options }: SessionScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useSessionActor(options);
  const turns = useSelector(actor, ({ context }) => context.turns);
  const partialTurn = useSelector(actor, ({ context }) => context.partialTurn);

  const canResume = useSelector(actor, (snapshot) => snapshot.can({ type: 'resume' }));
  const endSession = (): void => actor.send({ type: 'end' });

  // The back swipe of iOS does not call onBack, and would leave the session without its report.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  const footer = canResume ? (
    <>
      <Button icon="play" label={t('live.resume')} onPress={() => actor.send({ type: 'resume' })} />
      <Button variant="secondary" label={t('live.end')} onPress={endSession} />
    </>
  ) : (
    <>
      <SessionControls actor={actor} />
      <SessionToolbar actor={actor} />
    </>
  );
  return (
    <Screen
      title={title}
      onBack={endSession}
      focus={{ text: turns.at(-1)?.text }}
      headerAction={
        !canResume && (
          <View style={styles.endButton}>
            <Button variant="link" label={t('live.end')} onPress={endSession} />
          </View>
        )
      }
      feedback={<SessionNotice actor={actor} />}
      footer={footer}
    >
      {renderTurns(turns, partialTurn)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  timeLeft: { flex: 1, textAlign: 'right' },
  endButton: { paddingRight: spacing.sm },
});
