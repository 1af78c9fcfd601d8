import type { Card } from '@coach/domain';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSheet } from '@/common/cards/CardSheet';
import { NewCardSheet } from '@/common/cards/NewCardForm';
import { useToday } from '@/device/useToday';
import { formatDate } from '@/i18n/formatDate';
import { useUiLang } from '@/i18n/LanguageProvider';
import { findCards } from '@/store/cards';
import { useLearnerStore } from '@/store/useDocument';
import { useRecordEvents } from '@/store/useProgress';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { List, Screen } from '@/ui/Screen';
import { SearchField } from '@/ui/TextField';
import { useCardRows, type CardRow } from './useCardRows';

function CardRowView({ row: { es, prompt, dueDate }, onPress }: { row: CardRow; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const today = useToday();
  const year = dueDate.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  const detail =
    dueDate > today ? formatDate(dueDate, uiLang, { day: 'numeric', month: 'short', year }) : t('cards.dueToday');
  return <Row isSpanish title={es} subtitle={prompt} detail={detail} onPress={onPress} />;
}

export function CardsScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useLearnerStore();
  const recordEvents = useRecordEvents();
  const [query, setQuery] = useState('');
  const [openCard, setOpenCard] = useState<Card>();
  const [isAdding, setIsAdding] = useState(false);
  const deferredQuery = useDeferredValue(query).trim();
  const rows = useCardRows(deferredQuery);
  return (
    <Screen
      title={t('cards.title')}
      isScrollable={false}
      footer={<Button icon="plus" label={t('cards.newCard')} onPress={() => setIsAdding(true)} />}
    >
      <SearchField label={t('cards.search')} value={query} onChangeText={setQuery} />
      <List
        data={rows}
        ListHeaderComponent={
          <>
            {!deferredQuery && (
              <Row icon="tray-arrow-down" title={t('cards.import')} onPress={() => router.navigate('/cards/import')} />
            )}
            {rows.length > 0 && <SectionHeader title={t('cards.count', { count: rows.length })} />}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="cards-outline"
            title={t(deferredQuery ? 'common.noResults' : 'cards.emptyTitle')}
            body={t(deferredQuery ? 'cards.noResultsBody' : 'cards.emptyBody')}
          />
        }
        renderItem={({ item }) => (
          <CardRowView row={item} onPress={() => setOpenCard(findCards(store, [item.id])[0])} />
        )}
      />
      {isAdding && <NewCardSheet es={deferredQuery} onClose={() => setIsAdding(false)} />}
      {openCard && (
        <CardSheet
          card={openCard}
          onEdit={(cardId, ownCard) => recordEvents([{ type: 'cardAdded', cardId, ownCard }]) !== undefined}
          onRemove={(cardId) => recordEvents([{ type: 'cardRemoved', cardId }]) !== undefined}
          onClose={() => setOpenCard(undefined)}
        />
      )}
    </Screen>
  );
}
