import { useNavigation } from 'expo-router';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { SheetOpenContext } from '@/ui/Sheet';
import type { Turn } from '@coach/contract';
import { useSelector } from '@xstate/react';
import { useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/ui/theme';
import { PartnerStage } from './PartnerStage';
import { SessionControls } from './SessionControls';
import { SessionNotice } from './SessionNotice';
import { SessionToolbar } from './SessionToolbar';
import { useSessionActor, type SessionOptions } from './useSessionActor';

interface SessionScreenProps extends SessionOptions {
  title: string;
  portraitId: string;
  /** With a transcript the partner stays in a banner above it. Without one, they fill the screen. */
  hasTranscript: boolean;
  /** partialTurn is the turn in progress. */
  renderTurns: (turns: Turn[], partialTurn: Turn | undefined) => ReactNode;
}

/** The frame of a spoken session. The feature decides how its turns are shown. */
export function SessionScreen({
  title,
  portraitId,
  hasTranscript,
  renderTurns,
  ...options
}: SessionScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useSessionActor(options);
  const turns = useSelector(actor, ({ context }) => context.turns);
  const partialTurn = useSelector(actor, ({ context }) => context.partialTurn);

  const canResume = useSelector(actor, (snapshot) => snapshot.can({ type: 'resume' }));
  const pauseUnderSheet = useCallback((isOpen: boolean) => isOpen && actor.send({ type: 'pause' }), [actor]);
  const endSession = (): void => actor.send({ type: 'end' });

  // The back swipe of iOS does not call onBack, and would leave the session without its report.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  const stage = <PartnerStage actor={actor} portraitId={portraitId} isLarge={!hasTranscript} />;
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
    <SheetOpenContext value={pauseUnderSheet}>
      <Screen
        isFullWidth
        title={title}
        banner={hasTranscript && stage}
        onBack={endSession}
        coachContext={{ text: turns.at(-1)?.text }}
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
        {!hasTranscript && stage}
        {renderTurns(turns, partialTurn)}
      </Screen>
    </SheetOpenContext>
  );
}

const styles = StyleSheet.create({
  endButton: { paddingRight: spacing.sm },
});
