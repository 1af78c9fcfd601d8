import { IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { useSelector } from '@xstate/react';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatSeconds } from '@/i18n/formatSeconds';
import { INPUT_MODES, type SessionActor } from './sessionMachine';

const MODE_ICONS = { handsFree: 'account-voice', pushToTalk: 'gesture-tap-hold', typing: 'keyboard-outline' } as const;

export function SessionToolbar({ actor }: { actor: SessionActor }): ReactElement {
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

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  timeLeft: { flex: 1, textAlign: 'right' },
});
