import { useState, type ReactElement } from 'react';
import { MAX_CAPSULE_RECORDING_SECONDS } from '@coach/contract';
import { MAX_CAPSULE_TEXT_LENGTH } from '@coach/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { MicrophoneBusyNotice, MicrophoneDeniedNotice } from '@/common/audio/MicrophoneNotices';
import { RecordingPlayer } from '@/common/audio/RecordingPlayer';
import { Button, IconButton } from '@/ui/Button';
import { EssayField } from '@/ui/EssayField';
import { Block, Split } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { CAPSULE_PROMPT, CapsulePrompt } from './CapsulePrompt';
import { useDraftSelector } from '@/store/useDraft';
import { draftDocument, useCapsuleDraft } from './useCapsuleDraft';
import { useRecorder } from '@/common/audio/useRecorder';

function AnswerField({ onChangeText }: { onChangeText: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const text = useDraftSelector(draftDocument, (draft) => draft.text);
  return (
    <EssayField label={t('capsule.answer')} limit={MAX_CAPSULE_TEXT_LENGTH} value={text} onChangeText={onChangeText} />
  );
}

export function NewEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const draft = useCapsuleDraft();
  const [seconds, setSeconds] = useState(0);
  const { isRecording, isDenied, hasFailed, startRecording, stopRecording } = useRecorder(
    MAX_CAPSULE_RECORDING_SECONDS,
    () => ({
      onChunk: ({ endMs }) => setSeconds(Math.floor(endMs / 1000)),
      onEnd(pcmChunks) {
        setSeconds(0);
        if (pcmChunks.length > 0) draft.attachRecording(pcmChunks);
      },
    }),
  );
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen
      title={t('capsule.title')}
      coachContext={{ text: CAPSULE_PROMPT.es }}
      footer={
        <Button
          label={t('capsule.seal')}
          isDisabled={!draft.canSave || isRecording}
          isBusy={draft.isTranscribing}
          onPress={draft.saveEntry}
        />
      }
    >
      <CapsulePrompt />
      <Block gap="sm">
        <Text color="muted">{t('capsule.hint')}</Text>
        <AnswerField onChangeText={draft.setText} />
        {isRecording ? (
          <Button
            icon="stop-circle-outline"
            label={t('capsule.stop', { seconds: MAX_CAPSULE_RECORDING_SECONDS - seconds })}
            onPress={stopRecording}
          />
        ) : (
          <Button
            variant="secondary"
            icon="microphone-outline"
            label={t(draft.recordingName ? 'capsule.recordAgain' : 'capsule.record')}
            isDisabled={draft.isTranscribing}
            onPress={startRecording}
          />
        )}
        {draft.recordingName && !isRecording && (
          <Split
            trailing={<IconButton icon="delete-outline" label={t('common.delete')} onPress={draft.removeRecording} />}
          >
            <RecordingPlayer fileName={draft.recordingName} />
          </Split>
        )}
      </Block>
      {isDenied && <MicrophoneDeniedNotice />}
      {hasFailed && <MicrophoneBusyNotice onRetry={startRecording} />}
      {draft.hasTranscriptFailed && <Notice tone="accent" title={t('capsule.noTranscript')} />}
    </Screen>
  );
}
