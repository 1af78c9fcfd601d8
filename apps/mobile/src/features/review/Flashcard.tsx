import { getSchedule, type Card, type OwnCard } from '@coach/domain';
import { ItemFlashcard, type AnswerProps } from './ItemFlashcard';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { SpanishText, Text } from '@/ui/Text';
import { findItem } from '@coach/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const OWN_CARD_DIRECTIONS = { word: 'recallSpanish', correction: 'recallFix', answer: 'recallAnswer' } as const;

function OwnFlashcard({ ownCard, isRevealed }: { ownCard: OwnCard; isRevealed: boolean }): ReactElement {
  const { t } = useTranslation();
  const Prompt = ownCard.source === 'word' ? Text : SpanishText;
  return (
    <>
      <Block hasRule={isRevealed} gap="sm">
        <Text variant="label" color="accent">
          {t(`review.${OWN_CARD_DIRECTIONS[ownCard.source]}`)}
        </Text>
        <Prompt variant="heading">{ownCard.prompt}</Prompt>
      </Block>
      {isRevealed && (
        <Block gap="sm" margin={<Icon name="check-bold" color="success" />}>
          <SpanishText variant="heading">{ownCard.es}</SpanishText>
          {ownCard.note && <Text color="muted">{ownCard.note}</Text>}
          <PlayButtons source={ownCard.es} playsOnMount />
        </Block>
      )}
    </>
  );
}

export function Flashcard({
  card,
  isRevealed,
  ...answerProps
}: { card: Card; isRevealed: boolean } & AnswerProps): ReactElement {
  const { t } = useTranslation();
  const ownCard = card.added?.ownCard;
  if (ownCard) return <OwnFlashcard ownCard={ownCard} isRevealed={isRevealed} />;

  const item = findItem(card.id);
  if (!item) return <Notice tone="accent" title={t('review.needsUpdate')} />;
  return (
    <>
      <ItemFlashcard
        item={item}
        intervalDays={getSchedule(card).intervalDays}
        isRevealed={isRevealed}
        {...answerProps}
      />
      {isRevealed && card.added?.sentence && (
        <Block gap="xs">
          <Text variant="caption" color="muted">
            {t('cards.sentence')}
          </Text>
          <SpanishText>{card.added.sentence}</SpanishText>
        </Block>
      )}
    </>
  );
}
