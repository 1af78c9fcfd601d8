import { getContentKey, MAX_EVENT_TEXT_LENGTH, type Card, type OwnCard } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findCardIds } from '@/store/cards';
import { useLearnerStore } from '@/store/useDocument';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { SpanishField } from '@/ui/SpanishField';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

interface OwnCardFormProps {
  cardId: string;
  ownCard: OwnCard;
  onSave: (ownCard: OwnCard) => void;
}

function OwnCardForm({ cardId, ownCard, onSave }: OwnCardFormProps): ReactElement {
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

interface CardSheetProps {
  card: Card;
  /** onEdit and onRemove return false when the save failed, and the sheet then stays open. */
  onEdit: (cardId: string, ownCard: OwnCard) => boolean;
  onRemove: (cardId: string) => boolean;
  onClose: () => void;
}

/** Removes any card, and edits the learner's own. */
export function CardSheet({ card, onEdit, onRemove, onClose }: CardSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const ownCard = card.added?.ownCard;
  return (
    <Sheet title={t('review.cardOptions')} onClose={onClose}>
      {ownCard && (
        <OwnCardForm
          cardId={card.id}
          ownCard={ownCard}
          onSave={(editedCard) => onEdit(card.id, editedCard) && onClose()}
        />
      )}
      {isConfirming ? (
        <Block>
          <Text>{t('review.removeWarning')}</Text>
          <Button
            variant="secondary"
            icon="delete-outline"
            label={t('review.confirmRemove')}
            onPress={() => onRemove(card.id) && onClose()}
          />
        </Block>
      ) : (
        <Row icon="delete-outline" iconColor="error" title={t('review.remove')} onPress={() => setIsConfirming(true)} />
      )}
    </Sheet>
  );
}
