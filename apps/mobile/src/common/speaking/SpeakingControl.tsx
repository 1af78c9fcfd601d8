import { MAX_UTTERANCE_SECONDS } from '@coach/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useApi } from '@/api/useApi';
import type { AudioSource } from '@/common/audio/audioService';
import { encodeWav } from '@/common/audio/pcm';
import { useRecorder } from '@/common/audio/useRecorder';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { createEndDetector } from './endDetector';
import { MicrophoneButton } from './MicrophoneButton';
import { startRecognition, type RecognitionResult } from './recognition';

/** The recording exists only in memory. */
export type Utterance = RecognitionResult & { recording: AudioSource };

interface SpeakingControlProps {
  expectedText: string;
  /** Changes the label of the idle button. */
  isRetry?: boolean;
  onUtterance: (utterance: Utterance) => void;
}

/** Records one utterance, which ends by itself, and has it transcribed. */
export function SpeakingControl({ expectedText, isRetry, onUtterance }: SpeakingControlProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const level = useSharedValue(0);
  const transcription = useMutation({
    mutationFn: (utterancePromise: Promise<Utterance>) => utterancePromise,
    gcTime: 0,
  });

  // Unlike the mutation's onSuccess, an effect does not run after unmount, when the learner has left the exercise.
  const reportUtterance = useEffectEvent(onUtterance);
  useEffect(() => {
    if (transcription.data) reportUtterance(transcription.data);
  }, [transcription.data]);

  const recorder = useRecorder(MAX_UTTERANCE_SECONDS, (stopRecording) => {
    const recognition = startRecognition(api, expectedText);
    const hasEnded = createEndDetector();
    return {
      onChunk(chunk) {
        recognition.sendAudio(chunk.pcm);
        level.set(chunk.level);
        if (hasEnded(chunk.level, chunk.endMs)) stopRecording();
      },
      onEnd(pcmChunks) {
        level.set(0);
        const resultPromise = recognition.endAudio();
        const recording = async (): Promise<Uint8Array> => encodeWav(pcmChunks);
        if (pcmChunks.length > 0) transcription.mutate(resultPromise.then((result) => ({ ...result, recording })));
      },
    };
  });

  function getLabel(): string {
    if (transcription.isPending) return t('speaking.recognizing');
    if (recorder.isRecording) return t('speaking.recording');
    return t(isRetry ? 'speaking.retry' : 'speaking.idle');
  }

  return (
    <View style={styles.control}>
      <MicrophoneButton
        label={getLabel()}
        icon={recorder.isRecording ? 'stop' : 'microphone'}
        isBusy={transcription.isPending}
        level={level}
        onPress={recorder.isRecording ? recorder.stopRecording : recorder.startRecording}
      />
      {(recorder.isDenied || recorder.hasFailed) && (
        <Text role="alert" variant="caption" color="error">
          {t(recorder.isDenied ? 'live.microphoneDenied' : 'live.microphoneBusy')}
        </Text>
      )}
      {recorder.isDenied && (
        <Button variant="link" label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ control: { alignItems: 'center' } });
