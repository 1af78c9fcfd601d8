import { findItem } from '@coach/content';
import type { Card } from '@coach/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDueCardCount } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { CircledMark } from '@/ui/CircledMark';
import { EmptyState } from '@/ui/EmptyState';
import { Block, SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { ItemRow } from '@/common/items/ItemRow';
import type { ReviewQueue } from './useReviewQueue';

function CardRow({ card }: { card: Card }): ReactNode {
  const ownCard = card.added?.ownCard;
  if (ownCard) return <Row isSpanish title={ownCard.es} />;
  const item = findItem(card.id);
  return item && <ItemRow item={item} />;
}

export function RoundSummary({
  cardCount,
  forgottenCards,
  startRound,
}: Pick<ReviewQueue, 'cardCount' | 'forgottenCards' | 'startRound'>): ReactElement {
  const { t } = useTranslation();
  const dueCount = useDueCardCount();
  const body = dueCount > 0 ? t('review.stillDue', { count: dueCount }) : t('review.emptyBody');
  const action = dueCount > 0 ? { label: t('review.keepGoing'), onPress: startRound } : undefined;
  if (cardCount === 0)
    return <EmptyState icon="cards-outline" title={t('review.due', { count: dueCount })} body={body} action={action} />;

  return (
    <>
      <Block hasRule>
        <CircledMark value={`${cardCount - forgottenCards.length}/${cardCount}`} label={t('review.remembered')} />
        <Text role="heading" variant="heading">
          {t('review.finished')}
        </Text>
        <Text color="muted">{body}</Text>
        {action && <Button variant="secondary" {...action} />}
      </Block>
      {forgottenCards.length > 0 && <SectionHeader title={t('review.backTomorrow')} />}
      {forgottenCards.map((card) => (
        <CardRow key={card.id} card={card} />
      ))}
    </>
  );
}
