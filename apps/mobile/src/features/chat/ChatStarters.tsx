import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLearnerDocument } from '@/store/useDocument';
import { useProfile } from '@/store/useProgress';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { chatDraftDocument } from '@/common/coach/chatDraft';
import spanishStarters from './spanishStarters.json';

/** Suggestions for a first message. A tap fills the field and sends nothing, so it uses no interaction. */
export function ChatStarters(): ReactElement | null {
  const { t } = useTranslation();
  const spanishStarter = spanishStarters[useProfile().level];
  const [draft, setDraft] = useLearnerDocument(chatDraftDocument);
  if (draft.text !== '') return null;

  const setText = (text: string): void => setDraft({ ...draft, text });
  return (
    <>
      <SectionHeader title={t('chat.starters')} />
      <Row isSpanish icon="message-text-outline" title={spanishStarter} onPress={() => setText(spanishStarter)} />
      {[t('chat.grammarStarter'), t('chat.verbStarter')].map((text) => (
        <Row key={text} icon="help-circle-outline" title={text} onPress={() => setText(text)} />
      ))}
    </>
  );
}
