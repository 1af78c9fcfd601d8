import { findItems, type Song } from '@coach/content';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { ItemRow } from '@/common/items/ItemRow';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { PaidPlanGate } from '@/common/entitlements/PaidPlanGate';
import { AddToReviewButton } from '@/common/cards/AddToReviewButton';
import { useUiLang } from '@/i18n/LanguageProvider';
import { Icon } from '@/ui/Icon';
import { Block, SectionHeader } from '@/ui/Layout';
import { LinkRow } from '@/ui/LinkRow';
import { Screen } from '@/ui/Screen';
import { SpanishText, Text } from '@/ui/Text';
import { useSongs } from './useSongs';

const SEARCH_URLS = {
  Spotify: 'https://open.spotify.com/search/',
  'YouTube Music': 'https://music.youtube.com/search?q=',
};

function SongDetails({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const uiLang = useUiLang();
  const items = findItems(song.itemIds);
  return (
    <>
      <Block hasRule gap="xs">
        <SpanishText role="heading" variant="title">
          {song.title}
        </SpanishText>
        <Text color="muted">{[song.artist, t(`music.${song.genre}`), song.level].join(' · ')}</Text>
      </Block>
      <Block hasRule gap="xs" margin={<Icon name="ear-hearing" />}>
        <Text variant="label">{t('music.listenFor')}</Text>
        <Text>{song.listenFor[uiLang]}</Text>
      </Block>
      {Object.entries(SEARCH_URLS).map(([service, url]) => (
        <LinkRow
          key={service}
          title={t('music.search', { service })}
          url={url + encodeURIComponent(`${song.title} ${song.artist}`)}
        />
      ))}
      <SectionHeader title={t('music.vocabulary')} />
      {items.map((item) => (
        <ItemRow key={item.id} item={item} />
      ))}
      <Block>
        <AddToReviewButton sources={items.map(({ id }) => ({ itemId: id }))} />
      </Block>
    </>
  );
}

export function SongScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSongs();
  const song = query.data?.find((candidate) => candidate.id === id);
  if (query.data && !song) return <NotFoundScreen />;

  return (
    <Screen title={t('music.title')} coachContext={song && { itemIds: song.itemIds }}>
      <PaidPlanGate description={t('music.description')}>
        {song ? <SongDetails song={song} /> : <RequestStatus query={query} />}
      </PaidPlanGate>
    </Screen>
  );
}
