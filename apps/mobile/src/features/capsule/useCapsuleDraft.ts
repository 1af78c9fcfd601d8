import { endpoints } from '@coach/contract';
import { MAX_CAPSULE_TEXT_LENGTH } from '@coach/domain';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '@/api/useApi';
import { useDevice } from '@/device/useDevice';
import { encodeBase64 } from '@/encodeBase64';
import { encodeWav, WAV_HEADER_BYTES } from '@/common/audio/pcm';
import { useScore } from '@/common/score/useScore';
import { countKnownWords } from '@/store/cards';
import { readDocument, type StoredDocument } from '@/store/documents';
import { deleteRecording, saveRecording } from '@/store/recordings';
import { useLearnerStore } from '@/store/useDocument';
import { useDraftSelector, useSetDraft } from '@/store/useDraft';
import { useRecordEvents } from '@/store/useProgress';
import { useTrySave } from '@/store/useTrySave';
import { goBack } from '@/ui/goBack';

interface Draft {
  text: string;
  recordingName?: string;
  /** True while text is an unedited transcript, which a new recording may replace. */
  isTranscript?: boolean;
}

interface CapsuleDraft extends Pick<Draft, 'recordingName'> {
  canSave: boolean;
  isTranscribing: boolean;
  hasTranscriptFailed: boolean;
  setText: (text: string) => void;
  attachRecording: (pcmChunks: Uint8Array[]) => void;
  removeRecording: () => void;
  saveEntry: () => void;
}

export const draftDocument: StoredDocument<Draft> = { key: 'capsuleDraft', defaultValue: { text: '' } };

export function useCapsuleDraft(): CapsuleDraft {
  const api = useApi();
  const device = useDevice();
  const store = useLearnerStore();
  const score = useScore().total;
  const trySave = useTrySave();
  const recordEvents = useRecordEvents();
  const setDraft = useSetDraft(draftDocument);
  const recordingName = useDraftSelector(draftDocument, (draft) => draft.recordingName);
  const canSave = useDraftSelector(
    draftDocument,
    ({ text }) => Boolean(text.trim() || recordingName) && text.length <= MAX_CAPSULE_TEXT_LENGTH,
  );
  // A recording and its transcript arrive later than the render that started them, so changes apply to the stored draft.
  const readDraft = (): Draft => readDocument(store, draftDocument);
  const updateDraft = (changes: Partial<Draft>): void => setDraft({ ...readDraft(), ...changes });
  const hasTypedText = (): boolean => readDraft().text.trim() !== '' && !readDraft().isTranscript;

  const transcription = useMutation({
    mutationFn: (wav: Uint8Array) =>
      api.call(endpoints.transcribeCapsuleRecording, { pcmBase64: encodeBase64(wav.subarray(WAV_HEADER_BYTES)) }),
    onSuccess({ text }) {
      if (readDraft().recordingName && !hasTypedText()) updateDraft({ text, isTranscript: true });
    },
  });

  return {
    recordingName,
    canSave,
    isTranscribing: transcription.isPending,
    hasTranscriptFailed: transcription.isError,
    setText: (text) => updateDraft({ text, isTranscript: false }),
    attachRecording: (pcmChunks) =>
      trySave(() => {
        const wav = encodeWav(pcmChunks);
        const fileName = readDraft().recordingName ?? `capsule-${device.createId()}.wav`;
        saveRecording(store, fileName, wav);
        updateDraft({ recordingName: fileName });
        if (!hasTypedText()) transcription.mutate(wav);
      }),
    removeRecording: () =>
      trySave(() => {
        if (recordingName) deleteRecording(store, recordingName);
        updateDraft({ recordingName: undefined });
        transcription.reset();
      }),
    saveEntry() {
      const entry = {
        text: readDraft().text.trim(),
        recordingName,
        score,
        knownWordCount: countKnownWords(store),
      };
      if (!recordEvents([{ type: 'capsuleEntrySaved', ...entry }])) return;
      setDraft(draftDocument.defaultValue);
      device.playHaptic('success');
      goBack();
    },
  };
}
