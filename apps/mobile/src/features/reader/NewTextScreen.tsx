import { MAX_SAVED_TEXT_LENGTH, normalizePastedText } from '@coach/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readDocument, type StoredDocument } from '@/store/documents';
import { useLearnerStore } from '@/store/useDocument';
import { useDraftSelector, useSetDraft } from '@/store/useDraft';
import { useRecordEvents } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { EssayField } from '@/ui/EssayField';
import { Block } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

const textDraftDocument: StoredDocument<{ text: string }> = { key: 'readerDraft', defaultValue: { text: '' } };

function PastedTextField({ onChangeText }: { onChangeText: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const text = useDraftSelector(textDraftDocument, (draft) => draft.text);
  return (
    <EssayField label={t('reader.pasteLabel')} limit={MAX_SAVED_TEXT_LENGTH} value={text} onChangeText={onChangeText} />
  );
}

export function NewTextScreen(): ReactElement {
  const { t } = useTranslation();
  const recordEvents = useRecordEvents();
  const store = useLearnerStore();
  const setDraft = useSetDraft(textDraftDocument);

  function saveText(): void {
    const { text } = readDocument(store, textDraftDocument);
    const [event] = recordEvents([{ type: 'textSaved', text: normalizePastedText(text) }]) ?? [];
    if (!event) return;
    setDraft(textDraftDocument.defaultValue);
    router.replace(`/texts/${event.id}`);
  }

  const canSave = useDraftSelector(
    textDraftDocument,
    ({ text }) => /\p{L}/u.test(text) && text.length <= MAX_SAVED_TEXT_LENGTH,
  );
  return (
    <Screen
      title={t('reader.newText')}
      footer={<Button label={t('reader.save')} isDisabled={!canSave} onPress={saveText} />}
    >
      <Block>
        <Text color="muted">{t('reader.pasteHint')}</Text>
        <PastedTextField onChangeText={(text) => setDraft({ text })} />
      </Block>
    </Screen>
  );
}
