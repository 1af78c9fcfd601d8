import { PhotoPicker } from './PhotoPicker';
import { useEntitlements } from '@/common/entitlements/useEntitlements';
import { readDocument } from '@/store/documents';
import { useLearnerStore } from '@/store/useDocument';
import { useDraft } from '@/store/useDraft';
import { Button, IconButton } from '@/ui/Button';
import { SpanishField } from '@/ui/SpanishField';
import { MAX_CHAT_MESSAGE_LENGTH } from '@coach/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { chatDraftDocument } from '@/common/coach/chatDraft';
import type { MessageContent } from './useChatOutbox';

export function ChatComposer({
  canSend,
  onSend,
}: {
  canSend: boolean;
  onSend: (content: MessageContent) => void;
}): ReactElement {
  const { t } = useTranslation();
  const store = useLearnerStore();
  const [draft, setDraft] = useDraft(chatDraftDocument);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const canAddPhoto = useEntitlements().data?.schoolMode === false && !draft.photoId;
  const text = draft.text.trim();
  const isTooLong = text.length > MAX_CHAT_MESSAGE_LENGTH;

  function sendDraft(): void {
    onSend({ ...draft, text });
    setDraft(chatDraftDocument.defaultValue);
  }

  function setPhotoId(photoId: string | null): void {
    setIsPickerOpen(false);
    // The learner may have typed since the render that started the upload.
    setDraft({ ...readDocument(store, chatDraftDocument), photoId });
  }

  return (
    <>
      {draft.photoId && (
        <Button variant="link" icon="image-remove" label={t('images.removePhoto')} onPress={() => setPhotoId(null)} />
      )}
      <SpanishField
        label={t('chat.messageLabel')}
        isLabelHidden
        multiline
        value={draft.text}
        onChangeText={(newText) => setDraft({ ...draft, text: newText })}
        error={isTooLong ? t('common.tooLong', { length: text.length, limit: MAX_CHAT_MESSAGE_LENGTH }) : undefined}
        style={styles.field}
        trailing={
          <>
            {canAddPhoto && (
              <IconButton
                icon="camera-outline"
                label={t('images.addPhoto')}
                isDisabled={!canSend}
                onPress={() => setIsPickerOpen(true)}
              />
            )}
            <IconButton
              icon="send"
              label={t('common.send')}
              isDisabled={!canSend || !text || isTooLong}
              onPress={sendDraft}
            />
          </>
        }
      />
      {isPickerOpen && <PhotoPicker onUploaded={setPhotoId} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ field: { maxHeight: 130 } });
