import { findItem, GAMES, selectGameItems, toGameItem, type GameItem, type MeaningLang } from '@coach/content';
import type { Card } from '@coach/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeaningLang } from '@/i18n/LanguageProvider';
import { listWeakestCards } from '@/store/cards';
import { useLearnerStore } from '@/store/useDocument';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { ArcadeGame } from '@/common/games/ArcadeGame';

const MAX_CARD_COUNT = 200;

function findGameItem({ id, added }: Card, lang: MeaningLang): GameItem | undefined {
  if (added?.ownCard?.source === 'word') return { es: added.ownCard.es, meaning: added.ownCard.prompt };
  const item = findItem(id);
  return item && toGameItem(item, lang);
}

export function GameScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useLearnerStore();
  const lang = useMeaningLang();
  const params = useLocalSearchParams<{ game: string }>();
  const game = GAMES.find((value) => value === params.game) ?? 'match';
  const items = useMemo(() => {
    const seenItems = listWeakestCards(store, MAX_CARD_COUNT).flatMap((card) => findGameItem(card, lang) ?? []);
    return selectGameItems(game, seenItems);
  }, [game, store, lang]);

  if (items.length > 0) return <ArcadeGame game={game} items={items} />;
  return (
    <Screen
      title={t(`arcade.${game}`)}
      footer={<Button label={t('arcade.goToLessons')} onPress={() => router.replace('/path')} />}
    >
      <EmptyState icon="sprout-outline" title={t('arcade.tooFewTitle')} body={t('arcade.tooFewBody')} />
    </Screen>
  );
}
