import type { Level } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLearnerDocument } from '@/store/useDocument';
import { useProfile } from '@/store/useProgress';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { chatDraftDocument } from '@/common/coach/chatDraft';

const SPANISH_STARTERS: Record<Level, string> = {
  A1: '¡Hola! ¿Cómo estás?',
  A2: 'Quiero contarte qué hice ayer.',
  B1: '¿Me ayudas a planear un viaje?',
  B2: 'Propón un tema y lo debatimos.',
};

/** Suggestions for a first message. A tap fills the field and sends nothing, so it uses no interaction. */
export function ChatStarters(): ReactElement | null {
  const { t } = useTranslation();
  const spanishStarter = SPANISH_STARTERS[useProfile().level];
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
