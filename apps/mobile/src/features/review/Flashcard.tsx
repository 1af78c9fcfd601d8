import { ListeningPrompt } from '@/common/audio/ListeningPrompt';
import { PlayButtons } from '@/common/audio/PlayButtons';
import { ItemDetails } from '@/common/items/ItemDetails';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { Icon } from '@/ui/Icon';
import { Block } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { SpanishText, Text } from '@/ui/Text';
import { findItem, findTopic, getHeadword, getSpokenHeadword, type Item } from '@coach/content';
import type { Card, OwnCard } from '@coach/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUiLang } from '@/i18n/LanguageProvider';
import { PromptArea } from '@/ui/PromptArea';

/** Successive reviews of an item test it in each of these ways. */
const DIRECTIONS = ['recallMeaning', 'recallSpanish', 'recallHeard'] as const;
const OWN_CARD_DIRECTIONS = { word: 'recallSpanish', correction: 'recallFix', answer: 'recallAnswer' } as const;

function ItemFront({ item, reviewCount }: { item: Item; reviewCount: number }): ReactElement {
  const { t } = useTranslation();
  const lang = useMeaningLang();
  const direction = DIRECTIONS[reviewCount % DIRECTIONS.length] ?? 'recallMeaning';
  return (
    <PromptArea>
      <Block gap="sm">
        <Text variant="label" color="accent">
          {t(`review.${direction}`)}
        </Text>
        {direction === 'recallMeaning' && <SpanishText variant="display">{getHeadword(item)}</SpanishText>}
        {direction === 'recallSpanish' && <Text variant="heading">{item[lang]}</Text>}
        {direction === 'recallHeard' && <ListeningPrompt text={getSpokenHeadword(item)} />}
      </Block>
    </PromptArea>
  );
}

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

export function Flashcard({ card, isRevealed }: { card: Card; isRevealed: boolean }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const ownCard = card.added?.ownCard;
  if (ownCard) return <OwnFlashcard ownCard={ownCard} isRevealed={isRevealed} />;

  const item = findItem(card.id);
  if (!item) return <Notice tone="accent" title={t('review.needsUpdate')} />;
  return isRevealed ? (
    <ItemDetails item={item} label={findTopic(item.topic)?.title[uiLang]} playsOnMount />
  ) : (
    <ItemFront item={item} reviewCount={card.grades.length} />
  );
}
