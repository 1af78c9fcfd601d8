import type { Card, OwnCard } from '@coach/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { Block } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { OwnCardForm } from './OwnCardForm';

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
