import type { OwnCard } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildAdditionDrafts } from '@/store/cards';
import { useLearnerStore } from '@/store/useDocument';
import { useRecordEvents } from '@/store/useProgress';
import { Sheet } from '@/ui/Sheet';
import { useShowToast } from '@/ui/Toast';
import { OwnCardForm } from './OwnCardForm';

interface NewCardFormProps extends Partial<Pick<OwnCard, 'es' | 'prompt' | 'note'>> {
  onAdded: () => void;
}

export function NewCardForm({ es = '', prompt = '', note, onAdded }: NewCardFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useLearnerStore();
  const recordEvents = useRecordEvents();
  const showToast = useShowToast();

  function addCard(ownCard: OwnCard): void {
    if (!recordEvents(buildAdditionDrafts(store, [{ ownCard }]))) return;
    showToast(t('cards.added', { count: 1 }));
    onAdded();
  }

  return <OwnCardForm ownCard={{ source: 'word', es, prompt, note }} onSave={addCard} />;
}

export function NewCardSheet({
  onClose,
  ...fields
}: {
  es?: string;
  prompt?: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('cards.newCard')} onClose={onClose}>
      <NewCardForm {...fields} onAdded={onClose} />
    </Sheet>
  );
}
