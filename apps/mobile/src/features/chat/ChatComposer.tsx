import { MAX_CHAT_MESSAGE_LENGTH } from '@coach/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StoredDocument } from '@/store/documents';
import { useLearnerDocument } from '@/store/useDocument';
import { IconButton } from '@/ui/Button';
import { SpanishField } from '@/ui/SpanishField';

const draftDocument: StoredDocument<string> = { key: 'chatDraft', defaultValue: '' };

export function ChatComposer({ canSend, onSend }: { canSend: boolean; onSend: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useLearnerDocument(draftDocument);
  const text = draft.trim();
  const isTooLong = text.length > MAX_CHAT_MESSAGE_LENGTH;

  function sendDraft(): void {
    onSend(text);
    setDraft('');
  }

  return (
    <SpanishField
      label={t('chat.messageLabel')}
      isLabelHidden
      multiline
      value={draft}
      onChangeText={setDraft}
      error={isTooLong ? t('common.tooLong', { length: text.length, limit: MAX_CHAT_MESSAGE_LENGTH }) : undefined}
      style={styles.field}
      trailing={
        <IconButton
          icon="send"
          label={t('common.send')}
          isDisabled={!canSend || !text || isTooLong}
          onPress={sendDraft}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ field: { maxHeight: 130 } });
