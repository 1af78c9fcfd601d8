import { splitParagraphs } from '@coach/domain';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextParagraph } from './TextParagraph';
import { Reader } from '@/common/glosses/Reader';
import { findSavedText } from '@/store/savedTexts';
import { useLearnerStore } from '@/store/useDocument';
import { useRecordEvents } from '@/store/useProgress';
import { Button, IconButton } from '@/ui/Button';
import { goBack } from '@/ui/goBack';
import { Block } from '@/ui/Layout';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { VocabularyPanel } from './VocabularyPanel';

const COACH_PARAGRAPH_COUNT = 3;

function RemovalSheet({ textId, onClose }: { textId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const recordEvents = useRecordEvents();

  function removeText(): void {
    if (!recordEvents([{ type: 'textRemoved', textId }])) return;
    onClose();
    goBack();
  }

  return (
    <Sheet title={t('reader.remove')} onClose={onClose}>
      <Block>
        <Text>{t('reader.removeWarning')}</Text>
        <Button variant="secondary" icon="delete-outline" label={t('reader.confirmRemove')} onPress={removeText} />
      </Block>
    </Sheet>
  );
}

export function TextScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useLearnerStore();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [isRemoving, setIsRemoving] = useState(false);
  const text = useMemo(() => findSavedText(store, id), [store, id]);
  const paragraphs = useMemo(() => splitParagraphs(text ?? ''), [text]);
  if (!text) return <NotFoundScreen />;

  return (
    <Screen
      title={t('reader.textTitle')}
      coachContext={{ text: paragraphs.slice(0, COACH_PARAGRAPH_COUNT).join(' ') }}
      isScrollable={false}
      headerAction={<IconButton icon="delete-outline" label={t('reader.remove')} onPress={() => setIsRemoving(true)} />}
    >
      <Reader
        paragraphs={paragraphs}
        header={<VocabularyPanel textId={id} text={text} />}
        renderParagraph={(paragraph) => <TextParagraph text={paragraph} />}
      />
      {isRemoving && <RemovalSheet textId={id} onClose={() => setIsRemoving(false)} />}
    </Screen>
  );
}
