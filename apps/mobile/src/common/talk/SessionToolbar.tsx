import { Touchable } from '@/ui/Button';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useSelector } from '@xstate/react';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INPUT_MODES, type SessionActor } from './sessionMachine';

const MODE_ICONS = { handsFree: 'account-voice', pushToTalk: 'gesture-tap-hold', typing: 'keyboard-outline' } as const;

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

function ToolbarButton({ icon, label, isDisabled, onPress }: ToolbarButtonProps): ReactElement {
  const color = isDisabled ? 'border' : 'accent';
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} />
      <Text color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function SessionToolbar({ actor }: { actor: SessionActor }): ReactElement {
  const { t } = useTranslation();
  const inputMode = useSelector(actor, ({ context }) => context.inputMode);
  const canReplay = useSelector(actor, (snapshot) => snapshot.can({ type: 'replaySlowly' }));
  // A hands-free learner does not touch the screen, and a lock would pause the session.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.toolbar}>
      <ToolbarButton icon="pause" label={t('live.pause')} onPress={() => actor.send({ type: 'pause' })} />
      <ToolbarButton
        icon="tortoise"
        label={t('live.replaySlowly')}
        isDisabled={!canReplay}
        onPress={() => actor.send({ type: 'replaySlowly' })}
      />
      {INPUT_MODES.filter((mode) => mode !== inputMode).map((mode) => (
        <ToolbarButton
          key={mode}
          icon={MODE_ICONS[mode]}
          label={t(`live.${mode}`)}
          onPress={() => actor.send({ type: 'setInputMode', inputMode: mode })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', justifyContent: 'flex-start' },
  label: { fontSize: 12, lineHeight: 15, textAlign: 'center' },
});
