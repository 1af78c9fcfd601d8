import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSelector } from '@xstate/react';
import { formatSeconds } from '@/i18n/formatSeconds';
import { Text } from '@/ui/Text';
import { spacing, useColors } from '@/ui/theme';
import type { SessionActor } from './sessionMachine';
import { useMicrophoneLevel, useSessionStatus, type SessionStatus } from './useSessionStatus';
import { Portrait } from '@/ui/Portrait';

const BAR_COUNT = 11;
const MIN_BAR_SCALE = 0.15;
const WAVE_PERIOD_MS = 900;
/** During the learner's turn the amplitude is the microphone level. */
const AMPLITUDES: Record<SessionStatus, number> = {
  speaking: 1,
  thinking: 0.3,
  connecting: 0.3,
  yourTurn: 0,
  stopped: 0,
};

interface WaveBarProps {
  index: number;
  status: SessionStatus;
  phase: SharedValue<number>;
  level: SharedValue<number>;
}

function WaveBar({ index, status, phase, level }: WaveBarProps): ReactElement {
  const colors = useColors();
  const amplitude = AMPLITUDES[status];
  const style = useAnimatedStyle(() => {
    const scaleY = Math.max(amplitude, level.get()) * Math.abs(Math.sin(phase.get() - index));
    return { transform: [{ scaleY: Math.max(scaleY, MIN_BAR_SCALE) }] };
  });
  return (
    <Animated.View
      style={[styles.bar, { backgroundColor: status === 'yourTurn' ? colors.success : colors.accent }, style]}
    />
  );
}

function TimeLeft({ actor }: { actor: SessionActor }): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useSelector(actor, ({ context }) => context.remainingSeconds);
  return (
    <Text variant="caption" color="muted">
      {remainingSeconds !== undefined && t('live.timeLeft', { time: formatSeconds(remainingSeconds) })}
    </Text>
  );
}

interface PartnerStageProps {
  actor: SessionActor;
  portraitId: string;
  /** Fills the spare height of the screen. */
  isLarge: boolean;
}

/** The partner, and whether they are speaking, listening or thinking. */
export function PartnerStage({ actor, portraitId, isLarge }: PartnerStageProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const status = useSessionStatus(actor);
  const level = useMicrophoneLevel(actor);
  const phase = useSharedValue(0);
  useEffect(
    () => phase.set(withRepeat(withTiming(Math.PI, { duration: WAVE_PERIOD_MS, easing: Easing.linear }), -1)),
    [phase],
  );

  const backgroundColor = status === 'yourTurn' ? colors.sageSurface : colors.accentSurface;
  return (
    <View style={[styles.stage, isLarge ? styles.largeStage : styles.compactStage, { backgroundColor }]}>
      <Portrait id={portraitId} size={isLarge ? 148 : 80} />
      <View style={isLarge ? styles.centered : styles.fill}>
        <Text variant="title">{t(`live.${status}`)}</Text>
        <View aria-hidden style={styles.wave}>
          {Array.from({ length: BAR_COUNT }, (_, index) => (
            <WaveBar key={index} index={index} status={status} phase={phase} level={level} />
          ))}
        </View>
        <TimeLeft actor={actor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  compactStage: { flexDirection: 'row' },
  largeStage: { flexGrow: 1, justifyContent: 'center' },
  centered: { alignItems: 'center' },
  fill: { flex: 1 },
  wave: { flexDirection: 'row', gap: spacing.xs },
  bar: { width: 6, height: 32, borderRadius: 3 },
});
