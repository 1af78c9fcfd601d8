import { LEVELS, MUSIC_GENRES } from '@coach/domain';
import { router } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestStatus } from '@/api/RequestStatus';
import { PaidPlanGate } from '@/common/entitlements/PaidPlanGate';
import { useProfile } from '@/store/useProgress';
import { SectionHeader } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useSongs } from './useSongs';

export function MusicScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSongs();
  const [level, setLevel] = useState(useProfile().level);
  const groups = MUSIC_GENRES.map((genre) => ({
    genre,
    songs: (query.data ?? []).filter((song) => song.level === level && song.genre === genre),
  })).filter(({ songs }) => songs.length > 0);

  return (
    <Screen title={t('music.title')}>
      <PaidPlanGate description={t('music.description')}>
        <SegmentedControl values={LEVELS} selectedValue={level} getLabel={String} onSelect={setLevel} />
        {!query.data && <RequestStatus query={query} />}
        {groups.map(({ genre, songs }) => (
          <Fragment key={genre}>
            <SectionHeader title={t(`music.${genre}`)} />
            {songs.map(({ id, title, artist }) => (
              <Row
                key={id}
                isSpanish
                icon="music-note-outline"
                title={title}
                subtitle={artist}
                onPress={() => router.navigate(`/music/${id}`)}
              />
            ))}
          </Fragment>
        ))}
      </PaidPlanGate>
    </Screen>
  );
}
