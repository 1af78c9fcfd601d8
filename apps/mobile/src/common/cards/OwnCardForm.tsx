import { getContentKey, MAX_EVENT_TEXT_LENGTH, type OwnCard } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findCardIds } from '@/store/cards';
import { useLearnerStore } from '@/store/useDocument';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { SpanishField } from '@/ui/SpanishField';
import { TextField } from '@/ui/TextField';

interface OwnCardFormProps {
  /** Undefined for a card that does not exist yet. */
  cardId?: string;
  ownCard: OwnCard;
  onSave: (ownCard: OwnCard) => void;
}

export function OwnCardForm({ cardId, ownCard, onSave }: OwnCardFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useLearnerStore();
  const [es, setEs] = useState(ownCard.es);
  const [prompt, setPrompt] = useState(ownCard.prompt);
  const [isDuplicate, setIsDuplicate] = useState(false);
  const editedCard = { ...ownCard, es: es.trim(), prompt: prompt.trim() };

  function saveCard(): void {
    const [matchingId = cardId] = findCardIds(store, [getContentKey({ ownCard: editedCard })]).values();
    setIsDuplicate(matchingId !== cardId);
    if (matchingId === cardId) onSave(editedCard);
  }

  return (
    <Block hasRule>
      <SpanishField
        label={t('review.spanishLabel')}
        value={es}
        onChangeText={setEs}
        maxLength={MAX_EVENT_TEXT_LENGTH}
        multiline
      />
      <TextField
        label={t(ownCard.source === 'word' ? 'review.meaningLabel' : 'review.frontLabel')}
        value={prompt}
        onChangeText={setPrompt}
        maxLength={MAX_EVENT_TEXT_LENGTH}
        error={isDuplicate ? t('review.duplicate') : undefined}
        multiline
      />
      <Button label={t('review.saveCard')} isDisabled={!editedCard.es || !editedCard.prompt} onPress={saveCard} />
    </Block>
  );
}
