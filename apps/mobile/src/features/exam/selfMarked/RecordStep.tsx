import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPromptScript, type ExaminerPrompt } from '@coach/content';
import { MicrophoneBusyNotice, MicrophoneDeniedNotice } from '@/common/audio/MicrophoneNotices';
import { encodeWav } from '@/common/audio/pcm';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { useRecorder } from '@/common/audio/useRecorder';
import { MicrophoneButton } from '@/common/speaking/MicrophoneButton';
import { formatSeconds } from '@/i18n/formatSeconds';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Figure } from '@/ui/Figure';
import { Portrait } from '@/ui/Portrait';
import { Block, Inline, Split } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SpanishText, Text } from '@/ui/Text';
import { spacing, useColors } from '@/ui/theme';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { HiddenText } from '@/features/exam/HiddenText';

const QUESTION_SECONDS = 90;
const ROLE_PLAY_TURN_SECONDS = 45;
/** A shorter recording comes from an accidental tap. */
const MIN_RECORDING_MS = 1500;

interface RecordStepProps {
  title: string;
  headerAction: ReactNode;
  prompt: ExaminerPrompt;
  onRecorded: (wav: Uint8Array) => void;
}

export function RecordStep({ prompt, onRecorded, ...screenProps }: RecordStepProps): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const colors = useColors();
  const level = useSharedValue(0);
  const maxSeconds = prompt.rolePlayId ? ROLE_PLAY_TURN_SECONDS : QUESTION_SECONDS;
  const [remainingSeconds, setRemainingSeconds] = useState(maxSeconds);
  const [wasTooShort, setWasTooShort] = useState(false);
  const { setting, points } = getPromptScript(prompt);

  const recorder = useRecorder(maxSeconds, () => {
    let durationMs = 0;
    setWasTooShort(false);
    return {
      onChunk(chunk) {
        durationMs = chunk.endMs;
        level.set(chunk.level);
        setRemainingSeconds(Math.max(maxSeconds - Math.floor(durationMs / 1000), 0));
      },
      onEnd(pcmChunks) {
        level.set(0);
        if (durationMs >= MIN_RECORDING_MS) return onRecorded(encodeWav(pcmChunks));
        setRemainingSeconds(maxSeconds);
        setWasTooShort(true);
      },
    };
  });

  return (
    <Screen
      isFullWidth
      {...screenProps}
      footer={
        <MicrophoneButton
          label={t(recorder.isRecording ? 'speaking.recording' : 'speaking.idle')}
          icon={recorder.isRecording ? 'stop' : 'microphone'}
          level={level}
          onPress={recorder.isRecording ? recorder.stopRecording : recorder.startRecording}
        />
      }
    >
      <View
        style={[styles.stage, { backgroundColor: recorder.isRecording ? colors.sageSurface : colors.accentSurface }]}
      >
        <Inline gap="xxl" style={styles.centered}>
          <Portrait id="examiner" size={120} />
          <Figure value={formatSeconds(remainingSeconds)} label={t('exam.timeLeft')} />
        </Inline>
        <ProgressBar label={t('exam.timeLeft')} fraction={remainingSeconds / maxSeconds} />
      </View>
      {recorder.isDenied && <MicrophoneDeniedNotice />}
      {recorder.hasFailed && <MicrophoneBusyNotice onRetry={recorder.startRecording} />}
      {wasTooShort && !recorder.hasFailed && <Notice tone="accent" title={t('exam.tooShort')} />}
      <Block hasRule gap="xs">
        <Split trailing={<PlayButtons playsOnMount source={prompt.text} />}>
          <Text variant="label">{t(prompt.rolePlayId ? 'exam.rolePlay' : 'exam.hearQuestion')}</Text>
        </Split>
        {prompt.turnIndex === 0 && setting?.[uiLang] ? (
          <Text variant="caption" color="muted">
            {setting[uiLang]}
          </Text>
        ) : null}
        <HiddenText label={t('exam.showQuestion')}>
          <SpanishText>{prompt.text}</SpanishText>
        </HiddenText>
      </Block>
      {points.map(({ instruction }, index) => (
        <Row key={index} icon="arrow-right-bold" title={instruction[uiLang]} />
      ))}
      {points.length === 0 && (
        <Block>
          <Text color="muted">{t('exam.recordAdvice')}</Text>
        </Block>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  centered: { justifyContent: 'center' },
});
